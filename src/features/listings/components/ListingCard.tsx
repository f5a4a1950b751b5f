import { StyleSheet } from 'react-native';
import type { Listing } from '@api/endpoints/listings';
import { spacing } from '@app/theme';
import {
  Badge,
  Button,
  Card,
  ProgressBar,
  Row,
  showErrorToast,
  Stepper,
  Text,
} from '@components/ui';
import { describeWindow } from '../collectionWindow';
import { useListingQuantity } from '../hooks/useListingQuantity';
import { MAX_QUANTITY } from '../listingDraft';
import { ListingSummary } from './ListingSummary';

interface ListingCardProps {
  listing: Listing;
  now: Date;
  onReprice(listing: Listing): void;
  onEnd(listing: Listing): void;
}

function getLimitMessage(limit: 'min' | 'max', soldCount: number): string {
  if (limit === 'max') {
    return `A listing can have up to ${MAX_QUANTITY} portions.`;
  }
  return soldCount > 0
    ? `You've already sold ${soldCount}, so you can't go lower than that.`
    : 'None left? End the listing early instead.';
}

/** A live or sold-out listing. */
export function ListingCard({
  listing,
  now,
  onReprice,
  onEnd,
}: ListingCardProps) {
  const [quantity, changeQuantity] = useListingQuantity(listing);
  const { dish, soldCount, windowStart, windowEnd } = listing;

  return (
    <Card role="group" aria-label={dish.name}>
      <ListingSummary
        dish={dish}
        pricePence={listing.pricePence}
        menuPricePence={listing.menuPricePence}
        detail={describeWindow(new Date(windowStart), new Date(windowEnd), now)}
      />
      <Row wrap>
        <ProgressBar
          label="Portions sold"
          value={soldCount}
          max={quantity}
          style={styles.progress}
        />
        {listing.status === 'sold_out' && (
          <Badge label="Sold out" tone="brand" />
        )}
        <Text variant="label" weight="regular" tone="secondary" tabular>
          {`${soldCount} of ${quantity} sold`}
        </Text>
      </Row>
      <Row wrap spaceBetween gap="sm">
        <Stepper
          label="portions"
          value={quantity}
          min={Math.max(soldCount, 1)}
          max={MAX_QUANTITY}
          onChange={changeQuantity}
          onLimitPress={limit =>
            showErrorToast(getLimitMessage(limit, soldCount))
          }
        />
        <Row wrap gap="sm" style={styles.actions}>
          <Button
            label="Price"
            aria-label="Change price"
            variant="outline"
            size="small"
            style={styles.action}
            onPress={() => onReprice(listing)}
          />
          <Button
            label="End early"
            variant="outline"
            size="small"
            style={styles.action}
            onPress={() => onEnd(listing)}
          />
        </Row>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  progress: { flexGrow: 1, minWidth: 80 },
  actions: { flexGrow: 1, flexShrink: 1 },
  // The small padding keeps both buttons beside the stepper at 360 wide.
  action: { flexGrow: 1, paddingHorizontal: spacing.sm },
});
