import { fireEventAsync, screen } from '@testing-library/react-native';
import { getConnectionStatus } from '@api/connectionStatus';
import { createVendor } from '@testing/factories';
import { fakeApi } from '@testing/fakeApi';
import { renderWithProviders } from '@testing/renderWithProviders';
import { fillInput, pressButton } from '@testing/userActions';
import { PayoutSetupScreen } from './PayoutSetupScreen';

const RETURN_URL = 'http://api.test/payouts/return';
const newVendor = createVendor({
  payoutStatus: 'none',
  hasActivatedPayouts: false,
});

async function startFirstSetup() {
  await renderWithProviders(PayoutSetupScreen, { vendor: newVendor });
  await pressButton('Add bank details');
}

async function confirmChange(password) {
  await renderWithProviders(PayoutSetupScreen);
  await pressButton('Change bank details');
  await fillInput('Current password', password);
  await pressButton('Continue');
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

beforeEach(() =>
  fakeApi.respond('post', '/payouts/onboarding-link', {
    url: 'https://provider.test/link',
    returnUrl: RETURN_URL,
  }),
);

it.each([
  ['completed', 'active', 'Payouts are set up'],
  ['completed', 'incomplete', 'Nearly there'],
  ['cancelled', 'incomplete', "Setup isn't finished"],
  ['cancelled', 'active', 'Payouts are set up'],
  ['expired', 'incomplete', 'That page timed out'],
])(
  'after result=%s with payoutStatus=%s shows "%s"',
  async (result, payoutStatus, title) => {
    await startFirstSetup();
    fakeApi.respond('get', '/me', { ...newVendor, payoutStatus });

    await fireEventAsync(
      await screen.findByTestId('web-view'),
      'return',
      `${RETURN_URL}?result=${result}`,
    );

    expect(await screen.findByText(title)).toBeOnTheScreen();
  },
);

it('offers a new link when the page fails to load', async () => {
  await startFirstSetup();

  await fireEventAsync(await screen.findByTestId('web-view'), 'error');

  expect(
    await screen.findByRole('button', { name: 'Open a new page' }),
  ).toBeEnabled();
});

it("does not report the provider's outage as being offline", async () => {
  fakeApi.reject('post', '/payouts/onboarding-link', 503, {
    code: 'payout_provider_unavailable',
  });

  await startFirstSetup();

  expect(
    await screen.findByText("Our payout partner isn't responding"),
  ).toBeOnTheScreen();
  expect(getConnectionStatus()).toBe('connected');
});

it('sends the password to change active bank details', async () => {
  await confirmChange('secret');

  expect(await screen.findByTestId('web-view')).toHaveProp(
    'url',
    'https://provider.test/link',
  );
  expect(
    fakeApi.getRequests('post', '/payouts/onboarding-link')[0].body,
  ).toEqual({ currentPassword: 'secret' });
});

it('opens the page only after the sheet has closed', async () => {
  await confirmChange('secret');

  await screen.findByTestId('web-view');

  expect(screen.queryByText("Confirm it's you")).toBeNull();
});

it('shows a wrong password in the sheet', async () => {
  fakeApi.reject('post', '/payouts/onboarding-link', 422, {
    fields: { currentPassword: ['Wrong password.'] },
  });

  await confirmChange('incorrect');

  expect(await screen.findByText('Wrong password.')).toBeOnTheScreen();
  expect(screen.queryByTestId('web-view')).toBeNull();
});
