import type { Locator, Page } from '@playwright/test';

import type { components } from '@api/schema';

import type { DevApi, TestVendor } from './api';
import { getButton, openSettings, openTab } from './controls';
import { createDish, createListing } from './factories';
import { START_TIME } from './fixtures';

type Schemas = components['schemas'];

export function getListingCard(page: Page, dishName: string): Locator {
  return page.getByRole('group', { name: dishName, exact: true });
}

export async function openListings(page: Page): Promise<void> {
  await openTab(page, 'Listings');
}

export async function openDishes(page: Page): Promise<void> {
  await openSettings(page, 'Dishes');
}

export async function startListing(
  page: Page,
  dishName: string,
): Promise<void> {
  await getButton(page, 'New listing').click();
  await page.getByRole('button', { name: `${dishName}, £` }).click();
}

/** Returns a function that gives the number of taps on `page` from now on. */
export async function startCountingTaps(
  page: Page,
): Promise<() => Promise<number>> {
  const counter = await page.evaluateHandle(() => {
    const state = { tapCount: 0 };
    document.addEventListener('pointerdown', () => state.tapCount++, true);
    return state;
  });
  return () => counter.evaluate(state => state.tapCount);
}

export async function fetchListings(
  vendor: TestVendor,
): Promise<Schemas['Listing'][]> {
  return (await vendor.api.get('/listings')).items;
}

/** Lists 4 leek soups from 19:00 to 20:00 and 3 deli boxes from 21:00 to 21:45. */
export async function createYesterdayListings(
  vendor: TestVendor,
  devApi: DevApi,
): Promise<void> {
  await devApi.setClock('2027-06-08T19:00:00+01:00');
  const soup = await createDish(vendor, {
    name: 'Leek soup',
    category: 'soup',
    dietaryTags: ['vegetarian'],
    allergens: ['celery', 'milk'],
    menuPricePence: 550,
  });
  const deliBox = await createDish(vendor, {
    name: 'Deli box',
    category: 'deli',
    allergens: [],
    menuPricePence: 1000,
  });
  await createListing(vendor, { dishId: soup.id, quantity: 4 });
  await createListing(vendor, {
    dishId: deliBox.id,
    quantity: 3,
    pricePence: 400,
    fulfilment: 'collect',
    windowStart: '2027-06-08T21:00:00+01:00',
    windowEnd: '2027-06-08T21:45:00+01:00',
  });
  await devApi.setClock(START_TIME);
}
