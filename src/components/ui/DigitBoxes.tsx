import { View } from 'react-native';

import { makeStyles } from '@app/theme';

import { Text } from './Text';

export interface DigitBoxesProps {
  value: string;
  length: 4 | 6;
  /** Outlines the box that receives the next digit. */
  isActive?: boolean;
  hasError?: boolean;
}

/** Displays a code, one digit a box. Input comes from a keypad or from `CodeField`. */
export function DigitBoxes({
  value,
  length,
  isActive = true,
  hasError = false,
}: DigitBoxesProps) {
  const styles = useStyles();

  return (
    <View
      accessible
      role="img"
      aria-label={`${value.length} of ${length} digits entered`}
      style={[styles.row, length === 6 && styles.compactRow]}
    >
      {Array.from({ length }, (_, index) => (
        <View
          key={index}
          style={[
            styles.box,
            length === 6 && styles.compactBox,
            isActive && index === value.length && styles.active,
            hasError && styles.invalid,
          ]}
        >
          <Text variant="h1" tabular style={length === 4 && styles.largeDigit}>
            {value[index]}
          </Text>
        </View>
      ))}
    </View>
  );
}

const useStyles = makeStyles(({ colors, radii, spacing, tones }) => ({
  row: { flexDirection: 'row', gap: spacing.md },
  compactRow: { gap: spacing.sm },
  box: {
    flex: 1,
    minHeight: 76,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.input,
    borderWidth: 2,
    borderColor: colors.border,
    backgroundColor: colors.page,
  },
  compactBox: { minHeight: 60, backgroundColor: colors.surface },
  active: { borderColor: colors.brandBorder, backgroundColor: colors.surface },
  invalid: { borderColor: tones.danger.foreground },
  largeDigit: { fontSize: 34, lineHeight: 42 },
}));
