import { act, fireEventAsync, screen } from '@testing-library/react-native';
import { cacheOrder } from '@features/orders/orderCache';
import { fakeApi } from '@testing/fakeApi';
import { createSales } from '@testing/moneyFactories';
import { createEndedOrder, createReadyOrder } from '@testing/orderFactories';
import { renderWithProviders } from '@testing/renderWithProviders';
import { useSalesSync } from '../hooks/useSalesSync';
import { SalesScreen } from './SalesScreen';

function SyncedSalesScreen() {
  useSalesSync();
  return <SalesScreen />;
}

async function renderSales() {
  fakeApi.respond('get', '/sales', createSales());
  fakeApi.respond('get', '/sales/dishes', { items: [], nextCursor: null });
  fakeApi.respond('get', '/orders', {
    items: [createReadyOrder()],
    nextCursor: null,
  });
  await renderWithProviders(SyncedSalesScreen);
  await screen.findByText(/Nothing sold/);
}

async function selectPeriod(name) {
  await fireEventAsync.press(screen.getByRole('radio', { name }));
  await screen.findByText(/Nothing sold/);
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it("opens on this week's totals", async () => {
  await renderSales();

  for (const text of ['You earned, 4–10 Jan', '£35.00', '−£3.50', '9.1 kg']) {
    expect(screen.getByText(text)).toBeOnTheScreen();
  }
});

it("shows today's totals for Today", async () => {
  await renderSales();

  await selectPeriod('Today');

  expect(screen.getByText('You earned today')).toBeOnTheScreen();
  expect(screen.getByText('£20.00')).toBeOnTheScreen();
});

it('shows the totals and dishes of the day whose bar is pressed', async () => {
  await renderSales();

  await selectPeriod('Tuesday 5 Jan, £9.00');

  expect(screen.getByText('£10.00')).toBeOnTheScreen();
  expect(fakeApi.getRequests('get', '/sales/dishes').at(-1).query).toEqual({
    startDate: '2027-01-05',
    endDate: '2027-01-05',
  });
});

it('returns to the week when the selected bar is pressed again', async () => {
  await renderSales();
  await selectPeriod(/Tuesday/);

  await selectPeriod(/Tuesday/);

  expect(screen.getByRole('radio', { name: 'This week' })).toBeChecked();
});

it('explains the carbon estimate in one press', async () => {
  await renderSales();

  await fireEventAsync.press(screen.getByText('CO₂e saved (est.)'));

  expect(screen.getByText('How we estimate CO₂e')).toBeOnTheScreen();
});

it('refetches when an order becomes payable', async () => {
  await renderSales();
  fakeApi.respond('get', '/sales', createSales([1, 2, 0, 0, 0, 0, 5]));

  act(() => cacheOrder(createEndedOrder({ version: 9 })));

  expect(await screen.findByText('£40.00')).toBeOnTheScreen();
});
