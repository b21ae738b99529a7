import { BackgroundTaskResult, registerTaskAsync, unregisterTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';

import { useSessionStore } from '@/lib/session/session-store';

import { deliverStoredMessages } from './stored-messages';
import { getPermission, showNotification } from './system-notifications';

const TASK_NAME = 'countersign.fetch-push-messages';
const INTERVAL_MINUTES = 15;

// The system runs the task without mounting a component, so it is defined at module scope.
defineTask(TASK_NAME, async () => {
  if (!useSessionStore.getState().session || (await getPermission()) !== 'granted') {
    await unregisterTaskAsync(TASK_NAME);
    return BackgroundTaskResult.Success;
  }
  const isDelivered = await deliverStoredMessages(showNotification);
  return isDelivered ? BackgroundTaskResult.Success : BackgroundTaskResult.Failed;
});

export function startBackgroundPolling(): Promise<void> {
  return registerTaskAsync(TASK_NAME, { minimumInterval: INTERVAL_MINUTES });
}
