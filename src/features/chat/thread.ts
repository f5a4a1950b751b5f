import type {
  ChatMessage,
  ChatMessagePage,
  ReadReceipt,
} from '@api/endpoints/chat';

export interface Thread {
  /** Ordered by `sequence`, which the server assigns from 1 without gaps. */
  messages: ChatMessage[];
  /** Null when the history is complete, or when only events have been cached. */
  earlierCursor: string | null;
}

export const EMPTY_THREAD: Thread = { messages: [], earlierCursor: null };

export function hasEarlierMessages({ messages }: Thread): boolean {
  return messages.length > 0 && messages[0].sequence > 1;
}

/** Only `readAt` can change, so a cached message is replaced only to set it. */
export function addMessages(thread: Thread, received: ChatMessage[]): Thread {
  const messagesBySequence = new Map(
    thread.messages.map(message => [message.sequence, message]),
  );
  for (const message of received) {
    const cached = messagesBySequence.get(message.sequence);
    if (!cached || (message.readAt && !cached.readAt)) {
      messagesBySequence.set(message.sequence, message);
    }
  }
  const messages = [...messagesBySequence.values()].sort(
    (first, second) => first.sequence - second.sequence,
  );
  return { ...thread, messages };
}

/**
 * Adds the latest page. Earlier cached messages are dropped when a gap separates
 * them from it, since paging backwards from the oldest would never fill the gap.
 */
export function addLatestPage(thread: Thread, page: ChatMessagePage): Thread {
  const pageStart = page.items[0]?.sequence ?? 1;
  const { messages } = addMessages(thread, page.items);
  const earlierCount = messages.findIndex(
    ({ sequence }) => sequence === pageStart,
  );
  const canKeepEarlier =
    earlierCount > 0 &&
    messages[0].sequence + earlierCount === pageStart &&
    (thread.earlierCursor !== null || !hasEarlierMessages(thread));

  return canKeepEarlier
    ? { messages, earlierCursor: thread.earlierCursor }
    : {
        messages: messages.filter(({ sequence }) => sequence >= pageStart),
        earlierCursor: page.nextCursor,
      };
}

/** The vendor reads incoming messages; the customer or rider reads the vendor's. */
export function applyReadReceipt(thread: Thread, receipt: ReadReceipt): Thread {
  const { readerRole, upToSequence, readAt } = receipt;
  const readMessages = thread.messages.filter(
    ({ senderRole, sequence }) =>
      sequence <= upToSequence &&
      (senderRole === 'vendor') !== (readerRole === 'vendor'),
  );
  return addMessages(
    thread,
    readMessages.map(message => ({ ...message, readAt })),
  );
}
