import { nanoid } from 'nanoid';
import { getServerNow } from '@api/serverClock';
import { createVendorStore } from '@api/vendorStore';

type ActionPayload =
  | { type: 'ready' }
  | { type: 'collected'; pickupCode?: string }
  | { type: 'chat'; body: string };

type ActionInput = ActionPayload & {
  orderId: string;
  /** Names the order in a refusal, which can outlive the cached order. */
  orderLabel: string;
};

export type QueuedAction = ActionInput & {
  /** Also the `clientId` of a chat message. */
  id: string;
  /** The server's time when the action was queued, in ISO 8601. */
  occurredAt: string;
};

export interface RefusedAction {
  action: QueuedAction;
  /** The server's explanation, written for the vendor. */
  reason: string;
  /** Set on a message whose banner was dismissed. Its chat still shows it. */
  isDismissed?: boolean;
}

interface QueueState {
  /** Oldest first. An action stays here until the server has answered it. */
  pendingActions: QueuedAction[];
  refusedActions: RefusedAction[];
}

/** Changing the stored types requires a new `version` and a `migrate`. */
export const useQueueStore = createVendorStore<QueueState>({
  name: 'action-queue',
  version: 1,
  initialState: { pendingActions: [], refusedActions: [] },
});

/** Persists an action before returning. The replay sends it in its turn. */
export function enqueueAction(input: ActionInput): void {
  const action = {
    ...input,
    id: nanoid(),
    occurredAt: getServerNow().toISOString(),
  };
  useQueueStore.setState(({ pendingActions }) => ({
    pendingActions: [...pendingActions, action],
  }));
}

/** Removes an answered action, and records `refusalReason` in the same write. */
export function settleAction(
  action: QueuedAction,
  refusalReason?: string,
): void {
  useQueueStore.setState(({ pendingActions, refusedActions }) => ({
    pendingActions: pendingActions.filter(({ id }) => id !== action.id),
    refusedActions:
      refusalReason === undefined
        ? refusedActions
        : [...refusedActions, { action, reason: refusalReason }],
  }));
}

export function removeRefusedAction(actionId: string): void {
  useQueueStore.setState(({ refusedActions }) => ({
    refusedActions: refusedActions.filter(
      ({ action }) => action.id !== actionId,
    ),
  }));
}

/** Keeps a message, so that its text is lost only by deleting it in the chat. */
export function dismissRefusedAction(action: QueuedAction): void {
  if (action.type !== 'chat') {
    removeRefusedAction(action.id);
    return;
  }
  useQueueStore.setState(({ refusedActions }) => ({
    refusedActions: refusedActions.map(refusal =>
      refusal.action.id === action.id
        ? { ...refusal, isDismissed: true }
        : refusal,
    ),
  }));
}
