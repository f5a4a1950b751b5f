import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'react-native';

/** Overrides the theme's status bar style while the screen that renders it is focused. */
export function LightStatusBar() {
  return useIsFocused() ? <StatusBar barStyle="light-content" /> : null;
}
