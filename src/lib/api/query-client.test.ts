import { ApiError } from './errors';
import { queryClient } from './query-client';

it.each([
  [403, undefined],
  [500, 'cached'],
])('after a refetch fails with %i, the cached data is %s', async (status, expectedData) => {
  const queryKey = ['record'];
  const error = new ApiError(status, { code: 'failed', message: 'Failed.', fields: {} });
  queryClient.setQueryData(queryKey, 'cached');

  await queryClient.prefetchQuery({ queryKey, queryFn: () => Promise.reject(error), staleTime: 0 });

  expect(queryClient.getQueryData(queryKey)).toBe(expectedData);
});
