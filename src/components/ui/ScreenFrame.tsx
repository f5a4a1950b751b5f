import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { makeStyles } from '@app/theme';

import { LightStatusBar } from './LightStatusBar';

export interface ScreenFrameProps {
  /** Fixed above the content: an `AppBar`, `TabHeader` or `GradientHeader`. */
  header?: ReactNode;
  /** Draws under a light status bar. The header or content then applies the top inset itself. */
  isUnderStatusBar?: boolean;
  children: ReactNode;
}

/** The page colour, top inset and header that `Screen` and `ScrollScreen` share. */
export function ScreenFrame({
  header,
  isUnderStatusBar = false,
  children,
}: ScreenFrameProps) {
  const styles = useStyles();
  const { top, left, right } = useSafeAreaInsets();

  return (
    <View
      style={[
        styles.page,
        { paddingLeft: left, paddingRight: right },
        !isUnderStatusBar && { paddingTop: top },
      ]}
    >
      {isUnderStatusBar && <LightStatusBar />}
      {header}
      {children}
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  page: { flex: 1, backgroundColor: colors.page },
}));
