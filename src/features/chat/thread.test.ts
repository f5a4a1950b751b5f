import { createMessage, createMessages } from '@testing/chatFactories';
import {
  addLatestPage,
  addMessages,
  applyReadReceipt,
  EMPTY_THREAD,
} from './thread';

const READ_AT = '2027-01-10T19:59:00Z';

function getSequences({ messages }) {
  return messages.map(({ sequence }) => sequence);
}

describe('addMessages', () => {
  it('orders by sequence and drops repeats', () => {
    const received = [3, 1, 2, 1].map(sequence => createMessage({ sequence }));

    expect(getSequences(addMessages(EMPTY_THREAD, received))).toEqual([
      1, 2, 3,
    ]);
  });

  it('never makes a read message unread', () => {
    const thread = addMessages(EMPTY_THREAD, [
      createMessage({ readAt: READ_AT }),
    ]);

    const { messages } = addMessages(thread, [createMessage()]);

    expect(messages[0].readAt).toBe(READ_AT);
  });
});

describe('addLatestPage', () => {
  const page = { items: createMessages(5, 6), nextCursor: 'before-5' };

  it.each([
    ['keeps adjacent pages', [3, 4], 'before-3', [3, 4, 5, 6], 'before-3'],
    ['keeps a complete history', [1, 5], null, [1, 2, 3, 4, 5, 6], null],
    ['drops pages behind a gap', [1, 3], null, [5, 6], 'before-5'],
    ['drops earlier events with no cursor', [3, 4], null, [5, 6], 'before-5'],
    ['keeps an event newer than the page', [7, 7], null, [5, 6, 7], 'before-5'],
  ])('%s', (_, range, earlierCursor, expectedSequences, expectedCursor) => {
    const thread = { messages: createMessages(...range), earlierCursor };

    const result = addLatestPage(thread, page);

    expect(getSequences(result)).toEqual(expectedSequences);
    expect(result.earlierCursor).toBe(expectedCursor);
  });
});

it.each([
  ['vendor', [true, false, false, false]],
  ['rider', [false, true, false, false]],
])('applies a %s receipt to the other side', (readerRole, expectedFlags) => {
  const thread = addMessages(
    EMPTY_THREAD,
    ['customer', 'vendor', 'customer', 'vendor'].map((senderRole, index) =>
      createMessage({ senderRole, sequence: index + 1 }),
    ),
  );
  const receipt = { readerRole, upToSequence: 2, readAt: READ_AT };

  const { messages } = applyReadReceipt(thread, receipt);

  expect(messages.map(({ readAt }) => readAt !== null)).toEqual(expectedFlags);
});
