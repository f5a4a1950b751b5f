import { useMemo } from 'react';
import { useClock } from '@api/serverClock';
import { useDishes } from '@features/dishes/hooks/useDishes';
import { createYesterdayDrafts } from '../listingDraft';
import type { ListingDraft } from '../listingDraft';
import { useTodayListings, useYesterdayListings } from './useListings';

/** Empty until the menu and both days' listings have loaded. */
export function useYesterdayDrafts(): ListingDraft[] {
  const clock = useClock();
  const { data: dishes } = useDishes();
  const { data: todayListings } = useTodayListings();
  const { data: yesterdayListings } = useYesterdayListings();

  return useMemo(
    () =>
      dishes && todayListings && yesterdayListings
        ? createYesterdayDrafts(yesterdayListings, todayListings, dishes, clock)
        : [],
    [clock, dishes, todayListings, yesterdayListings],
  );
}
