import { formatCount } from '@utils/text';
import type { QueuedAction } from './queueStore';

/** "1 tap", "2 messages" or "2 taps and 1 message". Empty for no actions. */
export function formatActionCount(actions: QueuedAction[]): string {
  const messageCount = actions.filter(({ type }) => type === 'chat').length;
  const tapCount = actions.length - messageCount;
  return [
    tapCount > 0 && formatCount(tapCount, 'tap'),
    messageCount > 0 && formatCount(messageCount, 'message'),
  ]
    .filter(Boolean)
    .join(' and ');
}

export function formatRefusalTitle({ type, orderLabel }: QueuedAction): string {
  return type === 'chat'
    ? `Your message about ${orderLabel} wasn't sent.`
    : `${orderLabel} wasn't marked ${type}.`;
}
