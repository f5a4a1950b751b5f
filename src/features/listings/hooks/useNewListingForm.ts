import { nanoid } from 'nanoid';
import { useState } from 'react';
import type { Dish } from '@api/endpoints/dishes';
import { useClock } from '@api/serverClock';
import type { PrivateScreenProps } from '@app/navigation/routes';
import { useLeaveGuard } from '@components/forms';
import type { LeaveGuard } from '@components/forms/useLeaveGuard';
import { useDishes } from '@features/dishes/hooks/useDishes';
import { clearDraft, loadDraft, saveDraft } from '../draftStore';
import { createDraft } from '../listingDraft';
import type { DraftEdits, ListingDraft } from '../listingDraft';
import { usePostDrafts } from './usePostDrafts';

interface NewListingForm {
  dishes: Dish[];
  /** From the grid, the dish form, List again or the stored draft. */
  firstDishId: string | undefined;
  /** Undefined until a dish is selected. */
  draft: ListingDraft | undefined;
  /** True when `draft` is from an earlier run of the app. */
  isRestored: boolean;
  isPosting: boolean;
  guard: LeaveGuard;
  selectFirstDish(dishId: string | undefined): void;
  selectStripDish(dishId: string): void;
  editDraft(changes: DraftEdits): void;
  postDraft(): Promise<void>;
}

/** The selected dish and its edits, which are stored until posted or discarded. */
export function useNewListingForm({
  navigation,
  route,
}: PrivateScreenProps<'NewListing'>): NewListingForm {
  const clock = useClock();
  const { data: dishes = [] } = useDishes();
  const [restoredDraft] = useState(() =>
    route.params?.dishId ? undefined : loadDraft(dishes, clock),
  );
  const [idempotencyKey] = useState(
    () => restoredDraft?.idempotencyKey ?? nanoid(),
  );
  const [editsByDishId, setEditsByDishId] = useState<
    Record<string, DraftEdits>
  >(restoredDraft ? { [restoredDraft.dishId]: restoredDraft.edits } : {});
  const [stripDishId, setStripDishId] = useState<string>();
  const guard = useLeaveGuard(Object.keys(editsByDishId).length > 0);
  const { isPosting, post } = usePostDrafts(guard, idempotencyKey);

  const { dishId: firstDishId, edits: firstEdits } =
    route.params ?? restoredDraft ?? {};
  const dish = dishes.find(({ id }) => id === (stripDishId ?? firstDishId));
  const edits =
    dish &&
    (editsByDishId[dish.id] ?? (dish.id === firstDishId ? firstEdits : {}));
  const draft = dish && createDraft(dish, edits);

  function editDraft(changes: DraftEdits): void {
    if (!dish || isPosting) {
      return;
    }
    const nextEdits = { ...edits, ...changes };
    setEditsByDishId({ ...editsByDishId, [dish.id]: nextEdits });
    saveDraft({
      dishId: dish.id,
      listingCount: dish.listingCount,
      edits: nextEdits,
      idempotencyKey,
      expiresAt: clock.dayEnd,
    });
  }

  async function postDraft(): Promise<void> {
    // An unedited draft is stored too, in case the attempt fails.
    editDraft({});
    if (draft && (await post([draft]))) {
      clearDraft();
    }
  }

  return {
    dishes,
    firstDishId,
    draft,
    isRestored:
      restoredDraft !== undefined && restoredDraft.dishId === dish?.id,
    isPosting,
    guard: {
      ...guard,
      confirmLeave: () => {
        clearDraft();
        guard.confirmLeave();
      },
    },
    selectFirstDish: dishId => {
      setStripDishId(undefined);
      navigation.setParams({ dishId, edits: undefined });
    },
    selectStripDish: setStripDishId,
    editDraft,
    postDraft,
  };
}
