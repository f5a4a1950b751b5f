import type { Listing } from '@api/endpoints/listings';
import { getErrorMessage } from '@api/errors';
import { ConfirmSheet, showSuccessToast } from '@components/ui';
import { formatPence } from '@utils/money';
import { useEndListing, useRepriceListing } from '../hooks/useListingActions';
import { PriceSheet } from './PriceSheet';

interface ListingSheetProps {
  listing: Listing;
  isVisible: boolean;
  onClose(): void;
}

export function RepriceSheet({ listing, ...sheetProps }: ListingSheetProps) {
  const repricing = useRepriceListing(listing.id);

  async function savePrice(pricePence: number): Promise<void> {
    await repricing.mutateAsync(pricePence);
    showSuccessToast(
      `Now ${formatPence(pricePence)}`,
      'Orders already placed keep their price.',
    );
  }

  return (
    <PriceSheet
      {...sheetProps}
      dishName={listing.dish.name}
      menuPricePence={listing.menuPricePence}
      initialPricePence={listing.pricePence}
      onSave={savePrice}
    />
  );
}

export function EndListingSheet({ listing, ...sheetProps }: ListingSheetProps) {
  const ending = useEndListing();

  function handleSuccess(): void {
    showSuccessToast('Listing ended', listing.dish.name);
    sheetProps.onClose();
  }

  return (
    <ConfirmSheet
      {...sheetProps}
      title="End this listing?"
      subtitle={listing.dish.name}
      message="Customers won't be able to order any more. Orders already placed still stand."
      confirmLabel="End listing"
      cancelLabel="Keep selling"
      isDestructive
      loading={ending.isPending}
      error={ending.error && getErrorMessage(ending.error)}
      onConfirm={() => ending.mutate(listing.id, { onSuccess: handleSuccess })}
    />
  );
}
