import Joi from 'joi';
import type {
  Allergen,
  Category,
  DietaryTag,
  Dish,
  DishRequest,
} from '@api/endpoints/dishes';
import { priceSchema } from '@components/forms';
import type { LocalPhoto } from '@services/types';
import { formatPriceInput } from '@utils/money';

export const MAX_DESCRIPTION_LENGTH = 200;
const MIN_NAME_LENGTH = 2;
const MAX_NAME_LENGTH = 60;
const MIN_MENU_PRICE_PENCE = 50;
const MAX_MENU_PRICE_PENCE = 50_000;
const MIN_CO2_KG = 0.01;
const MAX_CO2_KG = 50;
const CO2_PATTERN = /^(\d*[.,]?\d+) ?(?:kg)?$/i;

/** A new photo, the URL of the saved one, or null for none. */
export type DishPhoto = LocalPhoto | string | null;

interface DishValues {
  photo: DishPhoto;
  name: string;
  menuPricePence: string;
  category: Category;
  dietaryTags: DietaryTag[];
  /** Null until the vendor chooses allergens or declares that there are none. */
  allergens: Allergen[] | null;
  defaultDescription: string;
  co2PerPortionKg: string;
}

export type DishSubmission = Required<DishRequest> & { photo: DishPhoto };

/** Counts code points, as the server does. `Joi.string().max` counts an emoji as two. */
function createTextSchema(maxLength: number): Joi.StringSchema {
  return Joi.string()
    .trim()
    .custom((text: string, helpers) =>
      Array.from(text).length > maxLength
        ? helpers.message({ custom: `Use ${maxLength} characters or fewer.` })
        : text,
    );
}

export const descriptionSchema = createTextSchema(MAX_DESCRIPTION_LENGTH).allow(
  '',
);

const co2Schema = Joi.any().custom((text: string, helpers) => {
  if (text.trim() === '') {
    return null;
  }
  const kilograms = Number(
    CO2_PATTERN.exec(text.trim())?.[1].replace(',', '.'),
  );
  return kilograms >= MIN_CO2_KG && kilograms <= MAX_CO2_KG
    ? kilograms
    : helpers.message({
        custom: `Enter a figure from ${MIN_CO2_KG} to ${MAX_CO2_KG} kg.`,
      });
});

export const dishSchema = Joi.object<DishSubmission>({
  photo: Joi.any(),
  name: createTextSchema(MAX_NAME_LENGTH)
    .min(MIN_NAME_LENGTH)
    .messages({
      'string.empty': 'Give the dish a name.',
      'string.min': `Use at least ${MIN_NAME_LENGTH} characters.`,
    }),
  menuPricePence: priceSchema.custom((pence: number, helpers) =>
    pence < MIN_MENU_PRICE_PENCE || pence > MAX_MENU_PRICE_PENCE
      ? helpers.message({ custom: 'Enter a price from £0.50 to £500.00.' })
      : pence,
  ),
  category: Joi.string(),
  dietaryTags: Joi.array(),
  allergens: Joi.array().messages({
    'array.base': 'Choose the allergens it contains, or say that it has none.',
  }),
  defaultDescription: descriptionSchema,
  co2PerPortionKg: co2Schema,
});

export function createDishValues(
  dish: Dish | undefined,
  initialName = '',
): DishValues {
  return {
    photo: dish?.photoUrl ?? null,
    name: dish?.name ?? initialName,
    menuPricePence: dish ? formatPriceInput(dish.menuPricePence) : '',
    category: dish?.category ?? 'main',
    dietaryTags: dish?.dietaryTags ?? [],
    allergens: dish?.allergens ?? null,
    defaultDescription: dish?.defaultDescription ?? '',
    co2PerPortionKg: String(dish?.customCo2PerPortionKg ?? ''),
  };
}

function serializeValue(value: unknown): string {
  return JSON.stringify(Array.isArray(value) ? [...value].sort() : value);
}

/** The names of the fields of `request` that differ from `dish`. */
export function findEditedFields(dish: Dish, request: DishRequest): string[] {
  const saved: Record<string, unknown> = {
    ...dish,
    co2PerPortionKg: dish.customCo2PerPortionKg,
  };
  return Object.entries(request)
    .filter(
      ([name, value]) => serializeValue(value) !== serializeValue(saved[name]),
    )
    .map(([name]) => name);
}
