import { useNavigation } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { postListings } from '@api/endpoints/listings';
import type { Listing, ListingRequest } from '@api/endpoints/listings';
import { ApiError, getErrorMessage, isRefusal } from '@api/errors';
import { queryClient } from '@api/queryClient';
import { getServerNow, useClock } from '@api/serverClock';
import type { LeaveGuard } from '@components/forms/useLeaveGuard';
import { showErrorToast, showSuccessToast } from '@components/ui';
import { formatCount } from '@utils/text';
import { formatTime } from '@utils/time';
import { createListingRequest, findDraftError } from '../listingDraft';
import type { ListingDraft } from '../listingDraft';
import { cacheListing } from '../listingCache';

const ITEM_INDEX_PATTERN = /^items\.(\d+)\./;
const COMPARED_FIELDS = [
  'dishId',
  'quantity',
  'pricePence',
  'fulfilment',
] as const;

interface DraftPosting {
  isPosting: boolean;
  /** Resolves to true once the server has the listings. */
  post(drafts: ListingDraft[]): Promise<boolean>;
}

function matchesRequests(
  listings: Listing[],
  requests: ListingRequest[],
): boolean {
  return (
    listings.length === requests.length &&
    listings.every((listing, index) =>
      COMPARED_FIELDS.every(name => listing[name] === requests[index][name]),
    )
  );
}

function announceResult(listings: Listing[], requests: ListingRequest[]): void {
  const [{ dish, quantity, windowEnd }] = listings;
  if (!matchesRequests(listings, requests)) {
    showErrorToast(
      'Already posted',
      "Your first try went through, so your later changes weren't applied.",
    );
  } else if (listings.length === 1) {
    showSuccessToast(
      'Posted',
      `${dish.name} × ${quantity}, until ${formatTime(windowEnd)}`,
    );
  } else {
    showSuccessToast(
      `Posted ${formatCount(listings.length, 'listing')}`,
      'Nearby customers can see them now.',
    );
  }
}

function announceError(message: string, draft?: ListingDraft): void {
  showErrorToast(
    'Not posted',
    draft ? `${draft.dish.name}: ${message}` : message,
  );
}

function handleFailure(error: unknown, drafts: ListingDraft[]): void {
  if (error instanceof ApiError && error.status === null) {
    showErrorToast(
      'Posting needs a connection',
      "Your draft is still here. Try again when you're back online.",
    );
    return;
  }
  const [fieldName] =
    error instanceof ApiError ? Object.keys(error.fields) : [];
  const index = ITEM_INDEX_PATTERN.exec(fieldName ?? '')?.[1];
  announceError(getErrorMessage(error), drafts[Number(index)]);
  if (isRefusal(error)) {
    // The drafts passed validation, so the cached vendor, menu or clock is stale.
    queryClient.invalidateQueries();
  }
}

/**
 * Posts drafts and returns to Listings. Every attempt sends `idempotencyKey`,
 * so at most one takes effect.
 */
export function usePostDrafts(
  guard: LeaveGuard,
  idempotencyKey: string,
): DraftPosting {
  const navigation = useNavigation();
  const clock = useClock();
  const [isPosting, setIsPosting] = useState(false);
  const isPostingRef = useRef(false);

  function updateIsPosting(value: boolean): void {
    isPostingRef.current = value;
    setIsPosting(value);
  }

  async function post(drafts: ListingDraft[]): Promise<boolean> {
    if (isPostingRef.current) {
      return false;
    }
    const now = getServerNow();
    for (const draft of drafts) {
      const message = findDraftError(draft, now, clock);
      if (message) {
        announceError(message, drafts.length > 1 ? draft : undefined);
        return false;
      }
    }

    const requests = drafts.map(draft =>
      createListingRequest(draft, now, clock),
    );
    updateIsPosting(true);
    try {
      const listings = await postListings(requests, idempotencyKey);
      listings.forEach(cacheListing);
      announceResult(listings, requests);
    } catch (error) {
      handleFailure(error, drafts);
      updateIsPosting(false);
      return false;
    }

    // The form stays busy while the screen closes.
    if (navigation.isFocused()) {
      guard.allowLeave();
      navigation.navigate('Tabs', { screen: 'Listings' }, { pop: true });
    } else {
      guard.closeScreen();
    }
    return true;
  }

  return { isPosting, post };
}
