import type { Allergen, Category, DietaryTag } from '@api/endpoints/dishes';

export const CATEGORY_LABELS: Record<Category, string> = {
  main: 'Main',
  small_plate: 'Small plate',
  bakery: 'Bakery',
  pastry: 'Pastry',
  sushi: 'Sushi',
  salad: 'Salad',
  sandwich: 'Sandwich',
  deli: 'Deli',
  soup: 'Soup',
  catering: 'Catering',
};

export const DIETARY_TAG_LABELS: Record<DietaryTag, string> = {
  vegan: 'Vegan',
  vegetarian: 'Vegetarian',
  gluten_free: 'Gluten-free',
};

export const ALLERGEN_LABELS: Record<Allergen, string> = {
  gluten: 'Gluten',
  eggs: 'Eggs',
  soya: 'Soya',
  milk: 'Milk',
  celery: 'Celery',
  mustard: 'Mustard',
  sesame: 'Sesame',
  fish: 'Fish',
  peanuts: 'Peanuts',
  tree_nuts: 'Tree nuts',
  crustaceans: 'Crustaceans',
  molluscs: 'Molluscs',
  lupin: 'Lupin',
  sulphites: 'Sulphites',
};

/** "Contains gluten, tree nuts" or "None of the 14 allergens". */
export function formatAllergens(allergens: readonly Allergen[]): string {
  if (allergens.length === 0) {
    return 'None of the 14 allergens';
  }
  const names = allergens.map(allergen => ALLERGEN_LABELS[allergen]);
  return `Contains ${names.join(', ').toLowerCase()}`;
}
