import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import type { StyleProp, ViewStyle } from 'react-native';
import { Button, Card, Row, Text } from '@components/ui';
import { useYesterdayDrafts } from '../hooks/useYesterdayDrafts';

export function YesterdayCard({ style }: { style?: StyleProp<ViewStyle> }) {
  const navigation = useNavigation();
  const drafts = useYesterdayDrafts();
  if (drafts.length === 0) {
    return null;
  }

  return (
    <Card tone="brand" style={style}>
      <Row stackWhenCompact>
        <View style={styles.text}>
          <Text variant="h4">Same as yesterday?</Text>
          <Text tone="secondary" numberOfLines={2}>
            {drafts
              .map(({ dish, quantity }) => `${dish.name} ×\u00a0${quantity}`)
              .join(', ')}
          </Text>
        </View>
        <Button
          label="Review"
          size="small"
          onPress={() => navigation.navigate('SameAsYesterday')}
        />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  text: { flex: 1 },
});
