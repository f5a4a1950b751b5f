import { queryOptions, replaceEqualDeep } from '@tanstack/react-query';
import type { QueryKey } from '@tanstack/react-query';

interface Versioned {
  id: string;
  version: number;
}

/** Returns the higher version. The `cached` reference is kept if it is equal. */
export function selectLatest<Item extends Versioned>(
  cached: Item | undefined,
  received: Item,
): Item {
  return cached && cached.version > received.version
    ? cached
    : replaceEqualDeep(cached, received);
}

/**
 * Adds or replaces `received`, unless it is stale. Undefined `items` stays
 * undefined, so that one event is not mistaken for the whole list.
 */
export function upsertByVersion<Item extends Versioned>(
  items: Item[] | undefined,
  received: Item,
): Item[] | undefined {
  if (!items) {
    return undefined;
  }
  return items.some(item => item.id === received.id)
    ? items.map(item =>
        item.id === received.id ? selectLatest(item, received) : item,
      )
    : [...items, received];
}

/**
 * Query options for a list that socket events also update. A response never
 * undoes an event that arrived during the request, and unchanged items keep
 * their references, so memoised rows do not render again.
 */
export function createVersionedListOptions<Item extends Versioned>(
  queryKey: QueryKey,
  fetchItems: () => Promise<Item[]>,
) {
  return queryOptions({
    queryKey,
    structuralSharing: false,
    queryFn: async ({ client }): Promise<Item[]> => {
      const itemsBeforeFetch = new Set(client.getQueryData<Item[]>(queryKey));
      const fetchedItems = await fetchItems();
      const cachedItems = client.getQueryData<Item[]>(queryKey);
      if (!cachedItems) {
        return fetchedItems;
      }

      const cachedById = new Map(cachedItems.map(item => [item.id, item]));
      const fetchedIds = new Set(fetchedItems.map(item => item.id));
      const mergedItems = [
        ...fetchedItems.map(item =>
          selectLatest(cachedById.get(item.id), item),
        ),
        ...cachedItems.filter(
          item => !fetchedIds.has(item.id) && !itemsBeforeFetch.has(item),
        ),
      ];
      const isUnchanged =
        mergedItems.length === cachedItems.length &&
        mergedItems.every((item, index) => item === cachedItems[index]);
      return isUnchanged ? cachedItems : mergedItems;
    },
  });
}
