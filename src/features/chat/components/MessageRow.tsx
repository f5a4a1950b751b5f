import { StyleSheet, View } from 'react-native';
import type { Order } from '@api/endpoints/orders';
import { useClock } from '@api/serverClock';
import { spacing } from '@app/theme';
import { Button, Row, Text } from '@components/ui';
import { removeRefusedAction } from '@features/actionQueue/queueStore';
import { formatIsoDate, formatRelativeDate } from '@utils/time';
import type { ChatRow } from '../chatRows';
import { formatSender } from '../chatText';
import { appendToDraft } from '../draftStore';
import { MessageBubble } from './MessageBubble';

interface MessageRowProps extends ChatRow {
  order: Order;
  isClosed: boolean;
}

/** Only mounted rows format dates, so a long thread costs no more to update. */
export function MessageRow({
  entry,
  previousEntry,
  order,
  isClosed,
}: MessageRowProps) {
  const { dayStart } = useClock();
  const senderName = formatSender(order, entry.senderRole);
  const isNewDay =
    !previousEntry ||
    formatIsoDate(previousEntry.sentAt) !== formatIsoDate(entry.sentAt);
  const isNewSender = isNewDay || previousEntry.senderRole !== entry.senderRole;

  function editRefusedMessage(): void {
    appendToDraft(order.id, entry.body);
    removeRefusedAction(entry.id);
  }

  return (
    <View style={[styles.row, isNewSender && styles.firstRow]}>
      {isNewDay && (
        <Text
          variant="caption"
          tone="secondary"
          align="center"
          style={styles.day}
        >
          {formatRelativeDate(entry.sentAt, new Date(dayStart))}
        </Text>
      )}
      {isNewSender && entry.status === 'incoming' && (
        <Text
          aria-hidden
          variant="caption"
          weight="semiBold"
          tone={entry.senderRole === 'rider' ? 'info' : 'secondary'}
          style={styles.sender}
        >
          {senderName}
        </Text>
      )}
      <MessageBubble entry={entry} senderName={senderName} />
      {entry.status === 'refused' && (
        <Row wrap gap="xs" style={styles.actions}>
          <Button
            label="Delete"
            variant="dangerText"
            size="small"
            onPress={() => removeRefusedAction(entry.id)}
          />
          {!isClosed && (
            <Button
              label="Edit"
              variant="text"
              size="small"
              onPress={editRefusedMessage}
            />
          )}
        </Row>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    gap: spacing.xs,
    paddingTop: spacing.xs,
    paddingHorizontal: spacing.gutter,
  },
  firstRow: { paddingTop: 10 },
  day: { paddingVertical: spacing.xs },
  sender: { paddingLeft: 14 },
  actions: { justifyContent: 'flex-end' },
});
