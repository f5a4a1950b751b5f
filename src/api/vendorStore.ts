import { create } from 'zustand';
import type { StoreApi, UseBoundStore } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import { getServices } from '@services/registry';
import { getSession, subscribeToVendorId } from './session';

// Declared here because Metro evaluates a module on first use, so a store can
// have persisted state without having been created in this process.
const STORE_NAMES = [
  'action-queue',
  'alert-history',
  'chat-drafts',
  'keep-open-reminder',
  'onboarding-draft',
] as const;

interface VendorStoreOptions<State> {
  /** Prefix of the storage key. Changing it loses the stored data. */
  name: (typeof STORE_NAMES)[number];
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
 * is loaded synchronously on sign-in, and stays in storage after sign-out.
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

/** Removes the persisted state of every store for a signed-out `vendorId`. */
export function eraseVendorStores(vendorId: string): void {
  STORE_NAMES.forEach(name =>
    getServices().storage.removeItem(getStorageKey(name, vendorId)),
  );
}
