import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';

import { useSessionStore } from '@/lib/session/session-store';
import { FAULTS, injectFaults, sendToServer } from '@test/sync/faults';
import {
  countUnsynced,
  fetchEntries,
  fetchTitles,
  getEntryItem,
  openQueue,
  saveEntry,
  sendQueue,
  signIn,
} from '@test/sync/queue';
import { createCollege, type TestCollege } from '@test/test-server';

import { enqueueEntryRemoval } from './entry-writes';
import type { Queue } from './queue';

const IDENTIFYING_REFERENCE = { patient_ref: '9876543210' };

let college: TestCollege;
let queue: Queue;

beforeEach(async () => {
  college = await createCollege();
  queue = await signIn(college.resident);
});

describe.each(Object.entries(FAULTS))('after the fault %s', (_name, fault) => {
  it('keeps the entry queued, then syncs it once', async () => {
    const { id } = await saveEntry(queue, 'Chest drain', { submit: true });
    injectFaults(fault);

    await sendQueue(queue);
    expect(getEntryItem(queue, id)).toMatchObject({
      writes: [{ action: 'save' }],
      rejection: null,
    });

    await sendQueue(queue);
    expect(countUnsynced(queue)).toBe(0);
    expect(await fetchTitles(college.guide)).toEqual(['Chest drain']);
  });
});

it('submits one entry when Submit is tapped twice', async () => {
  const options = { id: randomUUID(), submit: true };
  await Promise.all([
    saveEntry(queue, 'Chest drain', options),
    saveEntry(queue, 'Chest drain', options),
  ]);

  await sendQueue(queue);

  expect(countUnsynced(queue)).toBe(0);
  expect(await fetchTitles(college.guide)).toEqual(['Chest drain']);
});

it('resumes in order when the app is killed between a response and its storage write', async () => {
  const titles = ['First', 'Second', 'Third'];
  for (const title of titles) await saveEntry(queue, title);
  injectFaults(sendToServer, (config) => {
    jest.mocked(AsyncStorage.setItem).mockRejectedValueOnce(new Error('process killed'));
    return sendToServer(config);
  });
  await expect(sendQueue(queue)).rejects.toThrow();

  const restartedQueue = await openQueue(college.resident);
  await sendQueue(restartedQueue);

  expect(countUnsynced(restartedQueue)).toBe(0);
  expect(await fetchTitles(college.resident)).toEqual(titles);
});

it('syncs the others when one entry is refused, and keeps its text and the reason', async () => {
  const { id } = await saveEntry(queue, 'Refused', IDENTIFYING_REFERENCE);
  await saveEntry(queue, 'Accepted');

  await sendQueue(queue);

  expect(await fetchTitles(college.resident)).toEqual(['Accepted']);
  expect(getEntryItem(await openQueue(college.resident), id)).toMatchObject({
    record: { title: 'Refused' },
    rejection: { isConflict: false, reason: expect.stringContaining('could identify the patient') },
  });
});

it('syncs the others when the server fails on one entry', async () => {
  await saveEntry(queue, 'Failing');
  await saveEntry(queue, 'Accepted');
  injectFaults(FAULTS.serverError);

  await sendQueue(queue);

  expect(await fetchTitles(college.resident)).toEqual(['Accepted']);
});

it('replaces a refused write with its correction', async () => {
  const baseEntry = await saveEntry(queue, 'Refused', { ...IDENTIFYING_REFERENCE, submit: true });
  await sendQueue(queue);

  await saveEntry(queue, 'Corrected', { baseEntry, submit: true });
  await sendQueue(queue);

  expect(await fetchTitles(college.guide)).toEqual(['Corrected']);
});

it('deletes an entry that the server refused to create', async () => {
  const entry = await saveEntry(queue, 'Refused', IDENTIFYING_REFERENCE);
  await sendQueue(queue);

  await enqueueEntryRemoval(queue, entry, 'delete');
  await sendQueue(queue);

  expect(countUnsynced(queue)).toBe(0);
});

it('keeps items through an expired session and syncs them after the next sign-in', async () => {
  await saveEntry(queue, 'Chest drain');
  const session = { userId: queue.userId, accessToken: 'expired', refreshToken: 'expired' };
  useSessionStore.setState({ session });

  await sendQueue(queue);
  expect(useSessionStore.getState().endReason).toBe('expired');

  await sendQueue(await signIn(college.resident));
  expect(await fetchTitles(college.resident)).toEqual(['Chest drain']);
});

it('leaves nothing of an entry that is created, edited and deleted before it syncs', async () => {
  const baseEntry = await saveEntry(queue, 'Created');
  await enqueueEntryRemoval(queue, await saveEntry(queue, 'Edited', { baseEntry }), 'delete');

  await sendQueue(queue);

  expect(countUnsynced(queue)).toBe(0);
  expect(await fetchTitles(college.resident)).toEqual([]);
});

it('lets a queued submission be corrected before it is sent', async () => {
  const baseEntry = await saveEntry(queue, 'Chest drian', { submit: true });
  await saveEntry(queue, 'Chest drain', { baseEntry, submit: true });

  await sendQueue(queue);

  expect(await fetchTitles(college.guide)).toEqual(['Chest drain']);
});

it('saves a submission as a draft when no guide is linked', async () => {
  const unlinkedQueue = await signIn(college.unlinked_resident);
  await saveEntry(unlinkedQueue, 'Chest drain', { submit: true });

  const result = await sendQueue(unlinkedQueue);

  expect(result).toEqual({ isAwaitingLink: true, rejections: [], temporaryError: null });
  expect(await fetchEntries(college.unlinked_resident)).toMatchObject([{ status: 'draft' }]);
});
