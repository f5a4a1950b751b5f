import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import type { UseMutationResult } from '@tanstack/react-query';
import { endListing, updateListing } from '@api/endpoints/listings';
import type { Listing } from '@api/endpoints/listings';
import { useDish } from '@features/dishes/hooks/useDishes';
import { copyListing } from '../listingDraft';
import { cacheListing } from '../listingCache';

export function useEndListing(): UseMutationResult<Listing, Error, string> {
  return useMutation({
    mutationFn: (id: string) => endListing(id),
    onSuccess: cacheListing,
  });
}

export function useRepriceListing(
  id: string,
): UseMutationResult<Listing, Error, number> {
  return useMutation({
    mutationFn: (pricePence: number) => updateListing(id, { pricePence }),
    onSuccess: cacheListing,
  });
}

/** Opens New listing with a copy of `listing`. Undefined if its dish is off the menu. */
export function useListAgain(listing: Listing): (() => void) | undefined {
  const navigation = useNavigation();
  const dish = useDish(listing.dishId);
  return (
    dish &&
    (() =>
      navigation.navigate('NewListing', {
        dishId: dish.id,
        edits: copyListing(listing, dish),
      }))
  );
}
