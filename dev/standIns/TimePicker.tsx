import React, { useLayoutEffect, useRef } from 'react';
import type { CSSProperties } from 'react';

import type { TimePickerProps } from '@services/types';

const ROW_HEIGHT = 40;
const MINUTE_MS = 60_000;

interface WheelProps {
  label: string;
  optionCount: number;
  selectedIndex: number;
  onSelect(index: number): void;
}

function Wheel({ label, optionCount, selectedIndex, onSelect }: WheelProps) {
  const listRef = useRef<HTMLDivElement>(null);

  useLayoutEffect(() => {
    const list = listRef.current!;
    const scrollToSelection = () => {
      list.scrollTop = selectedIndex * ROW_HEIGHT;
    };
    scrollToSelection();
    // Inside a modal, the list has no layout yet when it mounts.
    const observer = new ResizeObserver(scrollToSelection);
    observer.observe(list);
    return () => observer.disconnect();
  }, [selectedIndex]);

  function selectCenteredOption() {
    const index = Math.round(listRef.current!.scrollTop / ROW_HEIGHT);
    if (index !== selectedIndex) {
      onSelect(index);
    }
  }

  return (
    <div
      ref={listRef}
      role="listbox"
      aria-label={label}
      style={styles.wheel}
      onScrollEnd={selectCenteredOption}
    >
      {Array.from({ length: optionCount }, (_, index) => (
        <div
          key={index}
          role="option"
          aria-selected={index === selectedIndex}
          style={styles.option}
          onClick={() => onSelect(index)}
        >
          {String(index).padStart(2, '0')}
        </div>
      ))}
    </div>
  );
}

export function TimePicker({
  value,
  utcOffsetMinutes,
  colorScheme,
  accessibilityLabel,
  onChange,
}: TimePickerProps) {
  const offsetMs = utcOffsetMinutes * MINUTE_MS;
  const displayedTime = new Date(value.getTime() + offsetMs);
  const hour = displayedTime.getUTCHours();
  const minute = displayedTime.getUTCMinutes();

  function selectTime(newHour: number, newMinute: number) {
    const timestamp = new Date(displayedTime).setUTCHours(
      newHour,
      newMinute,
      0,
      0,
    );
    onChange(new Date(timestamp - offsetMs));
  }

  return (
    <div
      role="group"
      aria-label={accessibilityLabel}
      style={{ ...styles.picker, ...styles[colorScheme] }}
    >
      <div style={styles.selectionBand} />
      <Wheel
        label="Hour"
        optionCount={24}
        selectedIndex={hour}
        onSelect={newHour => selectTime(newHour, minute)}
      />
      <Wheel
        label="Minute"
        optionCount={60}
        selectedIndex={minute}
        onSelect={newMinute => selectTime(hour, newMinute)}
      />
    </div>
  );
}

const styles = {
  picker: {
    position: 'relative',
    display: 'flex',
    justifyContent: 'center',
    alignSelf: 'stretch',
    minWidth: 220,
    font: '23px Figtree-Medium',
    fontVariantNumeric: 'tabular-nums',
  },
  light: { color: '#111111' },
  dark: { color: '#FFFFFF' },
  selectionBand: {
    position: 'absolute',
    inset: `${ROW_HEIGHT * 2}px 12px`,
    borderRadius: 10,
    background: 'rgba(127, 127, 127, 0.16)',
  },
  wheel: {
    position: 'relative',
    boxSizing: 'border-box',
    width: 72,
    height: ROW_HEIGHT * 5,
    padding: `${ROW_HEIGHT * 2}px 0`,
    overflowY: 'scroll',
    scrollSnapType: 'y mandatory',
    maskImage:
      'linear-gradient(transparent, #0008 38%, #000 42% 58%, #0008 62%, transparent)',
  },
  option: {
    lineHeight: `${ROW_HEIGHT}px`,
    textAlign: 'center',
    scrollSnapAlign: 'center',
    cursor: 'pointer',
  },
} satisfies Record<string, CSSProperties>;
