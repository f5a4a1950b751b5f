import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

const DOUBLE_TAP_INTERVAL_MS = 300;

/** Covers its parent briefly after mounting, to absorb the second tap of a double tap. */
export function TapBlocker() {
  const [isBlocking, setIsBlocking] = useState(true);
  useEffect(() => {
    const timer = setTimeout(
      () => setIsBlocking(false),
      DOUBLE_TAP_INTERVAL_MS,
    );
    return () => clearTimeout(timer);
  }, []);

  // Without `collapsable`, the native renderer removes a view that draws nothing.
  return isBlocking ? (
    <View collapsable={false} style={StyleSheet.absoluteFill} />
  ) : null;
}
