import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIsCompactLayout } from '@app/theme';
import { ListRow, Text } from '@components/ui';
import { formatPence } from '@utils/money';

interface EarningsRowProps {
  title: string;
  netPence: number;
  /** Hidden in the compact layout. */
  leading?: ReactNode;
  onPress?: () => void;
  /** Rendered under the title. */
  children: ReactNode;
}

export function EarningsRow({
  title,
  netPence,
  leading,
  onPress,
  children,
}: EarningsRowProps) {
  const isCompact = useIsCompactLayout();
  const amount = (
    <Text variant="h4" weight="bold" tabular>
      {formatPence(netPence)}
    </Text>
  );

  return (
    <ListRow
      accessible
      title={title}
      leading={!isCompact && leading}
      trailing={!isCompact && amount}
      onPress={onPress}
    >
      <View style={styles.details}>
        {children}
        {isCompact && amount}
      </View>
    </ListRow>
  );
}

const styles = StyleSheet.create({
  details: { alignItems: 'flex-start', gap: 3, paddingTop: 3 },
});
