import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { type StyleProp, View, type ViewStyle } from 'react-native';

import { makeStyles, useTheme } from '@app/theme';

import { PressableScale } from './PressableScale';
import { Text } from './Text';

type Limit = 'min' | 'max';

interface StepperProps {
  /** Completes the accessible names: "Decrease <label>", "Increase <label>". */
  label: string;
  value: number;
  min: number;
  max: number;
  step?: number;
  onChange: (value: number) => void;
  formatValue?: (value: number) => string;
  /** Makes the value a button, for typing an exact value. */
  onValuePress?: () => void;
  /** Keeps the buttons enabled at `min` and `max`, so that the caller can explain the limit. */
  onLimitPress?: (limit: Limit) => void;
  style?: StyleProp<ViewStyle>;
}

export function Stepper({
  label,
  value,
  min,
  max,
  step = 1,
  onChange,
  formatValue = String,
  onValuePress,
  onLimitPress,
  style,
}: StepperProps) {
  const { colors } = useTheme();
  const styles = useStyles();
  const formattedValue = formatValue(value);

  function renderButton(limit: Limit) {
    const isDecrease = limit === 'min';
    const isAtLimit = isDecrease ? value <= min : value >= max;
    const nextValue = Math.min(
      max,
      Math.max(min, isDecrease ? value - step : value + step),
    );
    const Icon = isDecrease ? Minus : Plus;

    return (
      <PressableScale
        aria-label={`${isDecrease ? 'Decrease' : 'Increase'} ${label}`}
        disabled={isAtLimit && !onLimitPress}
        onPress={() =>
          isAtLimit ? onLimitPress?.(limit) : onChange(nextValue)
        }
        style={[styles.button, isAtLimit && styles.inactive]}
      >
        <Icon size={22} color={colors.text} />
      </PressableScale>
    );
  }

  const valueText = (
    <Text
      variant="h2"
      tone={onValuePress ? 'brand' : 'primary'}
      tabular
      aria-live="polite"
    >
      {formattedValue}
    </Text>
  );

  return (
    <View role="group" aria-label={label} style={[styles.track, style]}>
      {renderButton('min')}
      {onValuePress ? (
        <PressableScale
          aria-label={`Edit ${label}, ${formattedValue}`}
          onPress={onValuePress}
          style={styles.value}
        >
          {valueText}
        </PressableScale>
      ) : (
        <View style={styles.value}>{valueText}</View>
      )}
      {renderButton('max')}
    </View>
  );
}

const useStyles = makeStyles(({ colors, radii, shadows, sizes, spacing }) => ({
  track: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: 3,
    borderRadius: radii.pill,
    backgroundColor: colors.surfaceInset,
  },
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.surfaceRaised,
    boxShadow: shadows.control,
  },
  inactive: { opacity: 0.4 },
  value: {
    flexGrow: 1,
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.sm,
  },
}));
