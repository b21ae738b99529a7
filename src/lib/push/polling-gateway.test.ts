import { waitFor } from '@testing-library/react-native';
import { BackgroundTaskResult, unregisterTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';
import { AppState, Platform } from 'react-native';

import { listPushMessages } from '@/lib/api/generated/push-messages';
import { endSession, signOut, startSession } from '@/lib/session/session-actions';
import { network } from '@test/jest/network';
import { device } from '@test/push/notifications';
import { sendVerificationAlert } from '@test/reminders';
import { createCollege, createTokens } from '@test/test-server';

import { pollingPushGateway } from './polling-gateway';

const [taskName, executeTask] = jest.mocked(defineTask).mock.calls[0];

function runBackgroundTask() {
  return executeTask({ data: null, error: null, executionInfo: { eventId: '1', taskName } });
}

beforeEach(async () => {
  const college = await createCollege();
  device.permission = 'granted';
  await startSession(await createTokens(college.resident));
  await pollingPushGateway.register(college.resident.id);
  await sendVerificationAlert(college);
});

it('passes a stored message to the handler and acknowledges it', async () => {
  jest.spyOn(AppState, 'addEventListener').mockReturnValue({ remove: jest.fn() });
  const handler = jest.fn();

  const unsubscribe = pollingPushGateway.onMessage(handler);
  await waitFor(async () => expect(await listPushMessages()).toEqual([]));
  unsubscribe();

  expect(handler.mock.calls).toMatchObject([[{ title: 'Entry verified' }]]);
});

it('shows a stored message once from the background task', async () => {
  await runBackgroundTask();
  await runBackgroundTask();

  const trigger = Platform.OS === 'android' ? { channelId: 'reminders' } : null;
  expect(device.notifications).toMatchObject([{ content: { title: 'Entry verified' }, trigger }]);
});

it('keeps a message for the next run when the server is unreachable', async () => {
  network.isOnline = false;
  expect(await runBackgroundTask()).toBe(BackgroundTaskResult.Failed);

  network.isOnline = true;
  await runBackgroundTask();

  expect(device.notifications).toHaveLength(1);
});

it('shows no message if the session ends during the request', async () => {
  const { sendRequest } = network;
  jest.spyOn(network, 'sendRequest').mockImplementationOnce(async (config) => {
    const response = await sendRequest(config);
    await endSession('signed_out');
    return response;
  });

  await runBackgroundTask();

  expect(device.notifications).toEqual([]);
});

it('unregisters the background task after sign-out', async () => {
  await signOut();

  await runBackgroundTask();

  expect(unregisterTaskAsync).toHaveBeenCalledWith(taskName);
});
