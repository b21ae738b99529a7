import { fireEvent, render, screen } from '@testing-library/react-native';

import { ApiError, createConnectionError } from '@/lib/api/errors';

import { QueryState } from './query-state';
import { Text } from './text';

function renderQueryState(overrides) {
  const query = { data: undefined, error: null, fetchStatus: 'idle', ...overrides };
  return render(
    <QueryState query={query} skeleton={<Text>Skeleton</Text>}>
      {(title) => <Text>{title}</Text>}
    </QueryState>,
  );
}

it('shows the skeleton during the first fetch', async () => {
  await renderQueryState({ fetchStatus: 'fetching' });

  expect(screen.getByText('Skeleton')).toBeOnTheScreen();
});

it('keeps cached data after a connection error', async () => {
  await renderQueryState({ data: 'Hernioplasty', error: createConnectionError() });

  expect(screen.getByText('Hernioplasty')).toBeOnTheScreen();
});

it('hides cached data after a 403', async () => {
  const error = new ApiError(403, { code: 'forbidden', message: 'No access.', fields: {} });
  await renderQueryState({ data: 'Hernioplasty', error });

  expect(screen.queryByText('Hernioplasty')).toBeNull();
  expect(screen.getByText('You don’t have access to this')).toBeOnTheScreen();
});

it('shows the offline state for a paused query without data', async () => {
  await renderQueryState({ fetchStatus: 'paused' });

  expect(screen.getByText('You’re offline')).toBeOnTheScreen();
});

it('refetches when Retry is pressed', async () => {
  const refetch = jest.fn();
  await renderQueryState({ error: new Error('Invalid JSON'), refetch });

  await fireEvent.press(screen.getByRole('button', { name: 'Retry' }));

  expect(refetch).toHaveBeenCalledTimes(1);
});
