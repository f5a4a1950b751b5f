import { useNavigation, usePreventRemove } from '@react-navigation/native';
import type { NavigationAction } from '@react-navigation/native';
import { useRef, useState } from 'react';

export interface LeaveGuard {
  isConfirming: boolean;
  cancelLeave(): void;
  confirmLeave(): void;
  /** Call after saving, so that the navigation that follows is not blocked. */
  allowLeave(): void;
}

/**
 * Blocks the header button, Android's back button and the iOS swipe while
 * `hasChanges`. Pass the result to `DiscardChangesSheet`.
 */
export function useLeaveGuard(hasChanges: boolean): LeaveGuard {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction>();
  const isLeaveAllowedRef = useRef(false);

  usePreventRemove(hasChanges, ({ data }) => {
    if (isLeaveAllowedRef.current) {
      navigation.dispatch(data.action);
    } else {
      setBlockedAction(data.action);
    }
  });

  return {
    isConfirming: blockedAction !== undefined,
    cancelLeave: () => setBlockedAction(undefined),
    confirmLeave: () => {
      setBlockedAction(undefined);
      if (blockedAction) {
        navigation.dispatch(blockedAction);
      }
    },
    allowLeave: () => {
      isLeaveAllowedRef.current = true;
    },
  };
}
