import { screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { queryClient } from '@api/queryClient';
import { fakeApi } from '@testing/fakeApi';
import { createFakeServices } from '@testing/fakeServices';
import { renderWithProviders } from '@testing/renderWithProviders';
import { pressButton } from '@testing/userActions';
import { UpdateBanner } from './UpdateBanner';

async function renderBanner(platform, appVersion) {
  fakeApi.respond('get', '/version', {
    ios: { latestVersion: '1.1.0', storeUrl: 'https://store.test/ios' },
    android: { latestVersion: '1.2.0', storeUrl: 'https://store.test/android' },
  });
  const config = { apiUrl: 'http://api.test', platform, appVersion };
  await renderWithProviders(<UpdateBanner />, {
    services: createFakeServices({ config }),
  });
  await waitFor(() =>
    expect(queryClient.getQueryData(['releases'])).toBeDefined(),
  );
}

it.each(['ios', 'android'])('opens the %s store page', async platform => {
  const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
  await renderBanner(platform, '1.0.0');

  await pressButton('Update');

  expect(openUrl).toHaveBeenLastCalledWith(`https://store.test/${platform}`);
});

it("ignores the other platform's newer version", async () => {
  await renderBanner('ios', '1.1.0');

  expect(screen.queryByText('A new version is ready.')).toBeNull();
});

it('explains a store page that cannot be opened', async () => {
  jest.spyOn(Linking, 'openURL').mockRejectedValue(new Error('No handler'));
  await renderBanner('ios', '1.0.0');

  await pressButton('Update');

  expect(
    await screen.findByText("We couldn't open the store"),
  ).toBeOnTheScreen();
});
