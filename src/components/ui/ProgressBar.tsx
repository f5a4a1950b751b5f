import { type StyleProp, View, type ViewStyle } from 'react-native';

import { makeStyles } from '@app/theme';

import { Gradient } from './Gradient';

interface ProgressBarProps {
  /** The accessible name. */
  label: string;
  value: number;
  max: number;
  /** Draws `max` separate segments, the first `value` of them filled. */
  isStepped?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function ProgressBar({
  label,
  value,
  max,
  isStepped = false,
  style,
}: ProgressBarProps) {
  const styles = useStyles();
  const fillRatios = isStepped
    ? Array.from({ length: max }, (_, index) => (index < value ? 1 : 0))
    : [max > 0 ? Math.min(value / max, 1) : 0];

  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={max}
      aria-valuenow={value}
      style={[styles.bar, style]}
    >
      {fillRatios.map((ratio, index) => (
        <View key={index} style={styles.track}>
          {ratio > 0 && (
            <Gradient
              name="progress"
              direction="horizontal"
              style={[styles.fill, { width: `${ratio * 100}%` }]}
            />
          )}
        </View>
      ))}
    </View>
  );
}

const useStyles = makeStyles(({ colors, radii }) => ({
  bar: { flexDirection: 'row', gap: 6 },
  track: {
    flex: 1,
    height: 8,
    borderRadius: radii.pill,
    backgroundColor: colors.border,
  },
  fill: { height: 8, minWidth: 8, borderRadius: radii.pill },
}));
