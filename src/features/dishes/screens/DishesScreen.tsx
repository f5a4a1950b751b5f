import { StyleSheet, View } from 'react-native';
import type { Dish } from '@api/endpoints/dishes';
import type { PrivateScreenProps } from '@app/navigation/routes';
import { AppBar, Card, DishImage, ListGap, Row, Text } from '@components/ui';
import { formatPence } from '@utils/money';
import { DishList } from '../components/DishList';
import {
  CATEGORY_LABELS,
  DIETARY_TAG_LABELS,
  formatAllergens,
} from '../labels';

function DishCard({ dish, onPress }: { dish: Dish; onPress(): void }) {
  const details = [
    CATEGORY_LABELS[dish.category],
    ...dish.dietaryTags.map(tag => DIETARY_TAG_LABELS[tag]),
  ];

  return (
    <Card onPress={onPress}>
      <Row stackWhenCompact>
        <DishImage category={dish.category} photoUrl={dish.photoUrl} />
        <View style={styles.details}>
          <Text variant="h4">{dish.name}</Text>
          <Text tone="secondary">
            <Text weight="bold" tabular>
              {formatPence(dish.menuPricePence)}
            </Text>
            {` · ${details.join(' · ')}`}
          </Text>
          <Text variant="caption" tone="secondary">
            {formatAllergens(dish.allergens)}
          </Text>
        </View>
      </Row>
    </Card>
  );
}

export function DishesScreen({ navigation }: PrivateScreenProps<'Dishes'>) {
  return (
    <DishList
      header={<AppBar title="Dishes" />}
      ItemSeparatorComponent={ListGap}
      renderItem={({ item }) => (
        <DishCard
          dish={item}
          onPress={() => navigation.navigate('DishForm', { dish: item })}
        />
      )}
      onAdd={name => navigation.navigate('DishForm', { name })}
    />
  );
}

const styles = StyleSheet.create({
  details: { flex: 1, gap: 2 },
});
