import { dehydrate, QueryClient } from '@tanstack/react-query';

import { MAX_CACHE_BYTES, serializeCache } from './serialize-cache';

it('leaves out the largest query, measured in bytes, when the cache is over its limit', () => {
  const client = new QueryClient({ defaultOptions: { queries: { gcTime: Infinity } } });
  client.setQueryData(['notes'], 'अ'.repeat(MAX_CACHE_BYTES / 3));
  client.setQueryData(['account'], { full_name: 'Dr. Meera Nair' });

  const json = serializeCache({ buster: '1', timestamp: 0, clientState: dehydrate(client) });

  expect(JSON.parse(json).clientState.queries).toMatchObject([{ queryKey: ['account'] }]);
});
