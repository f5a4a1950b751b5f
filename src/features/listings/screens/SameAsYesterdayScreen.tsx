import { nanoid } from 'nanoid';
import { useState } from 'react';
import { DiscardChangesSheet, useLeaveGuard } from '@components/forms';
import { AppBar, ScrollScreen, Text } from '@components/ui';
import { useVendor } from '@features/auth/hooks/useVendor';
import { useDishes } from '@features/dishes/hooks/useDishes';
import { DraftCard } from '../components/DraftCard';
import { ListingBlocker } from '../components/ListingBlocker';
import { PostFooter } from '../components/PostFooter';
import { usePostDrafts } from '../hooks/usePostDrafts';
import { useYesterdayDrafts } from '../hooks/useYesterdayDrafts';
import type { ListingDraft } from '../listingDraft';

interface BatchItem {
  draft: ListingDraft;
  isIncluded: boolean;
}

export function SameAsYesterdayScreen() {
  const vendor = useVendor();
  const { data: dishes = [] } = useDishes();
  const yesterdayDrafts = useYesterdayDrafts();
  // Copied once, since posting removes the drafts from `yesterdayDrafts`.
  const [initialItems] = useState(() =>
    yesterdayDrafts.map(draft => ({ draft, isIncluded: true })),
  );
  const [editedItems, setEditedItems] = useState<Record<number, BatchItem>>({});
  const guard = useLeaveGuard(Object.keys(editedItems).length > 0);
  const [idempotencyKey] = useState(() => nanoid());
  const { isPosting, post } = usePostDrafts(guard, idempotencyKey);

  // Another phone can edit or delete a dish while this screen is open.
  const items = initialItems.flatMap((initialItem, index) => {
    const { draft, isIncluded } = editedItems[index] ?? initialItem;
    const dish = dishes.find(({ id }) => id === draft.dish.id);
    return dish ? [{ index, isIncluded, draft: { ...draft, dish } }] : [];
  });
  const drafts = items.filter(item => item.isIncluded).map(item => item.draft);
  const header = <AppBar title="Same as yesterday" leading="close" />;

  function updateItem(index: number, item: BatchItem): void {
    setEditedItems({ ...editedItems, [index]: item });
  }

  return (
    <>
      {vendor.listingBlocker ? (
        <ListingBlocker header={header} vendor={vendor} />
      ) : (
        <ScrollScreen
          header={header}
          footer={
            <PostFooter
              drafts={drafts}
              isPosting={isPosting}
              onPost={() => post(drafts)}
            />
          }
        >
          <Text tone="secondary">
            Check the portions, and untick anything you haven't got today.
          </Text>
          {items.map(({ index, draft, isIncluded }) => (
            <DraftCard
              key={index}
              draft={draft}
              isIncluded={isIncluded}
              onChange={edits =>
                updateItem(index, { isIncluded, draft: { ...draft, ...edits } })
              }
              onToggle={() =>
                updateItem(index, { isIncluded: !isIncluded, draft })
              }
            />
          ))}
        </ScrollScreen>
      )}
      <DiscardChangesSheet guard={guard} />
    </>
  );
}
