import type { StyleProp, ViewStyle } from 'react-native';
import { StyleSheet, View } from 'react-native';
import type { Dish } from '@api/endpoints/dishes';
import { spacing } from '@app/theme';
import { Card, DishImage, Text } from '@components/ui';
import { formatPence } from '@utils/money';

const MAX_FONT_SCALE = 1.4;

interface DishTileProps {
  dish: Dish;
  isSelected?: boolean;
  /** Puts the text beside the image, so that a long name adds no height. */
  isHorizontal?: boolean;
  style: StyleProp<ViewStyle>;
  onPress(): void;
}

export function DishTile({
  dish,
  isSelected = false,
  isHorizontal = false,
  style,
  onPress,
}: DishTileProps) {
  const price = formatPence(dish.menuPricePence);
  const align = isHorizontal ? undefined : 'center';

  return (
    <Card
      aria-label={`${dish.name}, ${price}${isSelected ? ', selected' : ''}`}
      highlight={isSelected ? 'brand' : undefined}
      style={[isHorizontal ? styles.horizontal : styles.vertical, style]}
      onPress={onPress}
    >
      <DishImage category={dish.category} photoUrl={dish.photoUrl} />
      <View style={isHorizontal ? styles.textBeside : styles.textBelow}>
        <Text
          variant="label"
          align={align}
          numberOfLines={isHorizontal ? 2 : 3}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
        >
          {dish.name}
        </Text>
        <Text
          variant="caption"
          tone="secondary"
          align={align}
          tabular
          maxFontSizeMultiplier={MAX_FONT_SCALE}
        >
          {price}
        </Text>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  vertical: {
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: spacing.xs,
    paddingVertical: 10,
  },
  horizontal: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    padding: spacing.sm,
    paddingRight: spacing.md,
  },
  textBelow: { alignSelf: 'stretch', gap: 2 },
  textBeside: { flexShrink: 1, gap: 2 },
});
