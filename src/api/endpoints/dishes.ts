import { callApi } from '../client';
import { MAX_PAGE_SIZE } from '../pagination';
import type { RequestBody, Schemas } from '../types';

export type Dish = Schemas['Dish'];
export type Category = Dish['category'];
export type Allergen = Dish['allergens'][number];
export type DietaryTag = Dish['dietaryTags'][number];
export type DishRequest = RequestBody<'post', '/dishes'>;
type DishChanges = RequestBody<'patch', '/dishes/{dish_id}'>;

export function fetchDishes(cursor?: string): Promise<Schemas['DishPage']> {
  return callApi('get', '/dishes', {
    query: { cursor, limit: MAX_PAGE_SIZE },
    isConditional: true,
  });
}

export function createDish(
  body: DishRequest,
  idempotencyKey: string,
): Promise<Dish> {
  return callApi('post', '/dishes', { body, idempotencyKey });
}

export function updateDish(id: string, body: DishChanges): Promise<Dish> {
  return callApi('patch', '/dishes/{dish_id}', { path: { dish_id: id }, body });
}

export function deleteDish(id: string): Promise<void> {
  return callApi('delete', '/dishes/{dish_id}', { path: { dish_id: id } });
}

export function uploadDishPhoto(id: string, body: FormData): Promise<Dish> {
  return callApi('put', '/dishes/{dish_id}/photo', {
    path: { dish_id: id },
    body,
  });
}

export function deleteDishPhoto(id: string): Promise<Dish> {
  return callApi('delete', '/dishes/{dish_id}/photo', {
    path: { dish_id: id },
  });
}
