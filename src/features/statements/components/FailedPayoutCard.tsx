import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { Button, Card, Text } from '@components/ui';

interface FailedPayoutCardProps {
  title: string;
  /** The provider's explanation. */
  reason?: string | null;
}

export function FailedPayoutCard({ title, reason }: FailedPayoutCardProps) {
  const navigation = useNavigation();

  return (
    <Card tone="danger">
      <View accessible role="alert" style={styles.message}>
        <Text variant="h4" tone="danger">
          {title}
        </Text>
        {reason ? <Text tone="danger">{reason}</Text> : null}
        <Text tone="danger">
          Your money is safe. We'll send it again once your details are updated.
        </Text>
      </View>
      <Button
        label="Check bank details"
        variant="ink"
        size="medium"
        onPress={() => navigation.navigate('PayoutSetup')}
      />
    </Card>
  );
}

const styles = StyleSheet.create({ message: { gap: 2 } });
