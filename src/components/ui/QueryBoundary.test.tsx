import { fireEvent, render, screen } from '@testing-library/react-native';

import { useConnectionStore } from '@api/connectionStatus';

import { QueryBoundary } from './QueryBoundary';
import { Text } from './Text';

function renderBoundary({ isNetworkOnline = true, ...queryState }) {
  useConnectionStore.setState({ isNetworkOnline });
  const query = {
    data: undefined,
    isError: false,
    fetchStatus: 'idle',
    refetch: jest.fn(),
    ...queryState,
  };
  render(
    <QueryBoundary query={query}>{name => <Text>{name}</Text>}</QueryBoundary>,
  );
  return query;
}

it('shows a skeleton during the first fetch', () => {
  renderBoundary({ fetchStatus: 'fetching' });

  expect(
    screen.getByRole('progressbar', { name: 'Loading' }),
  ).toBeOnTheScreen();
});

it('shows the offline state when the first fetch fails with no network', () => {
  renderBoundary({ isError: true, isNetworkOnline: false });

  expect(screen.getByText("You're offline")).toBeOnTheScreen();
});

it('refetches from the error state', () => {
  const query = renderBoundary({ isError: true });

  fireEvent.press(screen.getByRole('button', { name: 'Try again' }));

  expect(query.refetch).toHaveBeenCalledTimes(1);
});

it.each([{ isError: true }, { isError: true, isNetworkOnline: false }])(
  'keeps loaded data in the state %j',
  queryState => {
    renderBoundary({ data: 'Katsu curry', ...queryState });

    expect(screen.getByText('Katsu curry')).toBeOnTheScreen();
  },
);
