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
