import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import type { Dish } from '@api/endpoints/dishes';
import { spacing, useIsCompactLayout } from '@app/theme';
import { listContentStyle, Text } from '@components/ui';
import { DishList } from '@features/dishes/components/DishList';
import { DishTile } from './DishTile';

const TILE_MARGIN = 5;
const STRIP_LENGTH = 8;

function sortMostUsedFirst(dishes: Dish[]): Dish[] {
  return [...dishes].sort(
    (first, second) => second.listingCount - first.listingCount,
  );
}

interface DishGridProps {
  header: ReactNode;
  onSelect(dishId: string): void;
  onAdd(name?: string): void;
}

/** The first step of New listing: the whole menu, most-used first. */
export function DishGrid({ header, onSelect, onAdd }: DishGridProps) {
  const isCompact = useIsCompactLayout();

  return (
    <DishList
      header={header}
      sortDishes={sortMostUsedFirst}
      numColumns={isCompact ? 2 : 3}
      contentContainerStyle={styles.grid}
      ListHeaderComponent={
        <Text variant="h3" style={styles.heading}>
          What have you got left?
        </Text>
      }
      renderItem={({ item }) => (
        <DishTile
          dish={item}
          style={styles.gridTile}
          onPress={() => onSelect(item.id)}
        />
      )}
      addButtonVariant="secondary"
      onAdd={onAdd}
    />
  );
}

interface DishStripProps {
  dishes: Dish[];
  /** The dish that is shown first, whatever its usage. */
  firstDishId: string;
  selectedDishId: string;
  onSelect(dishId: string): void;
}

/** The most-used dishes, for switching without going back to the grid. */
export function DishStrip({
  dishes,
  firstDishId,
  selectedDishId,
  onSelect,
}: DishStripProps) {
  const isCompact = useIsCompactLayout();
  const visibleDishes = [
    ...dishes.filter(dish => dish.id === firstDishId),
    ...sortMostUsedFirst(dishes).filter(dish => dish.id !== firstDishId),
  ].slice(0, STRIP_LENGTH);

  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.strip}
      contentContainerStyle={styles.stripContent}
    >
      {visibleDishes.map(dish => (
        <DishTile
          key={dish.id}
          dish={dish}
          isSelected={dish.id === selectedDishId}
          isHorizontal
          style={isCompact ? styles.wideStripTile : styles.stripTile}
          onPress={() => onSelect(dish.id)}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  grid: {
    ...listContentStyle,
    paddingHorizontal: spacing.gutter - TILE_MARGIN,
  },
  heading: { margin: TILE_MARGIN },
  gridTile: { flexGrow: 1, margin: TILE_MARGIN },
  // The margins and padding leave room for the tiles' shadows.
  strip: {
    flexGrow: 0,
    marginHorizontal: -spacing.gutter,
    marginVertical: -spacing.xs,
  },
  stripContent: {
    gap: 10,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.xs,
  },
  stripTile: { maxWidth: 210 },
  wideStripTile: { maxWidth: 240 },
});
