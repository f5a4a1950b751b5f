import {
  StackActions,
  useNavigation,
  usePreventRemove,
} from '@react-navigation/native';
import type { NavigationAction } from '@react-navigation/native';
import { useRef, useState } from 'react';

export interface LeaveGuard {
  isConfirming: boolean;
  cancelLeave(): void;
  confirmLeave(): void;
  /** Call after saving, so that the navigation that follows is not blocked. */
  allowLeave(): void;
  /** Removes this screen without asking, even if another now covers it. */
  closeScreen(): void;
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

  function allowLeave(): void {
    isLeaveAllowedRef.current = true;
  }

  function closeScreen(): void {
    allowLeave();
    // Without `target`, the stack pops its top screen, which after a slow save
    // can be an order that an alert opened.
    navigation.dispatch(state => ({
      ...StackActions.pop(),
      target: state.key,
    }));
  }

  return {
    isConfirming: blockedAction !== undefined,
    cancelLeave: () => setBlockedAction(undefined),
    confirmLeave: () => {
      setBlockedAction(undefined);
      if (blockedAction) {
        navigation.dispatch(blockedAction);
      }
    },
    allowLeave,
    closeScreen,
  };
}
