import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing, useIsCompactLayout, useTheme } from '@app/theme';
import { PressableScale, Row, Text } from '@components/ui';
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
  const { colors } = useTheme();
  const isCompact = useIsCompactLayout();
  const content = (
    <>
      {!isCompact && leading}
      <Row stackWhenCompact gap="sm" style={styles.fill}>
        <View style={styles.details}>
          <Text variant="h4">{title}</Text>
          {children}
        </View>
        <Text variant="h4" weight="bold" tabular>
          {formatPence(netPence)}
        </Text>
      </Row>
    </>
  );

  return onPress ? (
    <PressableScale onPress={onPress} style={styles.row}>
      {content}
      <ChevronRight size={20} color={colors.textSecondary} />
    </PressableScale>
  ) : (
    <View accessible style={styles.row}>
      {content}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.md,
  },
  fill: { flex: 1 },
  details: { flex: 1, alignItems: 'flex-start', gap: 3 },
});
