import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import type { Listing } from '@api/endpoints/listings';
import { Button, Card, Row, Text } from '@components/ui';
import { formatTimeRange } from '@utils/time';
import { useListAgain } from '../hooks/useListingActions';
import { ListingSummary } from './ListingSummary';

export function EndedListingCard({ listing }: { listing: Listing }) {
  const listAgain = useListAgain(listing);

  return (
    <Card role="group" aria-label={listing.dish.name}>
      <ListingSummary
        dish={listing.dish}
        pricePence={listing.pricePence}
        detail={formatTimeRange(listing.windowStart, listing.windowEnd)}
      />
      <Row wrap spaceBetween gap="sm">
        <Text tone="secondary" tabular>
          {`${listing.soldCount} of ${listing.quantity} sold`}
        </Text>
        {listAgain && (
          <Button
            label="List again"
            icon={RotateCcw}
            variant="secondary"
            size="small"
            onPress={listAgain}
          />
        )}
      </Row>
    </Card>
  );
}
