import type { Clock } from '@api/endpoints/clock';
import type { Dish } from '@api/endpoints/dishes';
import type { Listing } from '@api/endpoints/listings';
import type { Vendor } from '@api/endpoints/vendor';

export function createVendor(overrides: Partial<Vendor> = {}): Vendor {
  return {
    id: 'vendor-1',
    authSubject: 'chef@example.com',
    email: 'chef@example.com',
    hasPassword: true,
    hasActivatedPayouts: true,
    pendingChange: null,
    businessName: 'Kirkgate Kitchen',
    phone: '+441134960000',
    address: '12 Kirkgate',
    postcode: 'LS1 6DE',
    city: 'Leeds',
    cuisine: 'Japanese',
    lat: 53.7967,
    lng: -1.5475,
    hygieneRating: 5,
    hygieneRegisterId: '1234567',
    verificationStatus: 'approved',
    rejectionReason: null,
    submittedAt: '2026-12-01T10:00:00Z',
    reviewedAt: '2026-12-02T10:00:00Z',
    payoutAccountId: 'account-1',
    payoutStatus: 'active',
    listingBlocker: null,
    notifyNewOrders: true,
    notifyArrivals: true,
    notifyMessages: true,
    notifySound: true,
    notifyUnseenByEmail: true,
    notifyStatementsByEmail: true,
    createdAt: '2026-12-01T09:00:00Z',
    ...overrides,
  };
}

const KATSU_CURRY: Listing['dish'] = {
  id: 'dish-1',
  name: 'Katsu curry',
  category: 'main',
  photoUrl: null,
  dietaryTags: [],
  allergens: ['gluten'],
};

export function createDish(overrides: Partial<Dish> = {}): Dish {
  return {
    ...KATSU_CURRY,
    vendorId: 'vendor-1',
    menuPricePence: 900,
    defaultDescription: '',
    co2PerPortionKg: 1.3,
    customCo2PerPortionKg: null,
    archived: false,
    listingCount: 0,
    lastQuantity: null,
    lastPricePence: null,
    lastFulfilment: null,
    lastDurationMinutes: null,
    version: 1,
    createdAt: '2026-12-03T10:00:00Z',
    ...overrides,
  };
}

export function createListing(overrides: Partial<Listing> = {}): Listing {
  return {
    id: 'listing-1',
    vendorId: 'vendor-1',
    dishId: KATSU_CURRY.id,
    dish: KATSU_CURRY,
    menuPricePence: 900,
    pricePence: 450,
    quantity: 5,
    soldCount: 0,
    availableCount: 5,
    windowStart: '2027-01-10T20:00:00Z',
    windowEnd: '2027-01-10T21:00:00Z',
    fulfilment: 'both',
    description: '',
    status: 'live',
    liveModeFeatured: false,
    version: 1,
    createdAt: '2027-01-10T20:00:00Z',
    ...overrides,
  };
}

type PendingChange = NonNullable<Vendor['pendingChange']>;

export function createPendingChange(
  overrides: Partial<PendingChange> = {},
): PendingChange {
  return {
    address: '3 Call Lane',
    postcode: 'LS1 7DH',
    city: 'Leeds',
    hygieneRating: 5,
    hygieneRegisterId: '1234567',
    status: 'pending',
    rejectionReason: null,
    ...overrides,
  };
}

/** Sunday 10 January 2027 at 20:00 in London. */
export function createClock(overrides: Partial<Clock> = {}): Clock {
  return {
    now: '2027-01-10T20:00:00Z',
    today: '2027-01-10',
    dayStart: '2027-01-10T00:00:00Z',
    dayEnd: '2027-01-11T00:00:00Z',
    latestWindowEnd: '2027-01-10T23:58:00Z',
    utcOffsetMinutes: 0,
    ...overrides,
  };
}
