import { startTestApi, stopTestApi } from '@testing/testApi';
import { expireSession, startSession } from './session';
import { createVendorStore, eraseVendorStores } from './vendorStore';

const useNoteStore = createVendorStore({
  name: 'notes',
  version: 1,
  initialState: { notes: [] },
});

let services;

beforeEach(async () => {
  services = await startTestApi();
  useNoteStore.setState({ notes: ['Order rice'] });
});

it('restores state after a restart', async () => {
  stopTestApi();

  await startTestApi({ services, vendor: null });

  expect(useNoteStore.getState()).toEqual({ notes: ['Order rice'] });
});

it('restores state when the same vendor signs in after a 401', async () => {
  expireSession('test-token');

  await startSession('new-token', 'vendor-1');

  expect(useNoteStore.getState()).toEqual({ notes: ['Order rice'] });
});

it.each([
  ['missing', null],
  ['corrupt', '{"state'],
])(
  'gives another vendor the initial state when theirs is %s',
  async (_, storedValue) => {
    services.storage.setItem('notes:vendor-2', storedValue);
    expireSession('test-token');

    await startSession('other-token', 'vendor-2');

    expect(useNoteStore.getState()).toEqual({ notes: [] });
  },
);

it('migrates state from an earlier version', () => {
  services.storage.setItem(
    'drafts:vendor-1',
    JSON.stringify({ version: 1, state: { draft: 'Soup' } }),
  );

  const useDraftStore = createVendorStore({
    name: 'drafts',
    version: 2,
    initialState: { drafts: [] },
    migrate: ({ draft }) => ({ drafts: [draft] }),
  });

  expect(useDraftStore.getState()).toEqual({ drafts: ['Soup'] });
});

it('erases the state of a store that this process has not created', () => {
  services.storage.setItem('onboarding-draft:vendor-2', '{}');

  eraseVendorStores('vendor-2');

  expect(services.storage.getItem('onboarding-draft:vendor-2')).toBeNull();
});
