import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { spacing } from '@app/theme';
import { Button, FoodArt, Text } from '@components/ui';

export function NoSalesPrompt() {
  const navigation = useNavigation();

  return (
    <View style={styles.prompt}>
      <FoodArt name="banknotes" size={56} />
      <Text tone="secondary" align="center">
        No sales in the last 7 days. They show here as soon as an order is
        collected.
      </Text>
      <Button
        label="List a dish"
        variant="secondary"
        size="small"
        onPress={() => navigation.navigate('NewListing')}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  prompt: {
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.xs,
  },
});
