import { type ReactElement, useRef } from 'react';
import { View } from 'react-native';
import { WebView as NativeWebView } from 'react-native-webview';
import type { WebViewProps } from '../types';

/** Calls `onReturn` or `onError` at most once. Remount it to retry. */
export function WebView({
  url,
  returnUrl,
  onReturn,
  onLoad,
  onError,
}: WebViewProps): ReactElement {
  const phase = useRef<'loading' | 'loaded' | 'finished'>('loading');

  function finishWith(callback: () => void): void {
    if (phase.current !== 'finished') {
      phase.current = 'finished';
      callback();
    }
  }

  /** Returns whether the navigation may proceed. */
  function handleNavigation(request: { url: string }): boolean {
    const isReturn = request.url.startsWith(returnUrl);
    if (isReturn) {
      finishWith(() => onReturn(request.url));
    }
    return !isReturn;
  }

  // Android also reports a load after an error.
  function handleLoad(): void {
    if (phase.current !== 'finished') {
      phase.current = 'loaded';
      onLoad();
    }
  }

  function handleError(): void {
    finishWith(onError);
  }

  return (
    <NativeWebView
      source={{ uri: url }}
      // Staff share the phone, so the page's session must not persist.
      incognito
      // The library hands any other scheme to the system.
      originWhitelist={[
        'http://*',
        'https://*',
        `${returnUrl.split(':')[0]}:*`,
      ]}
      onShouldStartLoadWithRequest={handleNavigation}
      // Android skips the callback above for a POST request.
      onNavigationStateChange={handleNavigation}
      onLoad={handleLoad}
      onError={handleError}
      onHttpError={({ nativeEvent }) => {
        // After the first page, a 4xx is the page's own form validation.
        const isFatal =
          phase.current === 'loading' || nativeEvent.statusCode >= 500;
        if (handleNavigation(nativeEvent) && isFatal) {
          handleError();
        }
      }}
      onRenderProcessGone={handleError}
      onContentProcessDidTerminate={handleError}
      // The caller shows its own error state.
      renderError={() => <View />}
    />
  );
}
