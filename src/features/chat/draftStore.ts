import { createVendorStore } from '@api/vendorStore';

interface DraftState {
  /** Unsent text by order id. */
  drafts: Record<string, string>;
}

/** Changing the stored types requires a new `version` and a `migrate`. */
const useDraftStore = createVendorStore<DraftState>({
  name: 'chat-drafts',
  version: 1,
  initialState: { drafts: {} },
});

export function useDraft(orderId: string): string {
  return useDraftStore(({ drafts }) => drafts[orderId] ?? '');
}

export function setDraft(orderId: string, text: string): void {
  const drafts = { ...useDraftStore.getState().drafts, [orderId]: text };
  if (text === '') {
    delete drafts[orderId];
  }
  useDraftStore.setState({ drafts });
}

export function appendToDraft(orderId: string, text: string): void {
  const draft = useDraftStore.getState().drafts[orderId];
  setDraft(orderId, draft ? `${draft}\n${text}` : text);
}
