import { useClock, useNow } from '@api/serverClock';
import { makeStyles } from '@app/theme';
import {
  ChipGroup,
  createOptions,
  FieldError,
  PressableScale,
  Row,
  SegmentedControl,
  Text,
} from '@components/ui';
import { formatDuration, formatTime, HOUR_MS } from '@utils/time';
import {
  findWindowError,
  isEndOfDay,
  resolveWindow,
} from '../collectionWindow';
import { STATUS_INTERVAL_MS } from '../listingStatus';
import { useSheet } from '../hooks/useSheet';
import { FULFILMENT_LABELS } from '../listingDraft';
import type { DraftFieldsProps } from './draftFieldsProps';
import { TimeSheet } from './TimeSheet';
import type { WindowBoundary } from './TimeSheet';

const FULFILMENT_OPTIONS = createOptions(FULFILMENT_LABELS);
const DURATION_OPTIONS = [0.5, 1, 2, 3].map(hours => ({
  value: hours * HOUR_MS,
  label: formatDuration(hours * HOUR_MS),
}));

interface TimeButtonProps {
  label: string;
  value: string;
  isInvalid?: boolean;
  onPress(): void;
}

function TimeButton({ label, value, isInvalid, onPress }: TimeButtonProps) {
  const styles = useStyles();

  return (
    <PressableScale
      aria-label={`${label} ${value}`}
      style={[styles.time, isInvalid && styles.invalid]}
      onPress={onPress}
    >
      <Text variant="caption" tone="secondary">
        {label}
      </Text>
      <Text variant="h3" tabular maxFontSizeMultiplier={1.4}>
        {value}
      </Text>
    </PressableScale>
  );
}

export function CollectionFields({ draft, onChange }: DraftFieldsProps) {
  const clock = useClock();
  const now = useNow(STATUS_INTERVAL_MS);
  const sheet = useSheet<WindowBoundary>();
  const window = resolveWindow(draft, now, clock);
  const error = isEndOfDay(now, clock)
    ? undefined
    : findWindowError(window, clock);

  return (
    <>
      <Text variant="h4">Collection</Text>
      <Row gap="sm">
        <TimeButton
          label="From"
          value={window.startsNow ? 'Now' : formatTime(window.start)}
          onPress={() => sheet.open('start')}
        />
        <TimeButton
          label="Until"
          value={formatTime(window.end)}
          isInvalid={error !== undefined}
          onPress={() => sheet.open('end')}
        />
      </Row>
      <FieldError message={error} />
      <ChipGroup
        label="Collection lasts"
        isLabelHidden
        isStretched
        options={DURATION_OPTIONS}
        value={draft.endMs === null ? draft.durationMs : null}
        onChange={durationMs => onChange({ durationMs, endMs: null })}
      />
      <SegmentedControl
        label="Collect or delivery"
        options={FULFILMENT_OPTIONS}
        value={draft.fulfilment}
        onChange={fulfilment => onChange({ fulfilment })}
      />
      {sheet.subject && (
        <TimeSheet
          key={sheet.key}
          isVisible={sheet.isVisible}
          boundary={sheet.subject}
          initialTime={window[sheet.subject]}
          onChange={timeMs =>
            onChange(
              sheet.subject === 'start'
                ? { startMs: timeMs }
                : { endMs: timeMs },
            )
          }
          onClose={sheet.close}
        />
      )}
    </>
  );
}

const useStyles = makeStyles(({ colors, radii, spacing, tones }) => ({
  time: {
    flex: 1,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.input,
    borderWidth: 1.5,
    borderColor: 'transparent',
    backgroundColor: colors.page,
  },
  invalid: { borderColor: tones.danger.foreground },
}));
