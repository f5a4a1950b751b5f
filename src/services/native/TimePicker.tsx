import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import DatePicker from 'react-native-date-picker';
import type { TimePickerProps } from '../types';

/** Mount one at a time: on Android, unmounting removes every picker's listener. */
export function TimePicker({
  value,
  utcOffsetMinutes,
  colorScheme,
  accessibilityLabel,
  onChange,
}: TimePickerProps): ReactElement {
  return (
    <DatePicker
      mode="time"
      date={value}
      timeZoneOffsetInMinutes={utcOffsetMinutes}
      // Together these give a 24-hour clock whatever the device's setting.
      locale="en-GB"
      is24hourSource="locale"
      theme={colorScheme}
      accessibilityLabel={accessibilityLabel}
      onDateChange={onChange}
      style={styles.picker}
    />
  );
}

const styles = StyleSheet.create({ picker: { alignSelf: 'center' } });
