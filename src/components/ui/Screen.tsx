import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';

import { ScreenFooter } from './ScreenFooter';
import { ScreenFrame, type ScreenFrameProps } from './ScreenFrame';
import { useBottomInset } from './useBottomInset';

export interface ScreenProps extends ScreenFrameProps {
  /** The main action, fixed above the keyboard and the home indicator. */
  footer?: ReactNode;
}

/** A screen whose content scrolls itself, such as a list. The content area has no padding and shrinks for the keyboard. */
export function Screen({ footer, children, ...frameProps }: ScreenProps) {
  const bottomInset = useBottomInset();

  return (
    <ScreenFrame {...frameProps}>
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-bottomInset}
        style={styles.fill}
      >
        <View style={[styles.fill, !footer && { paddingBottom: bottomInset }]}>
          {children}
        </View>
        {footer ? <ScreenFooter>{footer}</ScreenFooter> : null}
      </KeyboardAvoidingView>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
