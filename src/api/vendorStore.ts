import { create } from 'zustand';
import type { StoreApi, UseBoundStore } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import { getServices } from '@services/registry';
import { getSession, subscribeToVendorId, useSessionStore } from './session';

// Declared here because Metro evaluates a module on first use, so a store can
// have persisted state without having been created in this process.
const STORE_NAMES = [
  'action-queue',
  'alert-history',
  'chat-drafts',
  'keep-open-reminder',
  'listing-draft',
  'onboarding-draft',
] as const;

type StoreName = (typeof STORE_NAMES)[number];

/** Erased when the vendor signs out, though not after a 401. */
const SESSION_STORE_NAMES: StoreName[] = ['listing-draft'];

interface VendorStoreOptions<State> {
  /** Prefix of the storage key. Changing it loses the stored data. */
  name: StoreName;
  /** Version of the stored format. Incrementing it requires `migrate`. */
  version: number;
  /** JSON-serialisable data. Actions are functions that call `setState`. */
  initialState: State;
  migrate?: (storedState: unknown, storedVersion: number) => State;
}

function getStorageKey(name: string, vendorId: string): string {
  return `${name}:${vendorId}`;
}

const nullStorage = {
  getItem: () => null,
  setItem: () => {},
  removeItem: () => {},
};

/**
 * Creates a store that holds the signed-in vendor's persisted state. The state
 * is loaded synchronously on sign-in, and stays in storage after sign-out
 * unless `name` is in `SESSION_STORE_NAMES`.
 */
export function createVendorStore<State extends object>({
  name,
  version,
  initialState,
  migrate,
}: VendorStoreOptions<State>): UseBoundStore<StoreApi<State>> {
  const detachedStorage = createJSONStorage<State>(() => nullStorage);
  const store = create<State>()(
    persist(() => initialState, {
      name,
      version,
      migrate,
      storage: detachedStorage,
    }),
  );

  function loadVendorState(vendorId: string | null): void {
    // Detach first, so that the reset does not overwrite the stored state.
    store.persist.setOptions({ storage: detachedStorage });
    store.setState(initialState, true);
    if (vendorId !== null) {
      store.persist.setOptions({
        name: getStorageKey(name, vendorId),
        storage: createJSONStorage<State>(() => getServices().storage),
      });
      store.persist.rehydrate();
    }
  }

  loadVendorState(getSession()?.vendorId ?? null);
  subscribeToVendorId(loadVendorState);
  return store;
}

/** Removes the persisted state of the named stores for a signed-out `vendorId`. */
export function eraseVendorStores(
  vendorId: string,
  names: readonly StoreName[] = STORE_NAMES,
): void {
  names.forEach(name =>
    getServices().storage.removeItem(getStorageKey(name, vendorId)),
  );
}

useSessionStore.subscribe(({ status }, { session }) => {
  if (status === 'signedOut' && session) {
    eraseVendorStores(session.vendorId, SESSION_STORE_NAMES);
  }
});
