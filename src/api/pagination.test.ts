import { InfiniteQueryObserver, QueryClient } from '@tanstack/react-query';
import { createPagedListOptions, fetchAllPages } from './pagination';

const fetchPage = async cursor =>
  cursor === 'page-2'
    ? { items: ['c'], nextCursor: null }
    : { items: ['a', 'b'], nextCursor: 'page-2' };

it('fetches every page in order', async () => {
  expect(await fetchAllPages(fetchPage)).toEqual(['a', 'b', 'c']);
});

it('exposes the loaded pages as one list', async () => {
  const client = new QueryClient({
    defaultOptions: { queries: { gcTime: Infinity } },
  });
  const observer = new InfiniteQueryObserver(
    client,
    createPagedListOptions(['items'], fetchPage),
  );
  await observer.refetch();

  const result = await observer.fetchNextPage();

  expect(result).toMatchObject({ data: ['a', 'b', 'c'], hasNextPage: false });
});
