import { act, fireEventAsync, screen } from '@testing-library/react-native';
import { fakeApi } from '@testing/fakeApi';
import { fakeSocket } from '@testing/fakeSocket';
import { createStatement, createStatementLine } from '@testing/moneyFactories';
import { renderWithProviders } from '@testing/renderWithProviders';
import { useStatementSync } from '../hooks/useStatements';
import { StatementScreen } from './StatementScreen';

function SyncedStatementScreen(props) {
  useStatementSync();
  return <StatementScreen {...props} />;
}

async function renderStatement(overrides = {}) {
  const statement = createStatement(overrides);
  fakeApi.respond('get', '/statements/{statement_id}', statement);
  const result = await renderWithProviders(SyncedStatementScreen, {
    params: statement,
  });
  await screen.findByText('Net for the week');
  return result;
}

function pressButton(name) {
  return fireEventAsync.press(screen.getByRole('button', { name }));
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it.each([
  [{ status: 'paid' }, 'Paid 4 Jan'],
  [{ status: 'pending', paidAt: null }, 'On its way'],
  [{ status: 'failed', paidAt: null }, 'Payout failed'],
  [{ netPence: 0, paidAt: null, lines: [] }, 'Nothing to pay'],
])('shows %j as "%s"', async (overrides, expectedLabel) => {
  await renderStatement(overrides);

  expect(screen.getByText(expectedLabel)).toBeOnTheScreen();
});

it('labels a late no-show', async () => {
  await renderStatement({
    lines: [createStatementLine({ isNoShow: true, isLate: true })],
  });

  expect(screen.getByText('No-show')).toBeOnTheScreen();
  expect(screen.getByText('Earlier week')).toBeOnTheScreen();
});

it('opens payout setup from a failed payout', async () => {
  const { onNavigate } = await renderStatement({ status: 'failed' });

  await pressButton('Check bank details');

  expect(onNavigate).toHaveBeenCalledWith('PayoutSetup', undefined);
});

it('refetches on statement:update', async () => {
  await renderStatement({ status: 'pending' });
  fakeApi.respond('get', '/statements/{statement_id}', createStatement());

  act(() => fakeSocket.emitFromServer('statement:update', createStatement()));

  expect(await screen.findByText('Paid 4 Jan')).toBeOnTheScreen();
});

it('shares a CSV named after the period', async () => {
  const { services } = await renderStatement();

  await pressButton('Share as CSV');

  expect(services.sharing.shareCsv).toHaveBeenCalledWith({
    fileName: 'Nowtleft statement 2026-12-28 to 2027-01-03',
    content: expect.stringContaining('"Deli box"'),
  });
});

it('reports a share that fails', async () => {
  const { services } = await renderStatement();
  services.sharing.sharePdf.mockRejectedValue(new Error('disk is full'));

  await pressButton('Share as PDF');

  expect(
    await screen.findByText("We couldn't share that statement"),
  ).toBeOnTheScreen();
});
