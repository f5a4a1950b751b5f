import type { Vendor } from '@api/endpoints/vendor';
import { createVendorStore } from '@api/vendorStore';
import type { LocalPhoto } from '@services/types';

import { getProfileValues } from './profileForm';
import type { ProfileValues } from './profileForm';

export interface PhotoSelection {
  addedPhotos: LocalPhoto[];
  /** Photos of the previous submission to leave out. The others are kept. */
  removedPhotoIds: string[];
}

export interface OnboardingValues extends ProfileValues {
  photos: PhotoSelection;
}

interface OnboardingDraft {
  /** The vendor's `submittedAt` when the draft began. A later submission voids it. */
  submittedAt: string | null;
  stepIndex: number;
  values: OnboardingValues;
}

const useDraftStore = createVendorStore<{ draft: OnboardingDraft | null }>({
  name: 'onboarding-draft',
  version: 1,
  initialState: { draft: null },
});

/** Returns the stored draft, or a new one filled in from `vendor`. */
export function loadDraft(vendor: Vendor): OnboardingDraft {
  const { draft } = useDraftStore.getState();
  if (draft && draft.submittedAt === vendor.submittedAt) {
    return draft;
  }
  return {
    submittedAt: vendor.submittedAt,
    stepIndex: 0,
    values: {
      ...getProfileValues(vendor),
      photos: { addedPhotos: [], removedPhotoIds: [] },
    },
  };
}

export function saveDraft(draft: OnboardingDraft): void {
  useDraftStore.setState({ draft });
}

export function clearDraft(): void {
  useDraftStore.setState({ draft: null });
}
