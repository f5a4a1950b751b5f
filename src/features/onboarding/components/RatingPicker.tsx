import { View } from 'react-native';

import { makeStyles } from '@app/theme';
import { Card, Field, PressableScale, Text } from '@components/ui';

import { HYGIENE_RATING_LABELS } from '../profileForm';

const FIELD_LABEL = 'Food hygiene rating';

interface RatingPickerProps {
  value: number | null;
  error?: string;
  isLabelHidden?: boolean;
  onChange(rating: number): void;
}

export function RatingPicker({
  value,
  error,
  isLabelHidden,
  onChange,
}: RatingPickerProps) {
  const styles = useStyles();

  return (
    <Field label={FIELD_LABEL} isLabelHidden={isLabelHidden} error={error}>
      <Card style={styles.card}>
        <View role="radiogroup" aria-label={FIELD_LABEL} style={styles.options}>
          {HYGIENE_RATING_LABELS.map((label, rating) => {
            const isSelected = rating === value;
            return (
              <PressableScale
                key={label}
                role="radio"
                aria-label={`${rating}, ${label}`}
                aria-checked={isSelected}
                onPress={() => onChange(rating)}
                style={[styles.option, isSelected && styles.selectedOption]}
              >
                <View
                  style={[styles.circle, isSelected && styles.selectedCircle]}
                >
                  <Text
                    variant={isSelected ? 'h1' : 'h3'}
                    tone={isSelected ? 'onBrand' : 'primary'}
                    tabular
                    maxFontSizeMultiplier={1.3}
                  >
                    {rating}
                  </Text>
                </View>
              </PressableScale>
            );
          })}
        </View>
        <Text
          variant="h4"
          weight={value === null ? 'regular' : 'bold'}
          tone={value === null ? 'secondary' : 'primary'}
          align="center"
        >
          {value === null ? 'Tap your rating' : HYGIENE_RATING_LABELS[value]}
        </Text>
      </Card>
    </Field>
  );
}

const useStyles = makeStyles(({ colors, radii, sizes, spacing }) => ({
  card: { paddingHorizontal: spacing.xs, paddingVertical: spacing.lg },
  options: { flexDirection: 'row' },
  option: {
    flex: 1,
    minWidth: sizes.touchTarget,
    height: 68,
    justifyContent: 'center',
    paddingHorizontal: 3,
  },
  selectedOption: { flex: 1.24 },
  circle: {
    width: '100%',
    maxWidth: 68,
    aspectRatio: 1,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    borderWidth: 1.5,
    borderColor: colors.border,
  },
  selectedCircle: { borderColor: colors.brand, backgroundColor: colors.brand },
}));
