import { act, screen } from '@testing-library/react-native';
import { Text } from 'react-native';
import { createClock } from '@testing/factories';
import { fakeApi } from '@testing/fakeApi';
import { renderWithProviders } from '@testing/renderWithProviders';
import { formatTime, MINUTE_MS } from '@utils/time';
import { queryClient } from './queryClient';
import { useClock, useNow } from './serverClock';

function ClockText() {
  return <Text>{`${useClock().today} ${formatTime(useNow(MINUTE_MS))}`}</Text>;
}

const advanceTime = durationMs =>
  act(() => jest.advanceTimersByTimeAsync(durationMs));

async function renderAcrossMidnight() {
  await renderWithProviders(ClockText, {
    clock: createClock({ now: '2027-01-10T23:59:00Z' }),
  });
  queryClient.setQueryData(['listings'], []);
  fakeApi.respond(
    'get',
    '/clock',
    createClock({
      now: '2027-01-11T00:00:00Z',
      today: '2027-01-11',
      dayEnd: '2027-01-12T00:00:00Z',
    }),
  );
  await advanceTime(MINUTE_MS + 100);
}

beforeEach(() => jest.useFakeTimers({ now: new Date('2020-05-01T08:00:00Z') }));
afterEach(() => jest.useRealTimers());

it("follows the server's time when the device clock is wrong", async () => {
  await renderWithProviders(ClockText);

  await advanceTime(2 * MINUTE_MS);

  expect(screen.getByText('2027-01-10 20:02')).toBeOnTheScreen();
});

it('applies a new offset before the next tick', async () => {
  await renderWithProviders(ClockText);
  fakeApi.respond(
    'get',
    '/clock',
    createClock({ now: '2027-01-10T21:30:00Z' }),
  );

  await act(() => queryClient.invalidateQueries());
  await advanceTime(100);

  expect(screen.getByText('2027-01-10 21:30')).toBeOnTheScreen();
});

it('fetches the new day at midnight', async () => {
  await renderAcrossMidnight();

  expect(screen.getByText('2027-01-11 00:00')).toBeOnTheScreen();
});

it('invalidates other queries when the day changes', async () => {
  await renderAcrossMidnight();

  expect(queryClient.getQueryState(['listings']).isInvalidated).toBe(true);
});
