import { AccessibilityInfo } from 'react-native';
import Toast, { type ToastShowParams } from 'react-native-toast-message';

const VISIBILITY_TIME_MS = { success: 3000, error: 6000 };

export type ToastType = keyof typeof VISIBILITY_TIME_MS;

let lastToast: { params: ToastShowParams; expiresAt: number } | undefined;

function showToast(type: ToastType, title: string, message?: string): void {
  const params = {
    type,
    text1: title,
    text2: message,
    visibilityTime: VISIBILITY_TIME_MS[type],
  };
  lastToast = { params, expiresAt: Date.now() + params.visibilityTime };
  Toast.show(params);
  AccessibilityInfo.announceForAccessibility(
    message ? `${title}. ${message}` : title,
  );
}

export function showSuccessToast(title: string, message?: string): void {
  showToast('success', title, message);
}

export function showErrorToast(title: string, message?: string): void {
  showToast('error', title, message);
}

export function hideToast(): void {
  lastToast = undefined;
  Toast.hide();
}

/** Shows the last toast in the current `ToastHost` for the rest of its visibility time. */
export function resumeToast(): void {
  if (lastToast && lastToast.expiresAt > Date.now()) {
    Toast.show({
      ...lastToast.params,
      visibilityTime: lastToast.expiresAt - Date.now(),
    });
  }
}
