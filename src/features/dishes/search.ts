import type { Dish } from '@api/endpoints/dishes';
import { CATEGORY_LABELS } from './labels';

/** A shorter menu fits on one screen, so it has no search field. */
export const MIN_SEARCHABLE_DISH_COUNT = 9;

/** Removes case, accents and apostrophes, which people omit when they search. */
function normalizeText(text: string): string {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f'‘’]/g, '')
    .toLowerCase();
}

/** The dishes whose name or category contains every word of `searchText`. */
export function filterDishes(dishes: Dish[], searchText: string): Dish[] {
  const words = normalizeText(searchText).split(/\s+/).filter(Boolean);
  if (words.length === 0) {
    return dishes;
  }
  return dishes.filter(({ name, category }) => {
    const text = normalizeText(`${name} ${CATEGORY_LABELS[category]}`);
    return words.every(word => text.includes(word));
  });
}
