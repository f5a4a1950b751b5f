import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { useState } from 'react';
import { useClock, useNow } from '@api/serverClock';
import {
  Button,
  Card,
  CheckIndicator,
  Divider,
  PressableScale,
} from '@components/ui';
import { describeWindow, isEndOfDay, resolveWindow } from '../collectionWindow';
import { STATUS_INTERVAL_MS } from '../listingStatus';
import { findDraftError } from '../listingDraft';
import { PriceField, QuantityField } from './AmountFields';
import { CollectionFields } from './CollectionFields';
import { DescriptionField } from './DescriptionField';
import type { DraftFieldsProps } from './draftFieldsProps';
import { ListingSummary } from './ListingSummary';

interface DraftCardProps extends DraftFieldsProps {
  isIncluded: boolean;
  onToggle(): void;
}

/** One draft of a batch. Its other fields open on request, or when one is invalid. */
export function DraftCard({ isIncluded, onToggle, ...fields }: DraftCardProps) {
  const { dish, pricePence } = fields.draft;
  const clock = useClock();
  const now = useNow(STATUS_INTERVAL_MS);
  const [isExpanded, setIsExpanded] = useState(false);
  const window = resolveWindow(fields.draft, now, clock);
  const error = findDraftError(fields.draft, now, clock);
  if (error && !isExpanded && !isEndOfDay(now, clock)) {
    setIsExpanded(true);
  }

  return (
    <Card role="group" aria-label={dish.name}>
      <PressableScale
        role="checkbox"
        aria-checked={isIncluded}
        onPress={onToggle}
      >
        <ListingSummary
          dish={dish}
          pricePence={pricePence}
          menuPricePence={dish.menuPricePence}
          detail={describeWindow(window.start, window.end, now)}
          trailing={<CheckIndicator isChecked={isIncluded} />}
        />
      </PressableScale>
      {isIncluded && (
        <>
          <QuantityField {...fields} />
          {isExpanded && (
            <>
              <Divider />
              <PriceField {...fields} />
              <Divider />
              <CollectionFields {...fields} />
              <DescriptionField {...fields} />
            </>
          )}
          <Button
            label={isExpanded ? 'Show less' : 'Edit price and times'}
            icon={isExpanded ? ChevronUp : ChevronDown}
            variant="secondary"
            size="small"
            onPress={() => setIsExpanded(!isExpanded)}
          />
        </>
      )}
    </Card>
  );
}
