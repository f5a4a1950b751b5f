import { act, fireEventAsync, screen } from '@testing-library/react-native';
import { StatusBanners } from '@app/StatusBanners';
import { SignOutSheet } from '@features/auth/components/SignOutSheet';
import { renderWithProviders } from '@testing/renderWithProviders';
import { enqueueAction, settleAction, useQueueStore } from './queueStore';

const TARGET = { orderId: 'order-1', orderLabel: '1 × Pie for Customer S' };

function refuseAction(type, reason) {
  act(() => {
    enqueueAction({ type, ...TARGET });
    settleAction(useQueueStore.getState().pendingActions[0], reason);
  });
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it('counts pending taps and messages in the Offline bar', async () => {
  const { services } = await renderWithProviders(<StatusBanners />);

  act(() => {
    services.network.setOnline(false);
    enqueueAction({ type: 'ready', ...TARGET });
    enqueueAction({ type: 'collected', ...TARGET });
    enqueueAction({ type: 'chat', body: 'Thanks', ...TARGET });
  });

  expect(
    screen.getByText(
      "Offline. 2 taps and 1 message will send when you're back.",
    ),
  ).toBeOnTheScreen();
});

it('explains a refusal until it is dismissed', async () => {
  await renderWithProviders(<StatusBanners />);
  refuseAction('ready', 'This order was cancelled.');
  const banner = screen.getByText(
    "1 × Pie for Customer S wasn't marked ready. This order was cancelled.",
  );

  await fireEventAsync.press(screen.getByRole('button', { name: 'Dismiss' }));

  expect(banner).not.toBeOnTheScreen();
});

it('shows several refusals one after another', async () => {
  await renderWithProviders(<StatusBanners />);
  refuseAction('ready', 'This order was cancelled.');
  refuseAction('chat', 'This chat closed.');

  await fireEventAsync.press(screen.getByRole('button', { name: 'Next' }));

  expect(screen.getByText(/wasn't sent. This chat closed.$/)).toBeOnTheScreen();
});

it('warns about pending actions before signing out', async () => {
  await renderWithProviders(<SignOutSheet isVisible onClose={jest.fn()} />);

  act(() => enqueueAction({ type: 'ready', ...TARGET }));

  expect(screen.getByText('1 tap still to send.')).toBeOnTheScreen();
  expect(
    screen.getByRole('button', { name: 'Sign out anyway' }),
  ).toBeOnTheScreen();
});
