import { useState } from 'react';
import { useClock, useNow } from '@api/serverClock';
import { useTheme } from '@app/theme';
import { Button, FieldError, Sheet } from '@components/ui';
import { useServices } from '@services/ServicesContext';
import { formatTime } from '@utils/time';
import { convertTimeOfDay, hasMinutePassed } from '../collectionWindow';
import { STATUS_INTERVAL_MS } from '../listingStatus';

export type WindowBoundary = 'start' | 'end';

interface TimeSheetProps {
  isVisible: boolean;
  boundary: WindowBoundary;
  initialTime: Date;
  /** Receives epoch milliseconds, or null for a start of now. */
  onChange(timeMs: number | null): void;
  onClose(): void;
}

export function TimeSheet({
  isVisible,
  boundary,
  initialTime,
  onChange,
  onClose,
}: TimeSheetProps) {
  const { TimePicker } = useServices();
  const { isDark } = useTheme();
  const clock = useClock();
  const now = useNow(STATUS_INTERVAL_MS);
  const [timeOfDay, setTimeOfDay] = useState(formatTime(initialTime));
  const timeMs = convertTimeOfDay(timeOfDay, clock);
  const isStart = boundary === 'start';
  const isPastStart = isStart && hasMinutePassed(timeMs, now);
  const title = isStart ? 'Collect from' : 'Collect until';

  function save(value: number | null): void {
    onChange(value);
    onClose();
  }

  return (
    <Sheet
      isVisible={isVisible}
      title={title}
      subtitle="Today, for 15 minutes to 4 hours"
      footer={
        <>
          <Button
            label={`${isStart ? 'Start' : 'End'} at ${timeOfDay}`}
            disabled={isPastStart}
            onPress={() => save(timeMs)}
          />
          {isStart && (
            <Button
              label="Start now"
              variant="secondary"
              onPress={() => save(null)}
            />
          )}
        </>
      }
      onClose={onClose}
    >
      {/* The picker's offset is fixed, but London's can change during the day,
          so the picker edits the time of day as if it were UTC. */}
      <TimePicker
        value={new Date(`${clock.today}T${timeOfDay}:00Z`)}
        utcOffsetMinutes={0}
        colorScheme={isDark ? 'dark' : 'light'}
        accessibilityLabel={title}
        onChange={value => setTimeOfDay(value.toISOString().slice(11, 16))}
      />
      <FieldError
        align="center"
        message={isPastStart ? 'That time has already passed today.' : null}
      />
    </Sheet>
  );
}
