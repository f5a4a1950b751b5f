import type { components } from '@api/schema';

import type { ApiClient, TestVendor } from './api';

type Schemas = components['schemas'];

const HOUR_MS = 3_600_000;

/** Adds a £9.00 katsu curry, unless overridden. */
export function createDish(
  vendor: TestVendor,
  overrides: Partial<Schemas['DishRequest']> = {},
): Promise<Schemas['Dish']> {
  return vendor.api.post('/dishes', {
    name: 'Katsu curry',
    category: 'main',
    allergens: ['gluten', 'eggs', 'soya'],
    menuPricePence: 900,
    ...overrides,
  });
}

/** Posts 5 portions for an hour from now, of a new dish unless given `dishId`. */
export async function createListing(
  vendor: TestVendor,
  overrides: Partial<Schemas['ListingDraft']> = {},
): Promise<Schemas['Listing']> {
  const { now } = await vendor.api.get('/clock');
  return vendor.api.post('/listings', {
    dishId: overrides.dishId ?? (await createDish(vendor)).id,
    quantity: 5,
    windowEnd: new Date(Date.parse(now) + HOUR_MS).toISOString(),
    fulfilment: 'both',
    ...overrides,
  });
}

/** Orders one portion for collection, unless overridden. */
export function placeOrder(
  platformApi: ApiClient,
  listing: Schemas['Listing'],
  overrides: Partial<Schemas['PlaceOrderRequest']> = {},
): Promise<Schemas['PlatformOrder']> {
  return platformApi.post('/platform/orders', {
    listingId: listing.id,
    quantity: 1,
    fulfilment: 'collect',
    customerInitial: 'S',
    ...overrides,
  });
}
