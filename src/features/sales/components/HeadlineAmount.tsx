import { View } from 'react-native';
import { useIsCompactLayout } from '@app/theme';
import { Text } from '@components/ui';
import type { TextProps } from '@components/ui';
import { formatPence } from '@utils/money';

interface HeadlineAmountProps {
  label: string;
  pence: number;
  align?: TextProps['align'];
  isOnBrand?: boolean;
}

export function HeadlineAmount({
  label,
  pence,
  align,
  isOnBrand = false,
}: HeadlineAmountProps) {
  const isCompact = useIsCompactLayout();

  return (
    <View accessible aria-live="polite">
      <Text
        variant="label"
        weight="medium"
        tone={isOnBrand ? 'onBrand' : 'secondary'}
        align={align}
      >
        {label}
      </Text>
      <Text
        variant={isCompact ? 'h1' : 'display'}
        tone={isOnBrand ? 'onBrand' : 'primary'}
        align={align}
        tabular
      >
        {formatPence(pence)}
      </Text>
    </View>
  );
}
