import { act, screen } from '@testing-library/react-native';
import { createVendor } from '@testing/factories';
import { fakeSocket } from '@testing/fakeSocket';
import { renderWithProviders } from '@testing/renderWithProviders';
import { pressButton } from '@testing/userActions';
import { VerificationStatusScreen } from './VerificationStatusScreen';

const vendor = createVendor({
  verificationStatus: 'pending',
  payoutStatus: 'none',
});

it.each([
  [/^Add your dishes/, 'Dishes'],
  [/^Set up payouts/, 'PayoutSetup'],
])('offers %s during the wait', async (label, routeName) => {
  const { onNavigate } = await renderWithProviders(VerificationStatusScreen, {
    vendor,
  });

  await pressButton(label);

  expect(onNavigate).toHaveBeenCalledWith(routeName, undefined);
});

it('shows a rejection and its reason on vendor:update', async () => {
  await renderWithProviders(VerificationStatusScreen, { vendor });

  act(() =>
    fakeSocket.emitFromServer('vendor:update', {
      ...vendor,
      verificationStatus: 'rejected',
      rejectionReason: 'Too dark.',
    }),
  );

  expect(await screen.findByText('Too dark.')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Resubmit' })).toBeOnTheScreen();
});
