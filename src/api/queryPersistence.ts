import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { dehydrate } from '@tanstack/react-query';
import type { Query } from '@tanstack/react-query';
import { persistQueryClient } from '@tanstack/react-query-persist-client';
import type {
  PersistedClient,
  Persister,
} from '@tanstack/react-query-persist-client';
import { getServices } from '@services/registry';
import { DAY_MS } from '@utils/time';
import { queryClient } from './queryClient';

export const QUERY_CACHE_KEY = 'query-cache';

/** Increment when a query's data changes shape without an API schema changing. */
const QUERY_CACHE_VERSION = 1;
const MAX_INACTIVE_AGE_MS = 7 * DAY_MS;

let persistence:
  | { persister: Persister; buster: string; unsubscribe(): void }
  | undefined;

// The default drops a query whose last refetch failed, which would empty the
// stored cache as soon as the device goes offline.
function shouldDehydrateQuery(query: Query): boolean {
  const { data, dataUpdatedAt } = query.state;
  return (
    data !== undefined &&
    (query.isActive() || Date.now() - dataUpdatedAt < MAX_INACTIVE_AGE_MS)
  );
}

/** Stores each query's data without its error, which JSON cannot restore. */
function serializeClient(client: PersistedClient): string {
  const queries = client.clientState.queries.map(query => ({
    ...query,
    state: {
      ...query.state,
      status: 'success',
      error: null,
      fetchFailureReason: null,
    },
  }));
  return JSON.stringify({ ...client, clientState: { mutations: [], queries } });
}

/**
 * Restores the cache stored for `vendorId` and persists later changes. A cache
 * that is corrupt, or from another vendor or API schema, is discarded.
 */
export async function openQueryCache(vendorId: string): Promise<void> {
  const { storage, config } = getServices();
  const buster = `${QUERY_CACHE_VERSION}:${config.apiSchemaHash}:${vendorId}`;
  const persister = createAsyncStoragePersister({
    storage,
    key: QUERY_CACHE_KEY,
    serialize: serializeClient,
  });

  closeQueryCache();
  const [unsubscribe, restoration] = persistQueryClient({
    queryClient,
    persister,
    buster,
    maxAge: Infinity,
    dehydrateOptions: { shouldDehydrateQuery },
  });
  persistence = { persister, buster, unsubscribe };
  await restoration.catch(() => queryClient.clear());
}

/** Stores the cache synchronously. The persister can be a second behind. */
export function flushQueryCache(): void {
  if (persistence) {
    getServices().storage.setItem(
      QUERY_CACHE_KEY,
      serializeClient({
        buster: persistence.buster,
        timestamp: Date.now(),
        clientState: dehydrate(queryClient, { shouldDehydrateQuery }),
      }),
    );
  }
}

/** Empties the cache in memory and leaves the stored copy. */
export function closeQueryCache(): void {
  persistence?.unsubscribe();
  persistence = undefined;
  queryClient.clear();
}

export function deleteQueryCache(): void {
  persistence?.persister.removeClient();
  closeQueryCache();
}
