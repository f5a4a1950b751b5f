import { fireEvent, render, screen } from '@testing-library/react-native';
import { TimePicker } from './TimePicker';

jest.mock('react-native-date-picker', () => 'DatePicker');

function renderPicker(onChange = jest.fn()) {
  render(
    <TimePicker
      value={new Date('2027-06-07T19:00:00Z')}
      utcOffsetMinutes={60}
      colorScheme="light"
      accessibilityLabel="Until"
      onChange={onChange}
    />,
  );
  return screen.getByLabelText('Until');
}

it('shows a 24-hour clock at the given offset', () => {
  expect(renderPicker().props).toMatchObject({
    timeZoneOffsetInMinutes: 60,
    locale: 'en-GB',
    is24hourSource: 'locale',
  });
});

it('reports the chosen time', () => {
  const onChange = jest.fn();
  const chosenTime = new Date('2027-06-07T20:15:00Z');

  fireEvent(renderPicker(onChange), 'dateChange', chosenTime);

  expect(onChange).toHaveBeenCalledWith(chosenTime);
});
