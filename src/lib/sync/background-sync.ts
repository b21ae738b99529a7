/** Sends the queue while the app is in the background, when the system allows it. */
import { BackgroundTaskResult, registerTaskAsync, unregisterTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';

import { useSessionStore } from '@/lib/session/session-store';

import { Queue } from './queue';
import { replayQueue } from './replay';
import { subscribeToSessionEnd } from './session-end';

const TASK_NAME = 'countersign.replay-queue';
const INTERVAL_MINUTES = 15;

/** Returns whether nothing is left to retry. */
async function replayAsUser(userId: string): Promise<boolean> {
  const controller = new AbortController();
  const unsubscribe = subscribeToSessionEnd(userId, () => controller.abort());
  const result = await replayQueue(new Queue(userId), controller.signal).finally(unsubscribe);
  return result.temporaryError === null;
}

// The system runs the task without mounting a component, so it is defined at module scope.
defineTask(TASK_NAME, async () => {
  const { session } = useSessionStore.getState();
  if (session && !(await replayAsUser(session.userId))) return BackgroundTaskResult.Failed;
  await unregisterTaskAsync(TASK_NAME);
  return BackgroundTaskResult.Success;
});

export function scheduleBackgroundSync(): void {
  registerTaskAsync(TASK_NAME, { minimumInterval: INTERVAL_MINUTES }).catch((error: unknown) => {
    // The queue is still sent whenever the app is open.
    console.error(`Task ${TASK_NAME} could not be registered.`, error);
  });
}
