import Moon from 'lucide-react-native/icons/moon';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useConnectionStatus } from '@api/connectionStatus';
import { useClock, useNow } from '@api/serverClock';
import { Banner, Button, Row, Text } from '@components/ui';
import { formatPence } from '@utils/money';
import { formatCount } from '@utils/text';
import { END_OF_DAY_MESSAGE, isEndOfDay } from '../collectionWindow';
import { STATUS_INTERVAL_MS } from '../listingStatus';
import { calculateMaxEarnings } from '../listingDraft';
import type { ListingDraft } from '../listingDraft';
import {
  EarningsText,
  formatEarningsEach,
  MAX_EARNINGS_FONT_SCALE,
} from './EarningsText';

interface PostFooterProps {
  drafts: ListingDraft[];
  isPosting: boolean;
  onPost(): void;
}

function Earnings({ drafts }: { drafts: ListingDraft[] }) {
  const isSingle = drafts.length === 1;
  const total = formatPence(
    drafts.reduce((sum, draft) => sum + calculateMaxEarnings(draft), 0),
  );
  const portionCount = drafts.reduce((sum, draft) => sum + draft.quantity, 0);

  return (
    <Row wrap spaceBetween gap="xs">
      <EarningsText
        amount={
          isSingle ? formatEarningsEach(drafts[0].pricePence) : `up to ${total}`
        }
      />
      <Text
        tone="secondary"
        tabular
        maxFontSizeMultiplier={MAX_EARNINGS_FONT_SCALE}
      >
        {isSingle ? `up to ${total}` : formatCount(portionCount, 'portion')}
      </Text>
    </Row>
  );
}

function getPostLabel(drafts: ListingDraft[]): string {
  if (drafts.length === 0) {
    return 'Choose what to post';
  }
  return drafts.length === 1
    ? `Post ${formatCount(drafts[0].quantity, 'portion')}`
    : `Post ${formatCount(drafts.length, 'listing')}`;
}

export function PostFooter({ drafts, isPosting, onPost }: PostFooterProps) {
  const isOffline = useConnectionStatus() === 'offline';
  const isTooLate = isEndOfDay(useNow(STATUS_INTERVAL_MS), useClock());

  function renderStatus() {
    if (isOffline) {
      return (
        <Banner
          icon={WifiOff}
          title="Offline."
          message="Posting needs a connection. Your draft stays here."
        />
      );
    }
    if (isTooLate) {
      return <Banner icon={Moon} message={END_OF_DAY_MESSAGE} />;
    }
    return drafts.length > 0 && <Earnings drafts={drafts} />;
  }

  return (
    <>
      {renderStatus()}
      <Button
        label={getPostLabel(drafts)}
        loading={isPosting}
        disabled={isTooLate || drafts.length === 0}
        onPress={onPost}
      />
    </>
  );
}
