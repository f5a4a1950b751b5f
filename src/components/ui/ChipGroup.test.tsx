import { fireEvent, render, screen } from '@testing-library/react-native';

import { ChipGroup } from './ChipGroup';

const options = [
  { value: 'eggs', label: 'Eggs' },
  { value: 'milk', label: 'Milk' },
];

it('replaces a single selection', () => {
  const onChange = jest.fn();
  render(
    <ChipGroup
      label="Contains"
      options={options}
      value="eggs"
      onChange={onChange}
    />,
  );

  fireEvent.press(screen.getByRole('radio', { name: 'Milk' }));

  expect(onChange).toHaveBeenCalledWith('milk');
});

it.each([
  ['Milk', ['eggs', 'milk']],
  ['Eggs', []],
])('toggles %s in a multiple selection', (name, expected) => {
  const onChange = jest.fn();
  render(
    <ChipGroup
      multiple
      label="Contains"
      options={options}
      value={['eggs']}
      onChange={onChange}
    />,
  );

  fireEvent.press(screen.getByRole('checkbox', { name }));

  expect(onChange).toHaveBeenCalledWith(expected);
});
