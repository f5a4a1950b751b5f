import { postMessage } from '@api/endpoints/chat';
import type { ChatMessage } from '@api/endpoints/chat';
import { postOrderCollected, postOrderReady } from '@api/endpoints/orders';
import type { Order } from '@api/endpoints/orders';
import { ApiError } from '@api/errors';
import { emitSocketEvent, isSocketConnected } from '@api/socket';
import type { Schemas } from '@api/types';
import type { QueuedAction } from './queueStore';

type ChatAcknowledgement =
  | { ok: true; data: ChatMessage }
  | { ok: false; status: number; error: Schemas['Error'] };

/** The resource that the server returned for an accepted action. */
export interface ActionResult {
  order?: Order;
  message?: ChatMessage;
}

async function sendMessage(payload: Schemas['ChatSend']): Promise<ChatMessage> {
  // A network can block websockets, and every later action waits for this one.
  if (!isSocketConnected()) {
    const { orderId, ...body } = payload;
    return postMessage(orderId, body);
  }
  const acknowledgement = await emitSocketEvent<ChatAcknowledgement>(
    'chat:send',
    payload,
  );
  if (!acknowledgement.ok) {
    throw new ApiError(acknowledgement.status, acknowledgement.error);
  }
  return acknowledgement.data;
}

/** Every request is idempotent, so an action with a lost response can be resent. */
export async function sendAction(action: QueuedAction): Promise<ActionResult> {
  const { id: clientId, orderId, occurredAt } = action;
  switch (action.type) {
    case 'ready':
      return { order: await postOrderReady(orderId, { occurredAt }) };
    case 'collected': {
      const { pickupCode } = action;
      return {
        order: await postOrderCollected(orderId, { pickupCode, occurredAt }),
      };
    }
    case 'chat': {
      const { body } = action;
      return {
        message: await sendMessage({ orderId, clientId, body, occurredAt }),
      };
    }
  }
}
