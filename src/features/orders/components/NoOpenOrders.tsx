import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import type { ComponentProps } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '@app/theme';
import { Button, Card, EmptyState, FoodArt, Row, Text } from '@components/ui';
import { useVendor } from '@features/auth/hooks/useVendor';
import { useLiveListings } from '@features/listings/hooks/useListings';

type Content = ComponentProps<typeof EmptyState> &
  Required<Pick<ComponentProps<typeof EmptyState>, 'art' | 'action'>>;

function useContent(hasEndedOrders: boolean): Content {
  const navigation = useNavigation();
  const { listingBlocker, verificationStatus } = useVendor();
  const hasLiveListing = useLiveListings().length > 0;
  // For a blocked vendor, New listing shows the steps that remain.
  const openNewListing = (): void => navigation.navigate('NewListing');

  if (listingBlocker) {
    const isInReview = verificationStatus === 'pending';
    return {
      art: isInReview ? 'hourglass' : 'pan',
      title: isInReview ? 'Your kitchen is in review' : 'Nearly there',
      message: isInReview
        ? 'That usually takes one working day. Your orders will appear here.'
        : 'Finish setting up and you can start selling. Your orders will appear here.',
      action: { label: "See what's left to do", onPress: openNewListing },
    };
  }
  if (hasLiveListing) {
    return {
      art: 'bell',
      title: 'Waiting for orders',
      message:
        'Nearby customers can see your food. Orders appear here at once.',
      action: {
        label: 'See your listings',
        variant: 'secondary',
        onPress: () => navigation.navigate('Tabs', { screen: 'Listings' }),
      },
    };
  }
  return {
    art: hasEndedOrders ? 'celebration' : 'main',
    sideArt: ['pastry', 'sushi'],
    title: hasEndedOrders ? 'All caught up' : 'Anything left today?',
    message: hasEndedOrders
      ? 'Nothing is waiting. Got more to sell?'
      : 'List it in three taps. Orders from nearby customers will appear here.',
    action: { label: 'List a dish', icon: Plus, onPress: openNewListing },
  };
}

interface NoOpenOrdersProps {
  /** Shows a small card, which leaves room for the Done group. */
  hasEndedOrders: boolean;
}

/** Says why nothing is waiting, and offers the next step. */
export function NoOpenOrders({ hasEndedOrders }: NoOpenOrdersProps) {
  const content = useContent(hasEndedOrders);
  if (!hasEndedOrders) {
    return <EmptyState {...content} style={styles.emptyState} />;
  }

  return (
    <Card style={styles.card}>
      <Row stackWhenCompact>
        <FoodArt name={content.art} size={48} />
        <View style={styles.text}>
          <Text variant="h3">{content.title}</Text>
          <Text tone="secondary">{content.message}</Text>
        </View>
      </Row>
      <Button {...content.action} variant="secondary" size="medium" />
    </Card>
  );
}

const styles = StyleSheet.create({
  emptyState: { paddingTop: spacing.xxxl, paddingBottom: 0 },
  card: { marginBottom: spacing.cardGap },
  text: { flex: 1 },
});
