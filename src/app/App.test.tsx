import { QueryObserver } from '@tanstack/react-query';
import {
  act,
  fireEventAsync,
  renderAsync,
  screen,
} from '@testing-library/react-native';
import { Text } from 'react-native';
import { queryClient } from '@api/queryClient';
import { startSession } from '@api/session';
import { createVendor } from '@testing/factories';
import { fakeApi } from '@testing/fakeApi';
import { fakeSocket } from '@testing/fakeSocket';
import { renderApp } from '@testing/renderApp';
import { renderWithProviders } from '@testing/renderWithProviders';
import { startTestApi } from '@testing/testApi';
import { App } from './App';
import { ErrorBoundary } from './ErrorBoundary';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it('explains a sign-out that the server caused', async () => {
  await renderApp();

  await act(async () => fakeSocket.refuseHandshake('unauthenticated'));

  expect(await screen.findByText(/You've been signed out/)).toBeOnTheScreen();
});

it('opens on retry when nothing was cached and the server was unreachable', async () => {
  const services = await startTestApi({ vendor: null });
  await startSession('test-token', 'vendor-1');
  fakeApi.setReachable(false);
  await renderAsync(<App services={services} />);
  const retryButton = await screen.findByRole('button', { name: 'Try again' });
  fakeApi.setReachable(true);
  fakeApi.respond('get', '/me', createVendor());

  await fireEventAsync.press(retryButton);

  expect(await screen.findByRole('tab', { name: 'More' })).toBeOnTheScreen();
});

it('recovers from cached data that fails to render', async () => {
  const consoleError = jest
    .spyOn(console, 'error')
    .mockImplementation(() => {});
  function DishCount() {
    const { dishes } = queryClient.getQueryData(['menu']) ?? { dishes: [] };
    return <Text>{dishes.length} dishes</Text>;
  }
  queryClient.setQueryData(['menu'], { dishes: null });
  await renderWithProviders(
    <ErrorBoundary>
      <DishCount />
    </ErrorBoundary>,
    { vendor: null },
  );

  await fireEventAsync.press(
    screen.getByRole('button', { name: 'Reload everything' }),
  );

  expect(screen.getByText('0 dishes')).toBeOnTheScreen();
  consoleError.mockRestore();
});

it('keeps observers outside React attached after Reload everything', async () => {
  const consoleError = jest
    .spyOn(console, 'error')
    .mockImplementation(() => {});
  function BrokenScreen() {
    throw new Error('BrokenScreen failed to render');
  }
  const observer = new QueryObserver(queryClient, {
    queryKey: ['orders'],
    queryFn: () => [],
  });
  const unsubscribe = observer.subscribe(() => {});
  await renderWithProviders(
    <ErrorBoundary>
      <BrokenScreen />
    </ErrorBoundary>,
    { vendor: null },
  );

  await fireEventAsync.press(
    screen.getByRole('button', { name: 'Reload everything' }),
  );
  queryClient.setQueryData(['orders'], ['order-1']);

  expect(observer.getCurrentResult().data).toEqual(['order-1']);
  unsubscribe();
  consoleError.mockRestore();
});
