import React, { useEffect, useRef } from 'react';

import type { WebViewProps } from '@services/types';

const frameStyle = { flex: 1, width: '100%', border: 0 };

/**
 * A page cannot observe navigation in a cross-origin frame, so the page at
 * `returnUrl` reports itself with `parent.postMessage({ url }, '*')`.
 */
export function WebView({
  url,
  returnUrl,
  onReturn,
  onLoad,
  onError,
}: WebViewProps) {
  const frameRef = useRef<HTMLIFrameElement>(null);

  useEffect(() => {
    function handleMessage({ source, data }: MessageEvent) {
      const isFromFrame = source === frameRef.current?.contentWindow;
      if (isFromFrame && data?.url?.startsWith(returnUrl)) {
        onReturn(data.url);
      }
    }
    window.addEventListener('message', handleMessage);
    return () => window.removeEventListener('message', handleMessage);
  }, [returnUrl, onReturn]);

  return (
    <iframe
      ref={frameRef}
      title="Web view"
      src={url}
      style={frameStyle}
      // A frame fires `load` for its error page too.
      onLoad={() => (navigator.onLine ? onLoad() : onError())}
    />
  );
}
