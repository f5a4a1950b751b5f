import { useState } from 'react';
import type { Listing } from '@api/endpoints/listings';
import type { LiveSession } from '@api/endpoints/live';
import { getErrorMessage } from '@api/errors';
import { Banner, ConfirmSheet } from '@components/ui';
import { formatCount } from '@utils/text';
import { formatTime } from '@utils/time';
import {
  useCloseLiveSession,
  useUpdateFeaturedListings,
} from '../hooks/useLiveSessionMutations';
import { FeaturedListings } from './FeaturedListings';
import { LiveBanner } from './LiveBanner';
import { LiveLinkCard } from './LiveLinkCard';
import { LiveModeFrame } from './LiveModeFrame';

interface OpenLiveSessionProps {
  session: LiveSession;
  /** The live and sold-out listings. */
  listings: Listing[];
}

function formatOrderCount(orderCount: number): string {
  return orderCount > 0
    ? `${formatCount(orderCount, 'order')} from your live`
    : 'Ready for your first order';
}

export function OpenLiveSession({ session, listings }: OpenLiveSessionProps) {
  const updateFeatured = useUpdateFeaturedListings(session.token);
  const closeSession = useCloseLiveSession();
  const [isConfirmVisible, setIsConfirmVisible] = useState(false);

  const featuredIds = updateFeatured.isPending
    ? updateFeatured.variables
    : session.listingIds;
  const featured = listings.filter(({ id }) => featuredIds.includes(id));
  const isSoldOut =
    featured.length > 0 &&
    featured.every(({ status }) => status === 'sold_out');

  function showConfirmation() {
    closeSession.reset();
    setIsConfirmVisible(true);
  }

  return (
    <LiveModeFrame toggle={{ value: true, onChange: showConfirmation }}>
      <LiveBanner
        title={formatOrderCount(session.orderCount)}
        subtitle={`On since ${formatTime(session.startedAt)}`}
      />
      {isSoldOut && (
        <Banner
          title="Nowt left!"
          message="Add more portions or feature another dish to keep selling."
        />
      )}
      <LiveLinkCard url={session.url} />
      {listings.length > 0 && (
        <FeaturedListings
          title="Featured"
          listings={listings}
          featuredIds={featuredIds}
          onChange={updateFeatured.mutate}
        />
      )}
      <ConfirmSheet
        isVisible={isConfirmVisible}
        onClose={() => setIsConfirmVisible(false)}
        title="Turn off Live mode?"
        message="This link and QR code will stop working for good. Your listings stay on sale to customers nearby."
        confirmLabel="Turn off"
        cancelLabel="Stay live"
        isDestructive
        loading={closeSession.isPending}
        error={
          closeSession.error ? getErrorMessage(closeSession.error) : undefined
        }
        onConfirm={() => closeSession.mutate(session)}
      />
    </LiveModeFrame>
  );
}
