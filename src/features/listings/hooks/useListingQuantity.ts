import {
  onlineManager,
  useMutation,
  useMutationState,
} from '@tanstack/react-query';
import { nanoid } from 'nanoid';
import { updateListing } from '@api/endpoints/listings';
import type { Listing } from '@api/endpoints/listings';
import { getErrorMessage, isTransientError } from '@api/errors';
import { showErrorToast } from '@components/ui';
import { cacheListing, refetchListings } from '../listingCache';

const MAX_RETRY_COUNT = 3;

interface QuantityEdit {
  quantityChange: number;
  displayedQuantity: number;
  idempotencyKey: string;
}

/**
 * The quantity to display, and a function that changes it at once. Each change
 * is sent in order as a keyed difference, so that retries and another phone's
 * changes each count exactly once.
 */
export function useListingQuantity(
  listing: Listing,
): [number, (quantity: number) => void] {
  const mutationKey = ['listing-quantity', listing.id];
  const { mutate } = useMutation({
    mutationKey,
    scope: { id: listing.id },
    mutationFn: ({ quantityChange, idempotencyKey }: QuantityEdit) =>
      updateListing(listing.id, { quantityChange }, idempotencyKey),
    retry: (failureCount, error) =>
      failureCount < MAX_RETRY_COUNT &&
      isTransientError(error) &&
      onlineManager.isOnline(),
    onSuccess: cacheListing,
    onError: error => {
      showErrorToast("We couldn't change the portions", getErrorMessage(error));
      refetchListings();
    },
  });
  const pendingEdits = useMutationState({
    filters: { mutationKey, status: 'pending' },
    select: ({ state }) => state.variables as QuantityEdit,
  });
  const quantity = pendingEdits.at(-1)?.displayedQuantity ?? listing.quantity;

  function changeQuantity(displayedQuantity: number): void {
    mutate({
      quantityChange: displayedQuantity - quantity,
      displayedQuantity,
      idempotencyKey: nanoid(),
    });
  }

  return [quantity, changeQuantity];
}
