import { View, type ViewProps } from 'react-native';

import { makeStyles, type Tone, useTheme } from '@app/theme';

import { PressableScale } from './PressableScale';

export interface CardProps extends ViewProps {
  /** A flat tinted card instead of the raised surface. */
  tone?: Tone;
  /** An outline for an arrival (`accent`) or a selection (`brand`). It does not move the content. */
  highlight?: 'accent' | 'brand';
  /** Makes the whole card one button, so it must contain no other control. */
  onPress?: () => void;
}

const BORDER_WIDTH = 2;

export function Card({
  tone,
  highlight,
  onPress,
  style,
  ...viewProps
}: CardProps) {
  const { tones } = useTheme();
  const styles = useStyles();
  const cardStyle = [
    styles.card,
    tone ? { backgroundColor: tones[tone].background } : styles.raised,
    highlight && styles[highlight],
    style,
  ];

  return onPress ? (
    <PressableScale {...viewProps} onPress={onPress} style={cardStyle} />
  ) : (
    <View {...viewProps} style={cardStyle} />
  );
}

const useStyles = makeStyles(({ colors, radii, shadows, spacing }) => ({
  card: {
    gap: spacing.md,
    padding: spacing.cardPadding - BORDER_WIDTH,
    borderRadius: radii.card,
    borderWidth: BORDER_WIDTH,
    borderColor: 'transparent',
  },
  raised: { backgroundColor: colors.surface, boxShadow: shadows.card },
  accent: { borderColor: colors.accent, boxShadow: shadows.accent },
  brand: { borderColor: colors.brandBorder },
}));
