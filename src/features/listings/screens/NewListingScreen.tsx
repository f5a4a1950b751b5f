import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import { StyleSheet } from 'react-native';
import type { PrivateScreenProps } from '@app/navigation/routes';
import { spacing } from '@app/theme';
import { DiscardChangesSheet } from '@components/forms';
import {
  AppBar,
  Banner,
  Card,
  Divider,
  IconButton,
  ScrollScreen,
} from '@components/ui';
import { useVendor } from '@features/auth/hooks/useVendor';
import { formatTime } from '@utils/time';
import { PriceField, QuantityField } from '../components/AmountFields';
import { CollectionFields } from '../components/CollectionFields';
import { DescriptionField } from '../components/DescriptionField';
import { DishGrid, DishStrip } from '../components/DishPicker';
import { ListingBlocker } from '../components/ListingBlocker';
import { PostFooter } from '../components/PostFooter';
import { TapBlocker } from '../components/TapBlocker';
import { useLiveListings } from '../hooks/useListings';
import { useNewListingForm } from '../hooks/useNewListingForm';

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

export function NewListingScreen(props: PrivateScreenProps<'NewListing'>) {
  const { navigation } = props;
  const vendor = useVendor();
  const form = useNewListingForm(props);
  const { draft, firstDishId, isPosting, selectFirstDish } = form;

  function renderStep() {
    const header = (
      <AppBar
        title="New listing"
        leading="close"
        trailing={
          draft &&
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
    if (!draft || !firstDishId) {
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

    const fields = { draft, onChange: form.editDraft };
    return (
      <ScrollScreen
        header={header}
        footer={
          <PostFooter
            drafts={[draft]}
            isPosting={isPosting}
            onPost={form.postDraft}
          />
        }
      >
        <DishStrip
          dishes={form.dishes}
          firstDishId={firstDishId}
          selectedDishId={draft.dish.id}
          onSelect={form.selectStripDish}
        />
        {form.isRestored && (
          <Banner
            tone="info"
            title="We kept your draft."
            message="Check it before you post."
          />
        )}
        {!isPosting && <AlreadyLiveNotice dishId={draft.dish.id} />}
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
      <DiscardChangesSheet guard={form.guard} />
    </>
  );
}

const styles = StyleSheet.create({
  fields: { gap: spacing.sm, paddingVertical: spacing.md },
  description: { paddingVertical: 0 },
});
