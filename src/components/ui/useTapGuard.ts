import { useCallback, useEffect, useRef, useState } from 'react';

export const TAP_GUARD_MS = 500;

interface TapGuard {
  /** True while taps are ignored. Use it to turn off pointer events. */
  isBlocking: boolean;
  /** Returns false for a tap that follows an accepted one within `TAP_GUARD_MS`. */
  acceptTap(): boolean;
}

/** Keeps the second tap of a double tap off whatever replaced the first one's button. */
export function useTapGuard(): TapGuard {
  const [isBlocking, setIsBlocking] = useState(false);
  // A second tap can be delivered before `isBlocking` has reached the screen.
  const timerRef = useRef<ReturnType<typeof setTimeout>>(undefined);
  useEffect(() => () => clearTimeout(timerRef.current), []);

  const acceptTap = useCallback((): boolean => {
    if (timerRef.current !== undefined) {
      return false;
    }
    setIsBlocking(true);
    timerRef.current = setTimeout(() => {
      timerRef.current = undefined;
      setIsBlocking(false);
    }, TAP_GUARD_MS);
    return true;
  }, []);

  return { isBlocking, acceptTap };
}
