import { screen } from '@testing-library/react-native';
import { getSession } from '@api/session';
import { setDraft } from '@features/chat/draftStore';
import { fakeApi } from '@testing/fakeApi';
import { renderWithProviders } from '@testing/renderWithProviders';
import { fillInput, pressButton } from '@testing/userActions';
import { DeleteAccountScreen } from './DeleteAccountScreen';

async function openConfirmation() {
  fakeApi.respond('get', '/me/deletion', { blockers: [] });
  const result = await renderWithProviders(DeleteAccountScreen);
  await pressButton('Delete my account');
  await fillInput('Current password', 'secret');
  return result;
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it("signs out and erases the vendor's stored data", async () => {
  fakeApi.respond('delete', '/me');
  const { services } = await openConfirmation();
  setDraft('order-1', 'private');

  await pressButton('Delete for good');

  await screen.findByText('Your account is deleted');
  expect(getSession()).toBeNull();
  expect(services.storage.getItem('chat-drafts:vendor-1')).toBeNull();
});

it('shows a blocker that appeared after the check', async () => {
  const blocker = { code: 'open_orders', message: 'You have 1 open order.' };
  await openConfirmation();
  fakeApi.reject('delete', '/me', 409, blocker);
  fakeApi.respond('get', '/me/deletion', { blockers: [blocker] });

  await pressButton('Delete for good');

  expect(await screen.findByText('Not just yet')).toBeOnTheScreen();
  expect(getSession()).not.toBeNull();
});
