import { createDish } from '@testing/factories';
import { createDishValues, dishSchema } from './dishForm';

function validateDish(overrides) {
  return dishSchema.validate({
    ...createDishValues(createDish()),
    ...overrides,
  });
}

it.each([
  ['name', '🥧'.repeat(60), '🥧'.repeat(60)],
  ['menuPricePence', '£9.50', 950],
  ['menuPricePence', '50p', 50],
  ['co2PerPortionKg', '1,25 kg', 1.25],
  ['co2PerPortionKg', ' ', null],
])('converts %s %j', (name, text, expected) => {
  const { value, error } = validateDish({ [name]: text });

  expect([value[name], error]).toEqual([expected, undefined]);
});

it.each([
  ['name', '   ', 'Give the dish a name.'],
  ['name', 'A'.repeat(61), 'Use 60 characters or fewer.'],
  ['menuPricePence', '0.49', 'Enter a price from £0.50 to £500.00.'],
  ['menuPricePence', '500.01', 'Enter a price from £0.50 to £500.00.'],
  [
    'allergens',
    null,
    'Choose the allergens it contains, or say that it has none.',
  ],
  ['co2PerPortionKg', '450 g', 'Enter a figure from 0.01 to 50 kg.'],
])('refuses %s %j', (name, value, expectedMessage) => {
  expect(validateDish({ [name]: value }).error.message).toBe(expectedMessage);
});
