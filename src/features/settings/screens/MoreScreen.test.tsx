import { act, screen } from '@testing-library/react-native';
import { createVendor } from '@testing/factories';
import { fakeSocket } from '@testing/fakeSocket';
import { renderWithProviders } from '@testing/renderWithProviders';
import { stopTestApi } from '@testing/testApi';
import { pressButton, pressControl } from '@testing/userActions';
import { MoreScreen } from './MoreScreen';

it('updates the profile on vendor:update', async () => {
  await renderWithProviders(MoreScreen, {
    vendor: createVendor({ verificationStatus: 'pending' }),
  });

  act(() => fakeSocket.emitFromServer('vendor:update', createVendor()));

  expect(await screen.findByText('Verified')).toBeOnTheScreen();
});

it('shows the Offline bar without a network', async () => {
  const { services } = await renderWithProviders(MoreScreen);

  act(() => services.network.setOnline(false));

  expect(screen.getByText(/^Offline\.\s*$/)).toBeOnTheScreen();
});

it('keeps the chosen appearance after a restart', async () => {
  const { services } = await renderWithProviders(MoreScreen);
  await pressButton(/^Appearance/);
  await pressControl('radio', /^Dark/);
  stopTestApi();

  await renderWithProviders(MoreScreen, { services });

  expect(screen.getByText('Dark')).toBeOnTheScreen();
});

it('links to the verification status while listing is blocked', async () => {
  const { onNavigate } = await renderWithProviders(MoreScreen, {
    vendor: createVendor({
      verificationStatus: 'pending',
      listingBlocker: 'verification_required',
    }),
  });

  await pressButton(/^Your application/);

  expect(onNavigate).toHaveBeenCalledWith('VerificationStatus', undefined);
});
