import { type Ref, useState } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import {
  KeyboardAwareScrollView,
  type KeyboardAwareScrollViewRef,
  KeyboardStickyView,
} from 'react-native-keyboard-controller';

import { spacing } from '@app/theme';

import { listContentStyle } from './listLayout';
import { PullToRefresh } from './PullToRefresh';
import type { ScreenProps } from './Screen';
import { ScreenFooter } from './ScreenFooter';
import { ScreenFrame } from './ScreenFrame';
import { useBottomInset } from './useBottomInset';

/** Space kept under the focused input, so that its hint or error stays visible. */
const FOCUSED_INPUT_MARGIN = 56;

interface ScrollScreenProps extends ScreenProps {
  onRefresh?: () => Promise<unknown>;
  scrollRef?: Ref<KeyboardAwareScrollViewRef>;
  contentStyle?: StyleProp<ViewStyle>;
}

/** A scrolling screen with gutters and a gap between its children. It keeps the focused input above the keyboard and footer. */
export function ScrollScreen({
  footer,
  onRefresh,
  scrollRef,
  contentStyle,
  children,
  ...frameProps
}: ScrollScreenProps) {
  const bottomInset = useBottomInset();
  const [footerHeight, setFooterHeight] = useState(0);

  return (
    <ScreenFrame {...frameProps}>
      <KeyboardAwareScrollView
        ref={scrollRef}
        bottomOffset={
          FOCUSED_INPUT_MARGIN + (footer ? footerHeight - bottomInset : 0)
        }
        keyboardShouldPersistTaps="handled"
        refreshControl={onRefresh && <PullToRefresh onRefresh={onRefresh} />}
        contentContainerStyle={[
          styles.container,
          !footer && { paddingBottom: bottomInset },
        ]}
      >
        <View style={[styles.content, contentStyle]}>{children}</View>
      </KeyboardAwareScrollView>
      {footer ? (
        <KeyboardStickyView offset={{ opened: bottomInset }}>
          <ScreenFooter
            onLayout={event => setFooterHeight(event.nativeEvent.layout.height)}
          >
            {footer}
          </ScreenFooter>
        </KeyboardStickyView>
      ) : null}
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1 },
  content: { ...listContentStyle, flexGrow: 1, gap: spacing.cardGap },
});
