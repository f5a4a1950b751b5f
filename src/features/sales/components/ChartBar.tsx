import { useId } from 'react';
import { View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';
import type { DailyTotals } from '@api/endpoints/sales';
import {
  gradients,
  makeStyles,
  useIsCompactLayout,
  useTheme,
} from '@app/theme';
import { PressableScale, Text } from '@components/ui';
import { formatPence } from '@utils/money';
import { formatShortWeekday } from '@utils/time';
import { formatDayEarnings } from '../salesText';

const MAX_BAR_HEIGHT = 116;
const MIN_BAR_HEIGHT = 4;
const BAR_RADIUS = 10;
const TOOLTIP_OVERHANG = 60;
const MAX_LABEL_FONT_SCALE = 1.3;

export interface ChartBarProps {
  day: DailyTotals;
  /** The day's net as a fraction of the best day's. */
  ratio: number;
  /** `outside` is a day that the displayed week does not include. */
  emphasis: 'highlighted' | 'normal' | 'outside';
  isSelected: boolean;
  tooltipAnchor: 'start' | 'center' | 'end';
  onPress: () => void;
}

export function ChartBar({
  day,
  ratio,
  emphasis,
  isSelected,
  tooltipAnchor,
  onPress,
}: ChartBarProps) {
  const { colors } = useTheme();
  const styles = useStyles();
  const isCompact = useIsCompactLayout();
  const gradientId = useId();

  const isHighlighted = emphasis === 'highlighted';
  const height = Math.max(ratio * MAX_BAR_HEIGHT, MIN_BAR_HEIGHT);
  const amount = formatPence(day.netPence);
  const weekday = formatShortWeekday(day.date);
  const fills = {
    highlighted: `url(#${gradientId})`,
    normal: colors.brandMuted,
    outside: colors.border,
  };

  return (
    <PressableScale
      role="radio"
      aria-checked={isSelected}
      aria-label={formatDayEarnings(day)}
      onPress={onPress}
      style={[styles.column, isHighlighted && styles.raised]}
    >
      <View style={styles.plot}>
        {isHighlighted && (
          <View style={[styles.tooltipRow, styles[tooltipAnchor]]}>
            <Text
              variant="caption"
              weight="bold"
              tone="inverse"
              tabular
              maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE}
              style={styles.tooltip}
            >
              {amount}
            </Text>
          </View>
        )}
        <Svg width="100%" height={height}>
          <Defs>
            <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
              <Stop offset={0} stopColor={gradients.progress[0]} />
              <Stop offset={1} stopColor={gradients.progress[1]} />
            </LinearGradient>
          </Defs>
          <Rect
            width="100%"
            height={height}
            rx={Math.min(BAR_RADIUS, height / 2)}
            fill={fills[emphasis]}
          />
        </Svg>
      </View>
      <Text
        variant="caption"
        weight={isHighlighted ? 'bold' : 'medium'}
        tone={isHighlighted ? 'primary' : 'secondary'}
        align="center"
        maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE}
      >
        {isCompact ? weekday.slice(0, 2) : weekday}
      </Text>
    </PressableScale>
  );
}

const useStyles = makeStyles(({ colors, spacing }) => ({
  column: { flex: 1, gap: 6 },
  raised: { zIndex: 1 },
  plot: {
    height: MAX_BAR_HEIGHT + spacing.xxxl,
    justifyContent: 'flex-end',
    gap: 2,
    paddingHorizontal: 7,
  },
  tooltipRow: { pointerEvents: 'none' },
  start: { alignItems: 'flex-start', marginRight: -2 * TOOLTIP_OVERHANG },
  center: { alignItems: 'center', marginHorizontal: -TOOLTIP_OVERHANG },
  end: { alignItems: 'flex-end', marginLeft: -2 * TOOLTIP_OVERHANG },
  tooltip: {
    overflow: 'hidden',
    paddingHorizontal: spacing.sm,
    paddingVertical: 3,
    borderRadius: BAR_RADIUS,
    // The border separates the tooltip from a taller bar beside it.
    borderWidth: 2,
    borderColor: colors.surface,
    backgroundColor: colors.text,
  },
}));
