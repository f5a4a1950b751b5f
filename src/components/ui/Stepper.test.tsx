import { fireEvent, render, screen } from '@testing-library/react-native';

import { Stepper } from './Stepper';

function renderStepper(props) {
  const onChange = jest.fn();
  render(
    <Stepper
      label="price"
      min={180}
      max={630}
      step={10}
      onChange={onChange}
      {...props}
    />,
  );
  return onChange;
}

it.each([
  ['Increase price', 450, 460],
  ['Decrease price', 450, 440],
  ['Increase price', 625, 630],
  ['Decrease price', 185, 180],
  ['Decrease price', 900, 630],
])('"%s" changes %i to %i', (name, value, expected) => {
  const onChange = renderStepper({ value });

  fireEvent.press(screen.getByRole('button', { name }));

  expect(onChange).toHaveBeenCalledWith(expected);
});

it.each([
  ['Decrease price', 180],
  ['Increase price', 630],
])('disables "%s" at %i', (name, value) => {
  renderStepper({ value });

  expect(screen.getByRole('button', { name })).toBeDisabled();
});

it('calls onLimitPress instead of onChange at min', () => {
  const onLimitPress = jest.fn();
  const onChange = renderStepper({ value: 180, onLimitPress });

  fireEvent.press(screen.getByRole('button', { name: 'Decrease price' }));

  expect(onLimitPress).toHaveBeenCalledWith('min');
  expect(onChange).not.toHaveBeenCalled();
});
