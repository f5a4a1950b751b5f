import { FlashList } from '@shopify/flash-list';
import type { FlashListProps } from '@shopify/flash-list';
import Plus from 'lucide-react-native/icons/plus';
import { useMemo, useState } from 'react';
import type { ReactNode } from 'react';
import type { Dish } from '@api/endpoints/dishes';
import {
  Button,
  listContentStyle,
  PullToRefresh,
  QueryBoundary,
  Screen,
  ScrollScreen,
} from '@components/ui';
import type { ButtonVariant } from '@components/ui';
import { useDishes } from '../hooks/useDishes';
import { filterDishes, MIN_SEARCHABLE_DISH_COUNT } from '../search';
import { EmptyMenu, NoMatchingDishes } from './DishEmptyStates';
import { DishSearchField } from './DishSearchField';

interface DishListProps
  extends Pick<
    FlashListProps<Dish>,
    | 'renderItem'
    | 'numColumns'
    | 'contentContainerStyle'
    | 'ItemSeparatorComponent'
    | 'ListHeaderComponent'
  > {
  header: ReactNode;
  addButtonVariant?: ButtonVariant;
  /** Reorders the alphabetical menu. It must be a stable function. */
  sortDishes?(dishes: Dish[]): Dish[];
  /** Receives the search text when no dish matches it, as the new dish's name. */
  onAdd(name?: string): void;
}

/** A whole screen: the searchable menu, its loading and empty states, and Add a dish. */
export function DishList({
  header,
  addButtonVariant,
  sortDishes,
  onAdd,
  ...listProps
}: DishListProps) {
  const query = useDishes();
  const [searchText, setSearchText] = useState('');
  const dishes = useMemo(() => {
    const matches = filterDishes(query.data ?? [], searchText);
    return sortDishes?.(matches) ?? matches;
  }, [query.data, searchText, sortDishes]);

  if (!query.data?.length) {
    return (
      <ScrollScreen header={header} onRefresh={query.refetch}>
        <QueryBoundary query={query} errorTitle="We couldn't load your dishes">
          {() => <EmptyMenu onAdd={() => onAdd()} />}
        </QueryBoundary>
      </ScrollScreen>
    );
  }

  function addDish(): void {
    onAdd(dishes.length === 0 ? searchText.trim() : undefined);
  }

  return (
    <Screen
      header={header}
      footer={
        <Button
          label="Add a dish"
          icon={Plus}
          variant={addButtonVariant}
          onPress={addDish}
        />
      }
    >
      {(query.data.length >= MIN_SEARCHABLE_DISH_COUNT ||
        searchText !== '') && (
        <DishSearchField value={searchText} onChangeText={setSearchText} />
      )}
      <FlashList
        // A new search starts at the top.
        key={searchText}
        contentContainerStyle={listContentStyle}
        {...listProps}
        data={dishes}
        keyExtractor={dish => dish.id}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        ListEmptyComponent={NoMatchingDishes}
        maintainVisibleContentPosition={{ disabled: true }}
        refreshControl={<PullToRefresh onRefresh={query.refetch} />}
      />
    </Screen>
  );
}
