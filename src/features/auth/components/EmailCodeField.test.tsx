import { act, screen } from '@testing-library/react-native';
import { fakeApi } from '@testing/fakeApi';
import { renderWithProviders } from '@testing/renderWithProviders';
import { pressButton } from '@testing/userActions';
import { EmailCodeField } from './EmailCodeField';

async function renderAndWait(seconds) {
  await renderWithProviders(
    <EmailCodeField email="chef@example.com" value="" onChange={() => {}} />,
    { vendor: null },
  );
  await act(() => jest.advanceTimersByTimeAsync(seconds * 1000));
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it('offers no resend during the countdown', async () => {
  await renderAndWait(12);

  expect(screen.getByText('Send a new code in 18 s')).toBeOnTheScreen();
  expect(screen.queryByRole('button')).toBeNull();
});

it('resends the code and restarts the countdown', async () => {
  fakeApi.respond('post', '/auth/code');
  await renderAndWait(45);

  await pressButton('Send a new code');

  expect(await screen.findByText('Send a new code in 30 s')).toBeOnTheScreen();
  expect(fakeApi.getRequests('post', '/auth/code')[0].body).toEqual({
    email: 'chef@example.com',
  });
});

it('shows the rate limit message', async () => {
  fakeApi.reject('post', '/auth/code', 429, { message: 'Too many codes.' });
  await renderAndWait(30);

  await pressButton('Send a new code');

  expect(await screen.findByText('Too many codes.')).toBeOnTheScreen();
});
