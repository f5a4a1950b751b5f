import { fireEvent, render, screen } from '@testing-library/react-native';

import { CodeField } from './CodeField';

it.each([' 123 456\n', '123-456', 'Your code is 123456', '1234567'])(
  'extracts six digits from %j',
  text => {
    const onChange = jest.fn();
    render(<CodeField label="Code" length={6} value="" onChange={onChange} />);

    fireEvent.changeText(screen.getByLabelText('Code'), text);

    expect(onChange).toHaveBeenCalledWith('123456');
  },
);

it('replaces existing digits with a whole pasted code', () => {
  const onChange = jest.fn();
  render(
    <CodeField label="Code" value="000000" length={6} onChange={onChange} />,
  );

  fireEvent.changeText(screen.getByLabelText('Code'), '000000123 456');

  expect(onChange).toHaveBeenCalledWith('123456');
});
