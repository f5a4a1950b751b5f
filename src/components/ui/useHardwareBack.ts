import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { BackHandler } from 'react-native';

/** Calls `onBack` for Android's back button. With null, the navigator handles it. */
export function useHardwareBack(onBack: (() => void) | null): void {
  const isFocused = useIsFocused();

  useEffect(() => {
    if (!isFocused || !onBack) {
      return;
    }
    const subscription = BackHandler.addEventListener(
      'hardwareBackPress',
      () => {
        onBack();
        return true;
      },
    );
    return () => subscription.remove();
  }, [isFocused, onBack]);
}
