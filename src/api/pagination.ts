import { infiniteQueryOptions } from '@tanstack/react-query';
import type { InfiniteData, QueryKey } from '@tanstack/react-query';

export const MAX_PAGE_SIZE = 100;

interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

type PageFetcher<Item> = (cursor: string | undefined) => Promise<Page<Item>>;

function flattenPages<Item>(data: InfiniteData<Page<Item>>): Item[] {
  return data.pages.flatMap(page => page.items);
}

/** Options for `useInfiniteQuery`, whose `data` is then the loaded items. */
export function createPagedListOptions<Item>(
  queryKey: QueryKey,
  fetchPage: PageFetcher<Item>,
) {
  return infiniteQueryOptions({
    queryKey,
    queryFn: ({ pageParam }) => fetchPage(pageParam ?? undefined),
    initialPageParam: null as string | null,
    getNextPageParam: page => page.nextCursor,
    select: flattenPages<Item>,
  });
}

/** Loads a list that the screen needs in full, such as the open orders. */
export async function fetchAllPages<Item>(
  fetchPage: PageFetcher<Item>,
): Promise<Item[]> {
  const items: Item[] = [];
  let cursor: string | undefined;
  do {
    const page = await fetchPage(cursor);
    items.push(...page.items);
    cursor = page.nextCursor ?? undefined;
  } while (cursor !== undefined);
  return items;
}
