import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import type { PrivateScreenProps } from '@app/navigation/routes';
import { spacing } from '@app/theme';
import { DiscardChangesSheet, useLeaveGuard } from '@components/forms';
import {
  AppBar,
  Banner,
  Card,
  Divider,
  IconButton,
  ScrollScreen,
} from '@components/ui';
import { useVendor } from '@features/auth/hooks/useVendor';
import { useDishes } from '@features/dishes/hooks/useDishes';
import { formatTime } from '@utils/time';
import { PriceField, QuantityField } from '../components/AmountFields';
import { CollectionFields } from '../components/CollectionFields';
import { DescriptionField } from '../components/DescriptionField';
import { DishGrid, DishStrip } from '../components/DishPicker';
import { ListingBlocker } from '../components/ListingBlocker';
import { PostFooter } from '../components/PostFooter';
import { TapBlocker } from '../components/TapBlocker';
import { useLiveListings } from '../hooks/useListings';
import { usePostDrafts } from '../hooks/usePostDrafts';
import { createDraft } from '../listingDraft';
import type { DraftEdits } from '../listingDraft';

function AlreadyLiveNotice({ dishId }: { dishId: string }) {
  const listing = useLiveListings().find(live => live.dishId === dishId);
  if (!listing) {
    return null;
  }
  const endTime = formatTime(listing.windowEnd);
  return (
    <Banner
      tone="info"
      title="Already live."
      message={`${listing.availableCount} left until ${endTime}.`}
    />
  );
}

export function NewListingScreen({
  navigation,
  route,
}: PrivateScreenProps<'NewListing'>) {
  const vendor = useVendor();
  const { data: dishes = [] } = useDishes();
  // The dish from the grid, the dish form or List again. The strip can override it.
  const { dishId: firstDishId, edits: copiedEdits } = route.params ?? {};
  const [stripDishId, setStripDishId] = useState<string>();
  const [editsByDishId, setEditsByDishId] = useState<
    Record<string, DraftEdits>
  >({});
  const guard = useLeaveGuard(Object.keys(editsByDishId).length > 0);
  const { isPosting, post } = usePostDrafts(guard.allowLeave);
  const dish = dishes.find(({ id }) => id === (stripDishId ?? firstDishId));

  function selectFirstDish(dishId: string | undefined): void {
    setStripDishId(undefined);
    navigation.setParams({ dishId, edits: undefined });
  }

  function renderStep() {
    const header = (
      <AppBar
        title="New listing"
        leading="close"
        trailing={
          dish &&
          !vendor.listingBlocker && (
            <IconButton
              icon={LayoutGrid}
              label="All dishes"
              onPress={() => selectFirstDish(undefined)}
            />
          )
        }
      />
    );
    if (vendor.listingBlocker) {
      return <ListingBlocker header={header} vendor={vendor} />;
    }
    if (!dish || !firstDishId) {
      return (
        <DishGrid
          header={header}
          onSelect={selectFirstDish}
          onAdd={name => {
            selectFirstDish(undefined);
            navigation.navigate('DishForm', { name, isForListing: true });
          }}
        />
      );
    }

    const edits =
      editsByDishId[dish.id] ?? (dish.id === firstDishId ? copiedEdits : {});
    const draft = createDraft(dish, edits);
    const fields = {
      draft,
      onChange: (changes: DraftEdits) =>
        setEditsByDishId({
          ...editsByDishId,
          [dish.id]: { ...edits, ...changes },
        }),
    };
    return (
      <ScrollScreen
        header={header}
        footer={
          <PostFooter
            drafts={[draft]}
            isPosting={isPosting}
            onPost={() => post([draft])}
          />
        }
      >
        <DishStrip
          dishes={dishes}
          firstDishId={firstDishId}
          selectedDishId={dish.id}
          onSelect={setStripDishId}
        />
        {!isPosting && <AlreadyLiveNotice dishId={dish.id} />}
        <Card style={styles.fields}>
          <QuantityField {...fields} />
          <Divider />
          <PriceField {...fields} />
        </Card>
        <Card style={styles.fields}>
          <CollectionFields {...fields} />
        </Card>
        <Card style={styles.description}>
          <DescriptionField {...fields} />
        </Card>
      </ScrollScreen>
    );
  }

  return (
    <>
      {renderStep()}
      <TapBlocker key={firstDishId} />
      <DiscardChangesSheet guard={guard} />
    </>
  );
}

const styles = StyleSheet.create({
  fields: { gap: spacing.sm, paddingVertical: spacing.md },
  description: { paddingVertical: 0 },
});
