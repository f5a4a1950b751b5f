import Lock from 'lucide-react-native/icons/lock';
import { Banner, Text } from '@components/ui';
import { useDraft } from '../draftStore';

interface ClosedNoticeProps {
  orderId: string;
}

/** Replaces the composer, and keeps any unsent text available to copy. */
export function ClosedNotice({ orderId }: ClosedNoticeProps) {
  const draft = useDraft(orderId).trim();

  return (
    <>
      {draft !== '' && (
        <Text tone="secondary" numberOfLines={4} selectable>
          {`Not sent: ${draft}`}
        </Text>
      )}
      <Banner
        tone="neutral"
        icon={Lock}
        title="This chat has closed."
        message="Chats are read-only from 24 hours after the order ends."
      />
    </>
  );
}
