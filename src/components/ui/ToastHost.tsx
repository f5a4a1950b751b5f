import { useEffect, useId } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, {
  type ToastConfig,
  type ToastConfigParams,
} from 'react-native-toast-message';
import { create } from 'zustand';

import { spacing } from '@app/theme';

import { resumeToast } from './toast';
import { ToastCard } from './ToastCard';

function renderToast({
  type,
  text1,
  text2,
  isVisible,
}: ToastConfigParams<unknown>) {
  return (
    <ToastCard
      type={type === 'error' ? 'error' : 'success'}
      title={text1}
      message={text2}
      isVisible={isVisible}
    />
  );
}

const toastConfig: ToastConfig = { success: renderToast, error: renderToast };

const useHostIds = create<string[]>(() => []);

/**
 * Displays toasts. Render one after the navigator; each open `Sheet` renders another, because a modal covers the root view.
 * Only the newest host is active, and a visible toast moves to it when a sheet opens or closes.
 */
export function ToastHost() {
  const hostId = useId();
  const { top } = useSafeAreaInsets();
  const isActive = useHostIds(
    hostIds => hostIds[hostIds.length - 1] === hostId,
  );

  useEffect(() => {
    useHostIds.setState(hostIds => [...hostIds, hostId], true);
    return () =>
      useHostIds.setState(hostIds => hostIds.filter(id => id !== hostId), true);
  }, [hostId]);

  useEffect(() => {
    if (isActive) {
      resumeToast();
    }
  }, [isActive]);

  return isActive ? (
    <Toast
      config={toastConfig}
      topOffset={top + spacing.xs}
      swipeable={false}
    />
  ) : null;
}
