import { BackgroundTaskResult, unregisterTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';

import type { Entry } from '@/lib/api/generated/api.schemas';
import { network } from '@test/jest/network';
import { fetchTitles, openQueue, saveEntry, sendQueue, signIn } from '@test/sync/queue';
import { createCollege, type TestCollege } from '@test/test-server';

import './background-sync';
import { SyncEngine } from './sync-engine';

const [taskName, executeTask] = jest.mocked(defineTask).mock.calls[0];
const TASK_BODY = { data: null, error: null, executionInfo: { eventId: '1', taskName } };

let college: TestCollege;
let entry: Entry;

beforeEach(async () => {
  jest.mocked(unregisterTaskAsync).mockClear();
  college = await createCollege();
  entry = await saveEntry(await signIn(college.resident), 'Chest drain', { submit: true });
});

it('sends the queue without a screen, then unregisters itself', async () => {
  await executeTask(TASK_BODY);

  expect(await fetchTitles(college.guide)).toEqual(['Chest drain']);
  expect(unregisterTaskAsync).toHaveBeenCalledWith(taskName);
});

it('stays registered while the server is unreachable', async () => {
  network.isOnline = false;

  expect(await executeTask(TASK_BODY)).toBe(BackgroundTaskResult.Failed);
  expect(unregisterTaskAsync).not.toHaveBeenCalled();
});

it('does not send an entry whose correction is open', async () => {
  new SyncEngine(college.resident.id, jest.fn()).pauseRecord(entry.id);

  await executeTask(TASK_BODY);

  expect(await fetchTitles(college.resident)).toEqual([]);
});

it('causes no conflict for an edit that was open while it ran', async () => {
  const queue = await openQueue(college.resident);
  const draft = await saveEntry(queue, 'Suturing');
  await executeTask(TASK_BODY);
  await queue.load();
  await queue.pruneItems(queue.items);

  await saveEntry(queue, 'Wound suturing', { baseEntry: draft });
  await sendQueue(queue);

  expect(await fetchTitles(college.resident)).toEqual(['Chest drain', 'Wound suturing']);
});
