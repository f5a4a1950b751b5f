import type { Clock } from '@api/endpoints/clock';
import type { Vendor } from '@api/endpoints/vendor';

export function createVendor(overrides: Partial<Vendor> = {}): Vendor {
  return {
    id: 'vendor-1',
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
