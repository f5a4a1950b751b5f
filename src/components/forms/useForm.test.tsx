import { fireEventAsync, screen } from '@testing-library/react-native';
import Joi from 'joi';
import { ApiError, createConnectionError } from '@api/errors';
import { Button, TextField } from '@components/ui';
import { renderWithProviders } from '@testing/renderWithProviders';
import { useForm } from './useForm';
import { priceSchema } from './validation';

const schema = Joi.object({ price: priceSchema });
const priceRefusal = new ApiError(422, {
  code: 'invalid_input',
  message: 'Check the form.',
  fields: { pricePence: ['That price is too high.'] },
});

function PriceForm({ onSubmit }) {
  const form = useForm({
    initialValues: { price: '' },
    schema,
    onSubmit,
    serverFieldNames: { pricePence: 'price' },
  });
  return (
    <>
      <TextField label="Price" {...form.getInputProps('price')} />
      <Button label="Save" onPress={form.submit} />
    </>
  );
}

const getInput = () => screen.getByLabelText('Price');
const pressSave = () =>
  fireEventAsync.press(screen.getByRole('button', { name: 'Save' }));

async function submitPrice(text, onSubmit = jest.fn()) {
  await renderWithProviders(<PriceForm onSubmit={onSubmit} />);
  await fireEventAsync.changeText(getInput(), text);
  await pressSave();
  return onSubmit;
}

it('submits the converted values', async () => {
  const onSubmit = await submitPrice('£9,50');

  expect(onSubmit.mock.calls[0][0]).toEqual({ price: 950 });
});

it.each([
  [' ', 'Enter a price.'],
  ['1,234', 'Enter a price in pounds and pence, like 4.50.'],
])('shows an error instead of submitting %j', async (text, expected) => {
  const onSubmit = await submitPrice(text);

  expect(screen.getByText(expected)).toBeOnTheScreen();
  expect(onSubmit).not.toHaveBeenCalled();
});

it('ignores a second press during a submission', async () => {
  const onSubmit = await submitPrice(
    '9',
    jest.fn(() => new Promise(() => {})),
  );

  await pressSave();

  expect(onSubmit).toHaveBeenCalledTimes(1);
});

it("keeps a server's field error after blur", async () => {
  await submitPrice('900', jest.fn().mockRejectedValue(priceRefusal));

  await fireEventAsync(getInput(), 'blur');

  expect(screen.getByText('That price is too high.')).toBeOnTheScreen();
});

it("removes a server's field error when the value changes", async () => {
  await submitPrice('900', jest.fn().mockRejectedValue(priceRefusal));

  await fireEventAsync.changeText(getInput(), '9');

  expect(screen.queryByText('That price is too high.')).toBeNull();
});

it('shows any other error in a toast and keeps the input', async () => {
  await submitPrice('9', jest.fn().mockRejectedValue(createConnectionError()));

  expect(screen.getByText(/can't reach Nowtleft/)).toBeOnTheScreen();
  expect(getInput()).toHaveDisplayValue('9');
});
