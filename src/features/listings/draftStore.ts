import type { Clock } from '@api/endpoints/clock';
import type { Dish } from '@api/endpoints/dishes';
import { getServerNow } from '@api/serverClock';
import { createVendorStore } from '@api/vendorStore';
import { findWindowError, resolveWindow } from './collectionWindow';
import { createDraft } from './listingDraft';
import type { DraftEdits } from './listingDraft';

interface StoredDraft {
  dishId: string;
  /** The dish's `listingCount` when saved. A later listing voids the draft. */
  listingCount: number;
  edits: DraftEdits;
  /** Kept because an attempt whose response was lost may have been applied. */
  idempotencyKey: string;
  /** The end of the London day, in ISO 8601. */
  expiresAt: string;
}

/** Changing the stored types requires a new `version` and a `migrate`. */
const useDraftStore = createVendorStore<{ draft: StoredDraft | null }>({
  name: 'listing-draft',
  version: 1,
  initialState: { draft: null },
});

/** Today's unposted draft, without its times if they can no longer be posted. */
export function loadDraft(
  dishes: Dish[],
  clock: Clock,
): StoredDraft | undefined {
  const { draft } = useDraftStore.getState();
  const dish = dishes.find(({ id }) => id === draft?.dishId);
  const now = getServerNow();
  if (
    !draft ||
    !dish ||
    dish.listingCount > draft.listingCount ||
    now >= new Date(draft.expiresAt)
  ) {
    return undefined;
  }
  const window = resolveWindow(createDraft(dish, draft.edits), now, clock);
  return findWindowError(window, clock)
    ? { ...draft, edits: { ...draft.edits, startMs: null, endMs: null } }
    : draft;
}

export function saveDraft(draft: StoredDraft): void {
  useDraftStore.setState({ draft });
}

export function clearDraft(): void {
  useDraftStore.setState({ draft: null });
}
