import { useNavigation } from '@react-navigation/native';
import { nanoid } from 'nanoid';
import { useRef, useState } from 'react';
import { postListings } from '@api/endpoints/listings';
import type { Listing, ListingRequest } from '@api/endpoints/listings';
import { ApiError, getErrorMessage } from '@api/errors';
import { queryClient } from '@api/queryClient';
import { getServerNow, useClock } from '@api/serverClock';
import { showErrorToast, showSuccessToast } from '@components/ui';
import { formatCount } from '@utils/text';
import { formatTime } from '@utils/time';
import { findWindowError, resolveWindow } from '../collectionWindow';
import { createListingRequest, findPriceError } from '../listingDraft';
import type { ListingDraft } from '../listingDraft';
import { cacheListing } from './useListings';

const ITEM_INDEX_PATTERN = /^items\.(\d+)\./;
const COMPARED_FIELDS = [
  'dishId',
  'quantity',
  'pricePence',
  'fulfilment',
] as const;

interface DraftPosting {
  isPosting: boolean;
  post(drafts: ListingDraft[]): Promise<void>;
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

function announceFailure(error: unknown, drafts: ListingDraft[]): void {
  if (!(error instanceof ApiError)) {
    announceError(getErrorMessage(error));
  } else if (error.status === null) {
    showErrorToast(
      'Posting needs a connection',
      "Your draft is still here. Try again when you're back online.",
    );
  } else {
    const [fieldName = ''] = Object.keys(error.fields);
    const index = ITEM_INDEX_PATTERN.exec(fieldName)?.[1];
    announceError(getErrorMessage(error), drafts[Number(index)]);
    // A refusal means that the cached vendor, menu or clock is out of date.
    queryClient.invalidateQueries();
  }
}

/**
 * Posts drafts and returns to Listings, calling `onPosted` first. Every attempt
 * from one screen has the same idempotency key, so at most one takes effect.
 */
export function usePostDrafts(onPosted: () => void): DraftPosting {
  const navigation = useNavigation();
  const clock = useClock();
  const [idempotencyKey] = useState(() => nanoid());
  const [isPosting, setIsPosting] = useState(false);
  const isPostingRef = useRef(false);

  async function send(drafts: ListingDraft[], now: Date): Promise<void> {
    const requests = drafts.map(draft =>
      createListingRequest(draft, now, clock),
    );
    const listings = await postListings(requests, idempotencyKey);
    listings.forEach(cacheListing);
    announceResult(listings, requests);
    if (navigation.isFocused()) {
      onPosted();
      navigation.navigate('Tabs', { screen: 'Listings' }, { pop: true });
    }
  }

  async function post(drafts: ListingDraft[]): Promise<void> {
    if (isPostingRef.current) {
      return;
    }
    const now = getServerNow();
    for (const draft of drafts) {
      const message =
        findPriceError(draft.pricePence, draft.dish.menuPricePence) ??
        findWindowError(resolveWindow(draft, now, clock), clock);
      if (message) {
        announceError(message, drafts.length > 1 ? draft : undefined);
        return;
      }
    }

    isPostingRef.current = true;
    setIsPosting(true);
    try {
      await send(drafts, now);
    } catch (error) {
      announceFailure(error, drafts);
    } finally {
      isPostingRef.current = false;
      setIsPosting(false);
    }
  }

  return { isPosting, post };
}
