import { act, screen } from '@testing-library/react-native';
import { createVendor } from '@testing/factories';
import { fakeSocket } from '@testing/fakeSocket';
import { renderWithProviders } from '@testing/renderWithProviders';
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
