import { screen, waitFor } from '@testing-library/react-native';
import { createVendor } from '@testing/factories';
import { fakeApi } from '@testing/fakeApi';
import { renderWithProviders } from '@testing/renderWithProviders';
import { pressControl } from '@testing/userActions';
import { NotificationSettingsScreen } from './NotificationSettingsScreen';

const getSoundSwitch = () => screen.getByRole('switch', { name: /^Sound/ });

it('stores a switch on the vendor', async () => {
  fakeApi.respond('patch', '/me', createVendor({ notifySound: false }));
  await renderWithProviders(NotificationSettingsScreen);

  await pressControl('switch', /^Sound/);

  await waitFor(() => expect(getSoundSwitch()).not.toBeChecked());
  expect(fakeApi.getRequests('patch', '/me')[0].body).toEqual({
    notifySound: false,
  });
});

it('restores a switch that could not be stored', async () => {
  await renderWithProviders(NotificationSettingsScreen);
  fakeApi.setReachable(false);

  await pressControl('switch', /^Sound/);

  expect(await screen.findByText("That change wasn't saved")).toBeOnTheScreen();
  await waitFor(() => expect(getSoundSwitch()).toBeChecked());
});
