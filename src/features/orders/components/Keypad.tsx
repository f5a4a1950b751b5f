import Delete from 'lucide-react-native/icons/delete';
import { View } from 'react-native';
import { makeStyles, useTheme } from '@app/theme';
import { PressableScale, Row, Text } from '@components/ui';

const DIGIT_ROWS = [
  ['1', '2', '3'],
  ['4', '5', '6'],
  ['7', '8', '9'],
];

interface KeypadProps {
  onDigit(digit: string): void;
  onDelete(): void;
}

export function Keypad({ onDigit, onDelete }: KeypadProps) {
  const styles = useStyles();
  const { colors } = useTheme();

  function renderDigitKey(digit: string) {
    return (
      <PressableScale
        key={digit}
        onPress={() => onDigit(digit)}
        style={styles.key}
      >
        <Text variant="h1" weight="semiBold" tabular>
          {digit}
        </Text>
      </PressableScale>
    );
  }

  return (
    <View style={styles.keypad}>
      {DIGIT_ROWS.map(digits => (
        <Row key={digits[0]} gap="sm">
          {digits.map(renderDigitKey)}
        </Row>
      ))}
      <Row gap="sm">
        <View style={styles.spacer} />
        {renderDigitKey('0')}
        <PressableScale
          aria-label="Delete"
          onPress={onDelete}
          style={styles.key}
        >
          <Delete size={26} color={colors.text} />
        </PressableScale>
      </Row>
    </View>
  );
}

const useStyles = makeStyles(({ colors, isDark, radii, spacing }) => ({
  keypad: { gap: spacing.sm },
  key: {
    flex: 1,
    minHeight: 60,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.input,
    backgroundColor: isDark ? colors.surfaceInset : colors.page,
  },
  spacer: { flex: 1 },
}));
