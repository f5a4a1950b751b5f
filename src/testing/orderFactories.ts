import type { Order } from '@api/endpoints/orders';

/** A collection that was placed at 19:50 and is due at 21:00. */
export function createOrder(overrides: Partial<Order> = {}): Order {
  return {
    id: 'order-1',
    listingId: 'listing-1',
    vendorId: 'vendor-1',
    dishId: 'dish-1',
    dishName: 'Katsu curry',
    dishCategory: 'main',
    dishPhotoUrl: null,
    allergens: ['gluten', 'soya'],
    co2PerPortionKg: 1.3,
    quantity: 2,
    unitPricePence: 450,
    itemTotalPence: 900,
    platformFeePence: 90,
    vendorNetPence: 810,
    fulfilment: 'collect',
    customerInitial: 'S',
    pickupCode: '4821',
    collectBy: '2027-01-10T21:00:00Z',
    noShowDeadline: '2027-01-10T21:30:00Z',
    status: 'placed',
    source: 'app',
    cancelReason: null,
    customerArrivedAt: null,
    arrivedAt: null,
    riderId: null,
    riderStatus: null,
    riderStatusAt: null,
    timeline: [{ type: 'placed', occurredAt: '2027-01-10T19:50:00Z' }],
    createdAt: '2027-01-10T19:50:00Z',
    readyAt: null,
    endedAt: null,
    payableAt: null,
    chatClosesAt: null,
    version: 1,
    allowedActions: ['ready', 'cancel'],
    isPlacementUnseen: false,
    isArrivalUnseen: false,
    unreadMessageCount: 0,
    lastIncomingMessage: null,
    ...overrides,
  };
}

export function createReadyOrder(overrides: Partial<Order> = {}): Order {
  return createOrder({
    status: 'ready',
    readyAt: '2027-01-10T19:55:00Z',
    allowedActions: ['collected'],
    version: 2,
    ...overrides,
  });
}

export function createEndedOrder(overrides: Partial<Order> = {}): Order {
  return createReadyOrder({
    status: 'collected',
    endedAt: '2027-01-10T19:58:00Z',
    payableAt: '2027-01-10T19:58:00Z',
    chatClosesAt: '2027-01-11T19:58:00Z',
    allowedActions: [],
    version: 3,
    ...overrides,
  });
}

export function createUnseenOrder(overrides: Partial<Order> = {}): Order {
  return createOrder({ isPlacementUnseen: true, ...overrides });
}

export function createArrivedOrder(overrides: Partial<Order> = {}): Order {
  return createOrder({
    arrivedAt: '2027-01-10T19:59:00Z',
    isArrivalUnseen: true,
    version: 2,
    ...overrides,
  });
}
