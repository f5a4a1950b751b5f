import type { DailyTotals, Sales, SalesTotals } from '@api/endpoints/sales';
import type {
  Balance,
  StatementDetail,
  StatementLine,
} from '@api/endpoints/statements';

/** The totals of `itemsSold` portions at £5.00 and 1.3 kg each. */
function createTotals(
  startDate: string,
  endDate: string,
  itemsSold: number,
): SalesTotals {
  return {
    startDate,
    endDate,
    itemsSold,
    grossPence: itemsSold * 500,
    feePence: itemsSold * 50,
    netPence: itemsSold * 450,
    co2SavedKg: itemsSold * 1.3,
  };
}

/** The week of 4–10 January 2027, from the portions sold on each of its days. */
export function createSales(itemCounts = [1, 2, 0, 0, 0, 0, 4]): Sales {
  const dailyTotals = itemCounts.map((itemCount, index): DailyTotals => {
    const date = `2027-01-${String(index + 4).padStart(2, '0')}`;
    return { date, ...createTotals(date, date, itemCount) };
  });
  const weekItemCount = itemCounts.reduce((sum, count) => sum + count);
  return {
    today: dailyTotals[6],
    week: createTotals('2027-01-04', '2027-01-10', weekItemCount),
    dailyTotals,
  };
}

export function createBalance(overrides: Partial<Balance> = {}): Balance {
  return {
    nextStatementDate: '2027-01-11',
    upcomingPence: 3150,
    pendingPence: 0,
    failedPence: 0,
    ...overrides,
  };
}

export function createStatementLine(
  overrides: Partial<StatementLine> = {},
): StatementLine {
  return {
    orderId: 'order-1',
    payableAt: '2026-12-29T20:41:00Z',
    dishName: 'Deli box',
    dishCategory: 'deli',
    fulfilment: 'collect',
    quantity: 1,
    unitPricePence: 500,
    grossPence: 500,
    feePence: 50,
    netPence: 450,
    isNoShow: false,
    isLate: false,
    ...overrides,
  };
}

/** A paid statement with one £5.00 order. */
export function createStatement(
  overrides: Partial<StatementDetail> = {},
): StatementDetail {
  return {
    id: 'statement-1',
    vendorId: 'vendor-1',
    reference: 'NL-270103-A1B2C3',
    periodStart: '2026-12-28',
    periodEnd: '2027-01-03',
    orderCount: 1,
    grossPence: 500,
    feePence: 50,
    netPence: 450,
    status: 'paid',
    paidAt: '2027-01-04T09:00:00Z',
    failureReason: null,
    createdAt: '2027-01-04T00:05:00Z',
    lines: [createStatementLine()],
    ...overrides,
  };
}
