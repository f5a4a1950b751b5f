import { useRef } from 'react';
import type { ViewProps } from 'react-native';

const MIN_SWIPE_DISTANCE = 40;

/** Returns responder props that call `onSwipeDown` when a touch on the view is released below its start. */
export function useSwipeDown(onSwipeDown: () => void): ViewProps {
  const startY = useRef(0);

  return {
    onStartShouldSetResponder: () => true,
    onResponderGrant: event => {
      startY.current = event.nativeEvent.pageY;
    },
    onResponderRelease: event => {
      if (event.nativeEvent.pageY - startY.current >= MIN_SWIPE_DISTANCE) {
        onSwipeDown();
      }
    },
  };
}
