import { BackgroundTaskResult, unregisterTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';

import { network } from '@test/jest/network';
import { fetchTitles, saveEntry, signIn } from '@test/sync/queue';
import { createCollege, type TestCollege } from '@test/test-server';

import './background-sync';

const [taskName, executeTask] = jest.mocked(defineTask).mock.calls[0];
const TASK_BODY = { data: null, error: null, executionInfo: { eventId: '1', taskName } };

let college: TestCollege;

beforeEach(async () => {
  jest.mocked(unregisterTaskAsync).mockClear();
  college = await createCollege();
  await saveEntry(await signIn(college.resident), 'Chest drain', { submit: true });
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
