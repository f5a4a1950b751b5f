import type { Clock } from '@api/endpoints/clock';
import type { Dish } from '@api/endpoints/dishes';
import type { Listing, ListingRequest } from '@api/endpoints/listings';
import {
  calculateDefaultPrice,
  calculatePriceBounds,
  calculateVendorNet,
  formatPence,
} from '@utils/money';
import { formatTime, MINUTE_MS } from '@utils/time';
import {
  calculateDuration,
  convertTimeOfDay,
  findWindowError,
  resolveWindow,
} from './collectionWindow';
import type { WindowChoice } from './collectionWindow';

export const MAX_QUANTITY = 50;
const DEFAULT_DURATION_MINUTES = 60;

export const FULFILMENT_LABELS: Record<Listing['fulfilment'], string> = {
  collect: 'Collect',
  delivery: 'Delivery',
  both: 'Both',
};

/** The values that override a dish's defaults. */
export type DraftEdits = Partial<Omit<ListingDraft, 'dish'>>;

export interface ListingDraft extends WindowChoice {
  dish: Dish;
  quantity: number;
  pricePence: number;
  fulfilment: Listing['fulfilment'];
  description: string;
}

export function createDraft(dish: Dish, edits: DraftEdits = {}): ListingDraft {
  return {
    dish,
    quantity: dish.lastQuantity ?? 1,
    pricePence: calculateDefaultPrice(dish.menuPricePence),
    startMs: null,
    endMs: null,
    durationMs:
      (dish.lastDurationMinutes ?? DEFAULT_DURATION_MINUTES) * MINUTE_MS,
    fulfilment: dish.lastFulfilment ?? 'both',
    description: dish.defaultDescription,
    ...edits,
  };
}

/** "£1.80 to £6.30" */
export function formatPriceRange(menuPricePence: number): string {
  const { minimumPence, maximumPence } = calculatePriceBounds(menuPricePence);
  return `${formatPence(minimumPence)} to ${formatPence(maximumPence)}`;
}

export function findPriceError(
  pricePence: number,
  menuPricePence: number,
): string | undefined {
  const { minimumPence, maximumPence } = calculatePriceBounds(menuPricePence);
  return pricePence < minimumPence || pricePence > maximumPence
    ? `Choose a price from ${formatPriceRange(menuPricePence)}.`
    : undefined;
}

export function findDraftError(
  draft: ListingDraft,
  now: Date,
  clock: Clock,
): string | undefined {
  return (
    findPriceError(draft.pricePence, draft.dish.menuPricePence) ??
    findWindowError(resolveWindow(draft, now, clock), clock)
  );
}

/** Repeats `listing` from now. A price that is now out of range becomes the default. */
export function copyListing(listing: Listing, dish: Dish): DraftEdits {
  const { quantity, pricePence, fulfilment, description } = listing;
  return {
    quantity,
    fulfilment,
    description,
    durationMs: calculateDuration(listing.windowStart, listing.windowEnd),
    ...(!findPriceError(pricePence, dish.menuPricePence) && { pricePence }),
  };
}

/**
 * Yesterday's listings at the same times today, earliest first. It omits
 * dishes that are off the menu or have already been listed today.
 */
export function createYesterdayDrafts(
  yesterdayListings: Listing[],
  todayListings: Listing[],
  dishes: Dish[],
  clock: Clock,
): ListingDraft[] {
  const listedDishIds = new Set(todayListings.map(listing => listing.dishId));
  return [...yesterdayListings]
    .sort(
      (first, second) =>
        Date.parse(first.windowStart) - Date.parse(second.windowStart),
    )
    .flatMap(listing => {
      const dish = dishes.find(({ id }) => id === listing.dishId);
      if (!dish || listedDishIds.has(dish.id)) {
        return [];
      }
      const startMs = convertTimeOfDay(formatTime(listing.windowStart), clock);
      return [createDraft(dish, { ...copyListing(listing, dish), startMs })];
    });
}

export function createListingRequest(
  draft: ListingDraft,
  now: Date,
  clock: Clock,
): ListingRequest {
  const { start, end, startsNow } = resolveWindow(draft, now, clock);
  return {
    dishId: draft.dish.id,
    quantity: draft.quantity,
    pricePence: draft.pricePence,
    windowStart: startsNow ? undefined : start.toISOString(),
    windowEnd: end.toISOString(),
    fulfilment: draft.fulfilment,
    description: draft.description,
  };
}

/** The fee is rounded per order, so either one order or single orders can earn more. */
export function calculateMaxEarnings({
  pricePence,
  quantity,
}: ListingDraft): number {
  return Math.max(
    calculateVendorNet(pricePence) * quantity,
    calculateVendorNet(pricePence * quantity),
  );
}
