import { fireEvent, render, screen } from '@testing-library/react-native';

import { QueryBoundary } from './QueryBoundary';
import { Text } from './Text';

function renderBoundary(queryState) {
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

it('shows the offline state when the first fetch is paused', () => {
  renderBoundary({ fetchStatus: 'paused' });

  expect(screen.getByText("You're offline")).toBeOnTheScreen();
});

it('refetches from the error state', () => {
  const query = renderBoundary({ isError: true });

  fireEvent.press(screen.getByRole('button', { name: 'Try again' }));

  expect(query.refetch).toHaveBeenCalledTimes(1);
});

it.each([{ isError: true }, { fetchStatus: 'paused' }])(
  'keeps loaded data when the query has %j',
  queryState => {
    renderBoundary({ data: 'Katsu curry', ...queryState });

    expect(screen.getByText('Katsu curry')).toBeOnTheScreen();
  },
);
