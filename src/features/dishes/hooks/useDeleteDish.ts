import { useMutation } from '@tanstack/react-query';
import type { UseMutationResult } from '@tanstack/react-query';
import { deleteDish } from '@api/endpoints/dishes';
import type { Dish } from '@api/endpoints/dishes';
import { ApiError } from '@api/errors';
import { cacheDish } from './useDishes';

async function removeFromMenu(dish: Dish): Promise<void> {
  try {
    await deleteDish(dish.id);
  } catch (error) {
    // A 404 means that a previous attempt or another phone has deleted it.
    if (!(error instanceof ApiError && error.status === 404)) {
      throw error;
    }
  }
  // Deletion is final, so no event or response in flight may restore the dish.
  cacheDish({ ...dish, archived: true, version: Number.MAX_SAFE_INTEGER });
}

export function useDeleteDish(): UseMutationResult<void, Error, Dish> {
  return useMutation({ mutationFn: removeFromMenu });
}
