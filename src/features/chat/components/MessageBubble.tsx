import { View } from 'react-native';
import { makeStyles } from '@app/theme';
import { Text } from '@components/ui';
import { useIsQueueDelayed } from '@features/actionQueue/hooks/useActionQueue';
import { formatTime } from '@utils/time';
import type { ChatEntry } from '../chatRows';

const TEXT_TONES = {
  incoming: 'primary',
  outgoing: 'onBrand',
  refused: 'danger',
} as const;

function formatDelivery(entry: ChatEntry, isQueueDelayed: boolean): string {
  switch (entry.status) {
    case 'incoming':
      return formatTime(entry.sentAt);
    case 'pending':
      return isQueueDelayed ? 'Waiting to send' : 'Sending…';
    case 'delivered':
      return `${formatTime(entry.sentAt)} · Delivered`;
    case 'read':
      return `${formatTime(entry.sentAt)} · Read`;
    case 'refused':
      return `Not sent. ${entry.refusalReason}`;
  }
}

interface MessageBubbleProps {
  entry: ChatEntry;
  senderName: string;
}

export function MessageBubble({ entry, senderName }: MessageBubbleProps) {
  const styles = useStyles();
  const delivery = formatDelivery(entry, useIsQueueDelayed());
  const side = entry.status === 'incoming' ? 'incoming' : 'outgoing';
  const isRefused = entry.status === 'refused';
  const tone = TEXT_TONES[isRefused ? 'refused' : side];

  return (
    <View
      accessible
      role="article"
      aria-label={`${senderName}: ${entry.body}, ${delivery}`}
      style={[styles.bubble, styles[side], isRefused && styles.refused]}
    >
      <Text variant="bodyLarge" tone={tone} selectable>
        {entry.body}
      </Text>
      <Text
        variant="caption"
        tone={side === 'incoming' ? 'secondary' : tone}
        align={side === 'incoming' ? undefined : 'right'}
      >
        {delivery}
      </Text>
    </View>
  );
}

const useStyles = makeStyles(({ colors, spacing, tones }) => ({
  bubble: {
    maxWidth: '82%',
    gap: 2,
    paddingVertical: 10,
    paddingHorizontal: 14,
    borderRadius: spacing.xl,
  },
  incoming: {
    alignSelf: 'flex-start',
    borderBottomLeftRadius: 6,
    backgroundColor: colors.surface,
  },
  outgoing: {
    alignSelf: 'flex-end',
    borderBottomRightRadius: 6,
    backgroundColor: colors.brand,
  },
  refused: { backgroundColor: tones.danger.background },
}));
