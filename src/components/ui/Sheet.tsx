import { NavigationContext } from '@react-navigation/native';
import X from 'lucide-react-native/icons/x';
import { useContext, useEffect } from 'react';
import type { ReactNode } from 'react';
import { Keyboard, ScrollView, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Modal from 'react-native-modal';
import { useReducedMotion } from 'react-native-reanimated';
import {
  useSafeAreaFrame,
  useSafeAreaInsets,
} from 'react-native-safe-area-context';

import { makeStyles, motion, spacing, useTheme } from '@app/theme';

import { IconButton } from './IconButton';
import { Text } from './Text';
import { ToastHost } from './ToastHost';
import { useSwipeDown } from './useSwipeDown';

export interface SheetProps {
  isVisible: boolean;
  /** Called by the close button, the backdrop, a swipe down on the title, Android's back button and another screen opening. */
  onClose: () => void;
  /** Called when the closing animation ends. iOS can present another modal only after this. */
  onHidden?: () => void;
  /** Called when the opening animation ends; the time to focus an input. */
  onShown?: () => void;
  title: string;
  subtitle?: string;
  /** Fixed under the scrolling content. */
  footer?: ReactNode;
  children?: ReactNode;
}

export function Sheet({
  isVisible,
  onClose,
  onHidden,
  onShown,
  title,
  subtitle,
  footer,
  children,
}: SheetProps) {
  const { colors } = useTheme();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const frame = useSafeAreaFrame();
  const swipeHandlers = useSwipeDown(onClose);
  // The library replaces a duration of 0 with its default.
  const durationMs = useReducedMotion() ? 1 : motion.sheetDurationMs;
  const navigation = useContext(NavigationContext);

  // A modal would stay on top of a screen that a pressed notification opens.
  useEffect(
    () =>
      isVisible ? navigation?.addListener('blur', () => onClose()) : undefined,
    [isVisible, navigation, onClose],
  );

  return (
    <Modal
      aria-label={title}
      isVisible={isVisible}
      onBackdropPress={onClose}
      onBackButtonPress={onClose}
      onModalWillShow={Keyboard.dismiss}
      onModalShow={onShown}
      onModalHide={onHidden}
      animationInTiming={durationMs}
      animationOutTiming={durationMs}
      backdropTransitionInTiming={durationMs}
      // A longer transition makes the backdrop flicker on close.
      backdropTransitionOutTiming={1}
      backdropColor={colors.backdrop}
      backdropOpacity={0.6}
      deviceHeight={frame.height}
      statusBarTranslucent
      style={styles.modal}
    >
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-insets.bottom}
        pointerEvents="box-none"
        style={styles.container}
      >
        <View
          onAccessibilityEscape={onClose}
          style={[
            styles.sheet,
            {
              marginTop: insets.top + spacing.md,
              paddingBottom: insets.bottom + spacing.sm,
            },
          ]}
        >
          <View {...swipeHandlers} style={styles.header}>
            <View style={styles.handle} />
            <Text variant="h2" style={styles.title}>
              {title}
            </Text>
            {Boolean(subtitle) && (
              <Text tone="secondary" numberOfLines={2} style={styles.title}>
                {subtitle}
              </Text>
            )}
          </View>
          <IconButton
            icon={X}
            label="Close"
            variant="text"
            size={44}
            onPress={onClose}
            style={styles.close}
          />
          <ScrollView
            keyboardShouldPersistTaps="handled"
            alwaysBounceVertical={false}
            style={styles.scroll}
            contentContainerStyle={styles.content}
          >
            {children}
          </ScrollView>
          {footer ? <View style={styles.footer}>{footer}</View> : null}
        </View>
      </KeyboardAvoidingView>
      {isVisible && <ToastHost />}
    </Modal>
  );
}

const useStyles = makeStyles(({ colors, radii, sizes }) => ({
  modal: { margin: 0 },
  container: { flex: 1, justifyContent: 'flex-end' },
  sheet: {
    flexShrink: 1,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.surface,
  },
  header: { paddingHorizontal: spacing.gutter, paddingBottom: spacing.sm },
  handle: {
    alignSelf: 'center',
    width: 40,
    height: 5,
    marginTop: 10,
    marginBottom: spacing.lg,
    borderRadius: radii.pill,
    backgroundColor: colors.border,
  },
  title: { marginRight: sizes.touchTarget },
  close: { position: 'absolute', top: 22, right: spacing.md },
  scroll: { flexGrow: 0 },
  content: {
    gap: spacing.md,
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.sm,
    paddingBottom: spacing.md,
  },
  footer: {
    gap: 10,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.sm,
  },
}));
