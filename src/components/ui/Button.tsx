import type { LucideIcon } from 'lucide-react-native';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import {
  makeStyles,
  type Theme,
  type ToneColors,
  useIsCompactLayout,
  useTheme,
} from '@app/theme';

import { Gradient } from './Gradient';
import { PressableScale, type PressableScaleProps } from './PressableScale';
import { Text } from './Text';

/** Keeps a two-word label on one line of a narrow phone. */
const MAX_LABEL_FONT_SCALE = 1.7;

export type ButtonVariant =
  | 'primary'
  | 'ink'
  | 'secondary'
  | 'outline'
  | 'danger'
  | 'text'
  | 'dangerText';

export interface ButtonProps extends Omit<PressableScaleProps, 'children'> {
  label: string;
  variant?: ButtonVariant;
  /** Minimum height: large 56, medium 48, small 44. */
  size?: 'large' | 'medium' | 'small';
  icon?: LucideIcon;
  /** Shows a spinner and ignores presses. */
  loading?: boolean;
}

export function getButtonColors(
  { colors, tones }: Theme,
  variant: ButtonVariant,
): ToneColors {
  switch (variant) {
    case 'primary':
      return { foreground: colors.onBrand, background: colors.brand };
    case 'ink':
      return { foreground: colors.textInverse, background: colors.text };
    case 'secondary':
      return tones.brand;
    case 'outline':
      return { foreground: colors.text, background: colors.surface };
    case 'danger':
      return { foreground: colors.onBrand, background: colors.dangerFill };
    case 'text':
      return { foreground: tones.brand.foreground, background: 'transparent' };
    case 'dangerText':
      return { foreground: tones.danger.foreground, background: 'transparent' };
  }
}

export function Button({
  label,
  variant = 'primary',
  size = 'large',
  icon: Icon,
  loading = false,
  disabled,
  style,
  ...pressableProps
}: ButtonProps) {
  const theme = useTheme();
  const styles = useStyles();
  const { foreground, background } = getButtonColors(theme, variant);
  const isSmall = size === 'small';
  const isCompact = useIsCompactLayout();

  return (
    <PressableScale
      aria-label={label}
      aria-busy={loading}
      disabled={disabled || loading}
      {...pressableProps}
      style={[
        styles.button,
        styles[size],
        { backgroundColor: background },
        variant === 'outline' && styles.outline,
        variant === 'primary' &&
          size === 'large' &&
          !disabled &&
          styles.elevated,
        disabled && styles.disabled,
        style,
      ]}
    >
      {variant === 'primary' && (
        <Gradient
          name="button"
          style={[StyleSheet.absoluteFill, styles.gradient]}
        />
      )}
      <View style={[styles.content, loading && styles.hidden]}>
        {Icon && !isCompact && (
          <Icon size={isSmall ? 18 : 20} color={foreground} />
        )}
        <Text
          variant={isSmall ? 'body' : 'h4'}
          weight="bold"
          color={foreground}
          align="center"
          maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE}
          style={styles.label}
        >
          {label}
        </Text>
      </View>
      {loading && (
        <ActivityIndicator
          aria-hidden
          color={foreground}
          style={StyleSheet.absoluteFill}
        />
      )}
    </PressableScale>
  );
}

const useStyles = makeStyles(({ colors, radii, shadows, sizes, spacing }) => ({
  button: {
    maxWidth: '100%',
    justifyContent: 'center',
    borderRadius: radii.sheet,
    paddingVertical: spacing.sm,
  },
  large: { minHeight: sizes.button, paddingHorizontal: spacing.xxl },
  medium: { minHeight: sizes.cardButton, paddingHorizontal: spacing.xl },
  small: { minHeight: sizes.touchTarget, paddingHorizontal: spacing.lg },
  outline: { borderWidth: 1, borderColor: colors.border },
  elevated: { boxShadow: shadows.button },
  disabled: { opacity: 0.45 },
  gradient: { borderRadius: radii.sheet },
  content: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
  },
  hidden: { opacity: 0 },
  label: { flexShrink: 1, minWidth: 0 },
}));
