import { useNavigation } from '@react-navigation/native';
import Bell from 'lucide-react-native/icons/bell';
import Plus from 'lucide-react-native/icons/plus';
import QrCode from 'lucide-react-native/icons/qr-code';
import Radio from 'lucide-react-native/icons/radio';
import { useState } from 'react';
import type { Listing } from '@api/endpoints/listings';
import { Button, EmptyState, ListCard, ListRow } from '@components/ui';
import { useOpenLiveSession } from '../hooks/useLiveSessionMutations';
import { FeaturedListings } from './FeaturedListings';
import { LiveModeFrame } from './LiveModeFrame';

/** The screen while Live mode is off. `listings` are the live ones. */
export function LiveSetup({ listings }: { listings: Listing[] }) {
  const navigation = useNavigation();
  const openSession = useOpenLiveSession();
  const [chosenIds, setChosenIds] = useState<string[]>([]);

  if (listings.length === 0) {
    return (
      <LiveModeFrame>
        <EmptyState
          art="camera"
          sideArt={['main', 'pastry']}
          tone="live"
          title="Sell from your live stream"
          message="List a dish first. Then go live for a link and QR code that your viewers can order from."
          action={{
            label: 'List a dish',
            icon: Plus,
            onPress: () => navigation.navigate('NewListing'),
          }}
        />
      </LiveModeFrame>
    );
  }

  const liveIds = listings.map(({ id }) => id);
  const chosenLiveIds = liveIds.filter(id => chosenIds.includes(id));
  const featuredIds = chosenLiveIds.length > 0 ? chosenLiveIds : liveIds;

  function turnOn() {
    openSession.mutate(featuredIds);
  }

  return (
    <LiveModeFrame
      toggle={{
        value: openSession.isPending,
        disabled: openSession.isPending,
        onChange: turnOn,
      }}
      footer={
        <Button
          label="Go live"
          icon={Radio}
          loading={openSession.isPending}
          onPress={turnOn}
        />
      }
    >
      <ListCard>
        <ListRow
          icon={QrCode}
          tone="live"
          title="Sell from your live stream"
          subtitle="Show your viewers a link or QR code."
        />
        <ListRow
          icon={Bell}
          tone="live"
          title="Orders arrive as usual"
          subtitle="Viewers order for collection or delivery, and we count them here."
        />
      </ListCard>
      <FeaturedListings
        title="Choose what to feature"
        listings={listings}
        featuredIds={featuredIds}
        onChange={setChosenIds}
      />
    </LiveModeFrame>
  );
}
