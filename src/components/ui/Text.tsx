import {
  Text as NativeText,
  type TextProps as NativeTextProps,
  StyleSheet,
} from 'react-native';

import {
  fonts,
  type FontWeight,
  makeStyles,
  type TextVariant,
  typography,
} from '@app/theme';

export const MAX_FONT_SCALE = 2;
/** Text that is already large scales less, so that its words still fit on a line. */
const MAX_LARGE_FONT_SCALE = 1.5;

export type TextTone = keyof ReturnType<typeof useToneStyles>;

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  tone?: TextTone;
  /** Overrides `tone` with a theme colour. */
  color?: string;
  weight?: FontWeight;
  align?: 'center' | 'right';
  /** Equal-width digits for money, counts and times. A tabular figure has no heading role. */
  tabular?: boolean;
}

const LARGE_VARIANTS: readonly TextVariant[] = ['display', 'h1', 'h2'];
const HEADING_VARIANTS: readonly TextVariant[] = ['h1', 'h2', 'h3'];

export function Text({
  variant = 'body',
  tone = 'primary',
  color,
  weight,
  align,
  tabular = false,
  style,
  ...textProps
}: TextProps) {
  const toneStyles = useToneStyles();
  const isHeading = HEADING_VARIANTS.includes(variant) && !tabular;

  return (
    <NativeText
      role={isHeading ? 'heading' : undefined}
      maxFontSizeMultiplier={
        LARGE_VARIANTS.includes(variant) ? MAX_LARGE_FONT_SCALE : MAX_FONT_SCALE
      }
      {...textProps}
      style={[
        variantStyles[variant],
        toneStyles[tone],
        color !== undefined && { color },
        weight && { fontFamily: fonts[weight] },
        align && { textAlign: align },
        tabular && styles.tabular,
        style,
      ]}
    />
  );
}

const variantStyles = StyleSheet.create(typography);

const styles = StyleSheet.create({
  tabular: { fontVariant: ['tabular-nums'] },
});

const useToneStyles = makeStyles(({ colors, tones }) => ({
  primary: { color: colors.text },
  secondary: { color: colors.textSecondary },
  inverse: { color: colors.textInverse },
  onBrand: { color: colors.onBrand },
  onAccent: { color: colors.onAccent },
  brand: { color: tones.brand.foreground },
  warning: { color: tones.warning.foreground },
  danger: { color: tones.danger.foreground },
  info: { color: tones.info.foreground },
  live: { color: tones.live.foreground },
}));
