import type { StyleProp, ViewStyle } from 'react-native';
import { StyleSheet } from 'react-native';
import type { Dish } from '@api/endpoints/dishes';
import { spacing } from '@app/theme';
import { Card, DishImage, Text } from '@components/ui';
import { formatPence } from '@utils/money';

const MAX_FONT_SCALE = 1.4;

interface DishTileProps {
  dish: Dish;
  isSelected?: boolean;
  /** A small tile has a smaller image and fewer lines for the name. */
  isSmall?: boolean;
  style: StyleProp<ViewStyle>;
  onPress(): void;
}

export function DishTile({
  dish,
  isSelected = false,
  isSmall = false,
  style,
  onPress,
}: DishTileProps) {
  const price = formatPence(dish.menuPricePence);

  return (
    <Card
      aria-label={`${dish.name}, ${price}${isSelected ? ', selected' : ''}`}
      highlight={isSelected ? 'brand' : undefined}
      style={[styles.tile, style]}
      onPress={onPress}
    >
      <DishImage
        category={dish.category}
        photoUrl={dish.photoUrl}
        size={isSmall ? 48 : 56}
      />
      <Text
        variant="label"
        align="center"
        numberOfLines={isSmall ? 2 : 3}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        style={styles.name}
      >
        {dish.name}
      </Text>
      <Text
        variant="caption"
        tone="secondary"
        tabular
        maxFontSizeMultiplier={MAX_FONT_SCALE}
      >
        {price}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  tile: {
    alignItems: 'center',
    gap: 2,
    paddingHorizontal: spacing.xs,
    paddingVertical: 10,
  },
  name: { alignSelf: 'stretch', marginTop: spacing.xs },
});
