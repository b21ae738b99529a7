import { QueryObserver } from '@tanstack/react-query';

import { getDashboard } from '@/lib/api/generated/dashboard';
import { queryClient } from '@/lib/api/query-client';
import { openQueue, saveEntry, signIn } from '@test/sync/queue';
import { createCollege } from '@test/test-server';

import { MAX_QUEUE_SIZE } from './queue';
import { SyncEngine } from './sync-engine';

it('syncs 1,000 entries exactly once after a restart, with one refetch', async () => {
  const { resident } = await createCollege();
  const queue = await signIn(resident);
  for (let index = 0; index < MAX_QUEUE_SIZE; index += 1) await saveEntry(queue, `Case ${index}`);
  const queryFn = jest.fn(async () => (await getDashboard()).resident?.status_counts.draft);
  const options = { queryKey: ['draft-count'], queryFn, initialData: 0, gcTime: Infinity };
  const unsubscribe = new QueryObserver(queryClient, options).subscribe(jest.fn());

  await new SyncEngine(resident.id, jest.fn()).syncNow();
  unsubscribe();

  expect(queryClient.getQueryData(options.queryKey)).toBe(1000);
  expect(queryFn).toHaveBeenCalledTimes(1);
  expect((await openQueue(resident)).items).toEqual([]);
});
