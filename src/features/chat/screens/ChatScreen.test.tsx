import { act, fireEventAsync, screen } from '@testing-library/react-native';
import { navigationRef } from '@app/navigation/navigationRef';
import { createMessage, createUnreadFields } from '@testing/chatFactories';
import { advanceTime, setAppState } from '@testing/device';
import { fakeApi } from '@testing/fakeApi';
import { fakeSocket } from '@testing/fakeSocket';
import { createEndedOrder, createOrder } from '@testing/orderFactories';
import { publishOrder, renderKitchen } from '@testing/renderKitchen';
import { stopTestApi } from '@testing/testApi';

const MESSAGES_PATH = '/orders/{order_id}/messages';
const READ_PATH = '/orders/{order_id}/messages/read';

function setMessages(items) {
  fakeApi.respond('get', MESSAGES_PATH, { items, nextCursor: null });
}

async function openChat({ order = createOrder(), messages = [], ...options }) {
  setMessages(messages);
  fakeApi.respond('post', READ_PATH);
  const services = await renderKitchen({ orders: [order], ...options });
  await act(async () => {
    fakeSocket.acceptHandshake();
    navigationRef.navigate('Chat', { orderId: order.id });
  });
  await advanceTime(100);
  return services;
}

async function emitEvent(name, payload) {
  act(() => fakeSocket.emitFromServer(name, payload));
  await advanceTime(100);
}

function typeMessage(text) {
  return fireEventAsync.changeText(screen.getByLabelText('Message'), text);
}

async function pressButton(name) {
  await fireEventAsync.press(screen.getByRole('button', { name }));
  await advanceTime(100);
}

function getBubbleLabels() {
  return screen
    .queryAllByRole('article')
    .map(bubble => bubble.props['aria-label']);
}

function getSentPayloads() {
  return fakeSocket.emitWithAck.mock.calls.map(([, payload]) => payload);
}

function getReadBodies() {
  return fakeApi.getRequests('post', READ_PATH).map(({ body }) => body);
}

beforeEach(() => {
  jest.useFakeTimers();
  setAppState('active');
  fakeSocket.emitWithAck.mockReturnValue(new Promise(() => {}));
});
afterEach(() => jest.useRealTimers());

describe('history', () => {
  it('labels each sender', async () => {
    await openChat({
      messages: ['customer', 'rider', 'vendor'].map((senderRole, index) =>
        createMessage({ senderRole, sequence: index + 1 }),
      ),
    });

    // The list recycles its cells, so their order in the tree is arbitrary.
    expect(getBubbleLabels().sort()).toEqual([
      'Customer S: Message 1, 19:55',
      'Rider: Message 2, 19:55',
      'You: Message 3, 19:55 · Delivered',
    ]);
  });

  it('separates days once each', async () => {
    await openChat({
      messages: [
        createMessage({ sentAt: '2027-01-09T23:59:00Z' }),
        createMessage({ sequence: 2 }),
        createMessage({ sequence: 3 }),
      ],
    });

    expect(screen.getAllByText('Yesterday')).toHaveLength(1);
    expect(screen.getAllByText('Today')).toHaveLength(1);
  });

  it('fetches a message that only its order reported', async () => {
    await openChat({});
    setMessages([createMessage()]);

    await publishOrder(createOrder({ ...createUnreadFields(), version: 2 }));
    await advanceTime(100);

    expect(getBubbleLabels()).toEqual(['Customer S: Message 1, 19:55']);
  });
});

describe('read state', () => {
  it('marks incoming messages read once', async () => {
    await openChat({
      messages: [createMessage(), createMessage({ sequence: 2 })],
    });

    await advanceTime(25_000);

    expect(getReadBodies()).toEqual([{ upToSequence: 2 }]);
  });

  it('leaves a message unread in the background', async () => {
    setAppState('background');

    await openChat({ messages: [createMessage()] });

    expect(getReadBodies()).toEqual([]);
  });

  it("shows the customer's receipt", async () => {
    await openChat({ messages: [createMessage({ senderRole: 'vendor' })] });

    await emitEvent('chat:read', {
      orderId: 'order-1',
      readerRole: 'customer',
      upToSequence: 1,
      readAt: '2027-01-10T20:00:00Z',
    });

    expect(getBubbleLabels()).toEqual(['You: Message 1, 19:55 · Read']);
  });
});

describe('sending', () => {
  it('shows the trimmed message before the server answers', async () => {
    await openChat({});
    await typeMessage('  Side door \n');

    await pressButton('Send');

    expect(getBubbleLabels()).toEqual(['You: Side door, Sending…']);
    expect(screen.getByLabelText('Message')).toHaveDisplayValue('');
  });

  it('shows one bubble when the event precedes the acknowledgement', async () => {
    await openChat({});
    await pressButton("It's ready");
    const [{ clientId, body }] = getSentPayloads();

    await emitEvent(
      'chat:message',
      createMessage({ senderRole: 'vendor', clientId, body }),
    );

    expect(getBubbleLabels()).toEqual(["You: It's ready, 19:55 · Delivered"]);
  });

  it('sends a double-tapped quick reply once', async () => {
    await openChat({});

    await pressButton("It's ready");
    await pressButton("It's ready");

    expect(getBubbleLabels()).toHaveLength(1);
  });

  it.each([
    ['only spaces', '   ', true],
    ['1,000 emoji', '🍛'.repeat(1000), false],
    ['1,001 characters', 'a'.repeat(1001), true],
  ])('decides whether %s can be sent', async (_, text, disabled) => {
    await openChat({});

    await typeMessage(text);

    expect(
      screen.getByRole('button', { name: 'Send', disabled }),
    ).toBeOnTheScreen();
  });

  it('says how much too long a message is', async () => {
    await openChat({});

    await typeMessage('a'.repeat(1012));

    expect(
      screen.getByText("That's 12 characters too long."),
    ).toBeOnTheScreen();
  });

  it('keeps a draft across a restart', async () => {
    const services = await openChat({});
    await typeMessage('Half a thought');

    stopTestApi();
    await openChat({ services, vendor: null });

    expect(screen.getByLabelText('Message')).toHaveDisplayValue(
      'Half a thought',
    );
  });
});

describe('a refused message', () => {
  beforeEach(async () => {
    fakeSocket.emitWithAck.mockResolvedValue({
      ok: false,
      status: 422,
      error: { code: 'invalid', message: 'Fill this in.', fields: {} },
    });
    await openChat({});
    await pressButton("It's ready");
  });

  it('stays after its banner on the Orders tab is dismissed', async () => {
    await pressButton('Back');
    await pressButton('Dismiss');
    await pressButton('Chat');

    expect(getBubbleLabels()).toEqual([
      "You: It's ready, Not sent. Fill this in.",
    ]);
  });

  it('moves to the composer on Edit', async () => {
    await pressButton('Edit');

    expect(getBubbleLabels()).toEqual([]);
    expect(screen.getByLabelText('Message')).toHaveDisplayValue("It's ready");
  });
});

it('replaces the composer when the chat closes, keeping the draft', async () => {
  await openChat({
    order: createEndedOrder({ chatClosesAt: '2027-01-10T20:00:15Z' }),
  });
  await typeMessage('One more thing');

  await advanceTime(20_000);

  expect(screen.queryByLabelText('Message')).toBeNull();
  expect(screen.getByText('This chat has closed.')).toBeOnTheScreen();
  expect(screen.getByText('Not sent: One more thing')).toBeOnTheScreen();
});
