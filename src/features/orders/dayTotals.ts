import type { Order } from '@api/endpoints/orders';

interface DayTotals {
  netPence: number;
  mealCount: number;
}

/**
 * Totals the orders that became payable since `dayStart`, as Sales does. Using
 * the orders on the phone makes a tap count at once, offline too.
 */
export function calculateDayTotals(
  orders: Order[],
  dayStart: string,
): DayTotals {
  const totals = { netPence: 0, mealCount: 0 };
  for (const { payableAt, vendorNetPence, status, quantity } of orders) {
    if (payableAt !== null && Date.parse(payableAt) >= Date.parse(dayStart)) {
      totals.netPence += vendorNetPence;
      totals.mealCount += status === 'collected' ? quantity : 0;
    }
  }
  return totals;
}
