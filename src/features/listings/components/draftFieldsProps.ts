import type { DraftEdits, ListingDraft } from '../listingDraft';

export interface DraftFieldsProps {
  draft: ListingDraft;
  onChange(edits: DraftEdits): void;
}
