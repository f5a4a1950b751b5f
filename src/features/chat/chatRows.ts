import type { ChatMessage, SenderRole } from '@api/endpoints/chat';
import type {
  QueuedAction,
  RefusedAction,
} from '@features/actionQueue/queueStore';

type MessageStatus = 'incoming' | 'pending' | 'delivered' | 'read' | 'refused';

export interface ChatEntry {
  /** The `clientId` of the vendor's messages, so it survives the acknowledgement. */
  id: string;
  senderRole: SenderRole;
  body: string;
  sentAt: string;
  status: MessageStatus;
  refusalReason?: string;
}

export interface ChatRow {
  entry: ChatEntry;
  previousEntry: ChatEntry | undefined;
}

function createMessageEntries(messages: ChatMessage[]): ChatEntry[] {
  // A receipt covers every earlier message, including pages that are not refetched.
  const lastReadSequence = messages.reduce(
    (latest, { senderRole, readAt, sequence }) =>
      senderRole === 'vendor' && readAt ? sequence : latest,
    0,
  );
  return messages.map(
    ({ id, clientId, senderRole, body, sentAt, sequence }): ChatEntry => {
      if (senderRole !== 'vendor') {
        return { id, senderRole, body, sentAt, status: 'incoming' };
      }
      const status = sequence <= lastReadSequence ? 'read' : 'delivered';
      return { id: clientId, senderRole, body, sentAt, status };
    },
  );
}

/** The server's messages, followed by this phone's refused and pending ones. */
export function createChatRows(
  orderId: string,
  messages: ChatMessage[],
  pendingActions: QueuedAction[],
  refusedActions: RefusedAction[],
): ChatRow[] {
  const entries = createMessageEntries(messages);
  const sentIds = new Set(entries.map(({ id }) => id));

  function addAction(action: QueuedAction, refusalReason?: string): void {
    const { id, occurredAt: sentAt } = action;
    // A message's event can arrive before its acknowledgement.
    if (
      action.type === 'chat' &&
      action.orderId === orderId &&
      !sentIds.has(id)
    ) {
      entries.push({
        id,
        senderRole: 'vendor',
        body: action.body,
        sentAt,
        status: refusalReason === undefined ? 'pending' : 'refused',
        refusalReason,
      });
    }
  }

  refusedActions.forEach(({ action, reason }) => addAction(action, reason));
  pendingActions.forEach(action => addAction(action));
  return entries.map((entry, index) => ({
    entry,
    previousEntry: entries[index - 1],
  }));
}
