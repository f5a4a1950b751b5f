import { View } from 'react-native';
import { makeStyles, useTheme } from '@app/theme';
import { PressableScale, Text } from '@components/ui';
import { formatPence } from '@utils/money';
import { formatShortWeekday } from '@utils/time';
import { formatDayEarnings } from '../salesText';
import type { ChartBarProps } from './ChartBar';

const MAX_LABEL_FONT_SCALE = 1.5;

/** A day as a horizontal bar, for a screen too narrow for seven touch targets. */
export function ChartRow({
  day,
  ratio,
  emphasis,
  isSelected,
  onPress,
}: ChartBarProps) {
  const { colors } = useTheme();
  const styles = useStyles();
  const isHighlighted = emphasis === 'highlighted';
  const fills = {
    highlighted: colors.brand,
    normal: colors.brandMuted,
    outside: colors.border,
  };
  const textProps = {
    variant: 'caption',
    weight: isHighlighted ? 'bold' : 'medium',
    tone: isHighlighted ? 'primary' : 'secondary',
    maxFontSizeMultiplier: MAX_LABEL_FONT_SCALE,
  } as const;

  return (
    <PressableScale
      role="radio"
      aria-checked={isSelected}
      aria-label={formatDayEarnings(day)}
      onPress={onPress}
      style={styles.row}
    >
      <Text {...textProps} style={styles.weekday}>
        {formatShortWeekday(day.date)}
      </Text>
      <View style={styles.plot}>
        <View
          style={[
            styles.bar,
            { width: `${ratio * 100}%`, backgroundColor: fills[emphasis] },
          ]}
        />
      </View>
      <Text {...textProps} tabular align="right" style={styles.amount}>
        {formatPence(day.netPence)}
      </Text>
    </PressableScale>
  );
}

const useStyles = makeStyles(({ sizes, spacing }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    minHeight: sizes.touchTarget,
  },
  weekday: { minWidth: 44 },
  plot: { flex: 1 },
  bar: { minWidth: 4, height: 28, borderRadius: spacing.sm },
  amount: { minWidth: 76 },
}));
