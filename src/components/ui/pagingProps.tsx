import type { UseInfiniteQueryResult } from '@tanstack/react-query';

import { Button } from './Button';

/** The list props that load the next page of `query`, by scrolling or by a tap. */
export function createPagingProps(query: UseInfiniteQueryResult) {
  function loadNextPage(): void {
    if (query.hasNextPage && !query.isFetching) {
      query.fetchNextPage();
    }
  }

  return {
    onEndReached: loadNextPage,
    ListFooterComponent: query.hasNextPage ? (
      <Button
        label={
          query.isFetchNextPageError
            ? "Couldn't load more. Try again"
            : 'Show more'
        }
        variant="text"
        loading={query.isFetching}
        onPress={loadNextPage}
      />
    ) : null,
  };
}
