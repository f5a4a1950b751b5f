import type { Listing } from '@api/endpoints/listings';
import { useIsCompactLayout } from '@app/theme';
import {
  Checkbox,
  DishImage,
  ListCard,
  SectionHeader,
  showErrorToast,
} from '@components/ui';
import { formatPence } from '@utils/money';

interface FeaturedListingsProps {
  title: string;
  listings: Listing[];
  featuredIds: string[];
  /** Called with at least one id. */
  onChange: (featuredIds: string[]) => void;
}

function describeListing({ availableCount, pricePence }: Listing): string {
  const stock = availableCount > 0 ? `${availableCount} left` : 'Sold out';
  return `${stock} · ${formatPence(pricePence)}`;
}

export function FeaturedListings({
  title,
  listings,
  featuredIds,
  onChange,
}: FeaturedListingsProps) {
  const isCompact = useIsCompactLayout();

  function setFeatured(listingId: string, isFeatured: boolean) {
    const nextIds = listings
      .map(({ id }) => id)
      .filter(id => (id === listingId ? isFeatured : featuredIds.includes(id)));
    if (nextIds.length > 0) {
      onChange(nextIds);
    } else {
      showErrorToast(
        'Keep at least one dish',
        'Your link needs something to show.',
      );
    }
  }

  return (
    <>
      <SectionHeader title={title} />
      <ListCard>
        {listings.map(listing => (
          <Checkbox
            key={listing.id}
            label={listing.dish.name}
            subtitle={describeListing(listing)}
            leading={
              !isCompact && (
                <DishImage
                  category={listing.dish.category}
                  photoUrl={listing.dish.photoUrl}
                  size={48}
                />
              )
            }
            checked={featuredIds.includes(listing.id)}
            onChange={isFeatured => setFeatured(listing.id, isFeatured)}
          />
        ))}
      </ListCard>
    </>
  );
}
