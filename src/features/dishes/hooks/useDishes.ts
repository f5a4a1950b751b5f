import { useQuery } from '@tanstack/react-query';
import type { UseQueryResult } from '@tanstack/react-query';
import { fetchDishes } from '@api/endpoints/dishes';
import type { Dish } from '@api/endpoints/dishes';
import { fetchAllPages } from '@api/pagination';
import { queryClient } from '@api/queryClient';
import { useSocketEvent } from '@api/socket';
import {
  createVersionedListOptions,
  upsertByVersion,
} from '@api/versionedList';

const dishesOptions = createVersionedListOptions(['dishes'], () =>
  fetchAllPages(fetchDishes),
);

function selectMenu(dishes: Dish[]): Dish[] {
  return dishes
    .filter(dish => !dish.archived)
    .sort((first, second) => first.name.localeCompare(second.name));
}

export function cacheDish(dish: Dish): void {
  queryClient.setQueryData(dishesOptions.queryKey, dishes =>
    upsertByVersion(dishes, dish),
  );
}

/** The whole menu, in alphabetical order. */
export function useDishes(): UseQueryResult<Dish[]> {
  return useQuery({ ...dishesOptions, select: selectMenu });
}

/** Undefined if the dish is off the menu. Unlike `useDishes`, it sorts nothing. */
export function useDish(dishId: string): Dish | undefined {
  return useQuery({
    ...dishesOptions,
    select: dishes =>
      dishes.find(({ id, archived }) => id === dishId && !archived),
  }).data;
}

/** Keeps the menu loaded and current, so that New listing opens at once. */
export function useDishSync(): void {
  useQuery(dishesOptions);
  useSocketEvent('dish:update', cacheDish);
}
