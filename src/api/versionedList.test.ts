import { QueryClient } from '@tanstack/react-query';
import { createVersionedListOptions, upsertByVersion } from './versionedList';

const createItem = (id, version) => ({ id, version });

describe('upsertByVersion', () => {
  it.each([
    [
      'appends a new item',
      createItem('b', 1),
      [createItem('a', 2), createItem('b', 1)],
    ],
    ['replaces an older version', createItem('a', 3), [createItem('a', 3)]],
    ['ignores a stale version', createItem('a', 1), [createItem('a', 2)]],
  ])('%s', (_, received, expected) => {
    expect(upsertByVersion([createItem('a', 2)], received)).toEqual(expected);
  });

  it('leaves a list that has not loaded undefined', () => {
    expect(upsertByVersion(undefined, createItem('a', 1))).toBeUndefined();
  });
});

describe('createVersionedListOptions', () => {
  function refetchList({ cached, fetched, eventsDuringFetch = [] }) {
    const client = new QueryClient({
      defaultOptions: { queries: { gcTime: Infinity } },
    });
    client.setQueryData(['items'], cached);
    return client.query(
      createVersionedListOptions(['items'], async () => {
        eventsDuringFetch.forEach(item =>
          client.setQueryData(['items'], items => upsertByVersion(items, item)),
        );
        return fetched;
      }),
    );
  }

  it('keeps events that arrived during the request', async () => {
    const eventsDuringFetch = [createItem('a', 2), createItem('b', 1)];

    const items = await refetchList({
      cached: [createItem('a', 1)],
      fetched: [createItem('a', 1)],
      eventsDuringFetch,
    });

    expect(items).toEqual(eventsDuringFetch);
  });

  it('drops an item that the server no longer lists', async () => {
    expect(
      await refetchList({ cached: [createItem('a', 1)], fetched: [] }),
    ).toEqual([]);
  });

  it('keeps the reference of an unchanged item whose index changed', async () => {
    const cached = [createItem('a', 1)];

    const items = await refetchList({
      cached,
      fetched: [createItem('b', 1), createItem('a', 1)],
    });

    expect(items[1]).toBe(cached[0]);
  });
});
