import { StyleSheet } from 'react-native';

import { spacing } from '@app/theme';
import { Card, Text } from '@components/ui';

interface RejectionCardProps {
  reason: string;
}

export function RejectionCard({ reason }: RejectionCardProps) {
  return (
    <Card tone="danger" style={styles.card}>
      <Text variant="h4" tone="danger">
        What our reviewer said
      </Text>
      <Text variant="bodyLarge">{reason}</Text>
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: spacing.xs } });
