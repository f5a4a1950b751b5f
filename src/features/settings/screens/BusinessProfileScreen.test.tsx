import { screen, waitFor } from '@testing-library/react-native';
import { View } from 'react-native';
import { createPendingChange, createVendor } from '@testing/factories';
import { fakeApi } from '@testing/fakeApi';
import { createFakeServices } from '@testing/fakeServices';
import { renderWithProviders } from '@testing/renderWithProviders';
import { pressButton } from '@testing/userActions';
import { BusinessProfileScreen } from './BusinessProfileScreen';

it('shows the address when the build has no map', async () => {
  await renderWithProviders(BusinessProfileScreen);

  expect(screen.getByText('Leeds, LS1 6DE')).toBeOnTheScreen();
});

it('shows no map before the reviewer has set the coordinates', async () => {
  await renderWithProviders(BusinessProfileScreen, {
    services: createFakeServices({ MapView: () => <View testID="map" /> }),
    vendor: createVendor({
      verificationStatus: 'pending',
      lat: null,
      lng: null,
    }),
  });

  expect(screen.queryByTestId('map')).toBeNull();
});

it('withdraws a pending change', async () => {
  fakeApi.respond('delete', '/me/pending-change', createVendor());
  await renderWithProviders(BusinessProfileScreen, {
    vendor: createVendor({ pendingChange: createPendingChange() }),
  });
  await pressButton('Withdraw change');

  await pressButton('Yes, withdraw it');

  await waitFor(() =>
    expect(
      screen.queryByText("We're reviewing your change"),
    ).not.toBeOnTheScreen(),
  );
});
