import { endSession, expireSession, startSession } from '@api/session';
import { createClock, createDish } from '@testing/factories';
import { startTestApi } from '@testing/testApi';
import { loadDraft, saveDraft } from './draftStore';

const clock = createClock();
const dishes = [createDish()];

function createStoredDraft(overrides = {}) {
  return {
    dishId: 'dish-1',
    listingCount: 0,
    edits: { quantity: 4 },
    idempotencyKey: 'key-1',
    expiresAt: '2027-01-11T00:00:00Z',
    ...overrides,
  };
}

let services;

beforeEach(async () => {
  services = await startTestApi({ clock });
});

it('loads a draft that was stored in format version 1', async () => {
  services.storage.setItem(
    'listing-draft:vendor-2',
    JSON.stringify({ version: 1, state: { draft: createStoredDraft() } }),
  );

  await startSession('other-token', 'vendor-2');

  expect(loadDraft(dishes, clock).edits).toEqual({ quantity: 4 });
});

it('keeps times that can still be posted', () => {
  const edits = { endMs: Date.parse('2027-01-10T21:00:00Z') };
  saveDraft(createStoredDraft({ edits }));

  expect(loadDraft(dishes, clock).edits).toEqual(edits);
});

it('resets times that have passed', () => {
  const startMs = Date.parse('2027-01-10T18:00:00Z');
  const endMs = Date.parse('2027-01-10T19:00:00Z');
  saveDraft(createStoredDraft({ edits: { quantity: 4, startMs, endMs } }));

  expect(loadDraft(dishes, clock).edits).toEqual({
    quantity: 4,
    startMs: null,
    endMs: null,
  });
});

it('ignores a draft from an earlier day', () => {
  saveDraft(createStoredDraft({ expiresAt: '2027-01-10T00:00:00Z' }));

  expect(loadDraft(dishes, clock)).toBeUndefined();
});

it('ignores a draft whose dish has been listed since', () => {
  saveDraft(createStoredDraft());

  expect(loadDraft([createDish({ listingCount: 1 })], clock)).toBeUndefined();
});

it('ignores a draft whose dish is off the menu', () => {
  saveDraft(createStoredDraft());

  expect(loadDraft([], clock)).toBeUndefined();
});

it('erases the draft on sign-out', async () => {
  saveDraft(createStoredDraft());

  await endSession();
  await startSession('new-token', 'vendor-1');

  expect(loadDraft(dishes, clock)).toBeUndefined();
});

it('keeps the draft after a 401', async () => {
  saveDraft(createStoredDraft());

  expireSession('test-token');
  await startSession('new-token', 'vendor-1');

  expect(loadDraft(dishes, clock).edits).toEqual({ quantity: 4 });
});
