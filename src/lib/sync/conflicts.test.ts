import type { AxiosInstance } from 'axios';

import type { Entry } from '@/lib/api/generated/api.schemas';
import { FAULTS, injectFaults } from '@test/sync/faults';
import {
  countUnsynced,
  fetchTitles,
  getEntryItem,
  saveEntry,
  sendQueue,
  signIn,
} from '@test/sync/queue';
import {
  createApiClient,
  createCollege,
  createTestEntry,
  type TestCollege,
} from '@test/test-server';

import { enqueueEntryRemoval, keepAsNewDraft } from './entry-writes';
import type { Queue } from './queue';

let college: TestCollege;
let queue: Queue;
let baseEntry: Entry;
let otherDevice: AxiosInstance;

beforeEach(async () => {
  college = await createCollege();
  queue = await signIn(college.resident);
  baseEntry = await createTestEntry(college, { status: 'draft' });
  otherDevice = await createApiClient(college.resident);
});

async function editOnBothDevices() {
  await saveEntry(queue, 'From the phone', { baseEntry });
  const response = await otherDevice.patch(`/entries/${baseEntry.id}`, {
    title: 'From the laptop',
  });
  await sendQueue(queue);
  return response.data;
}

it('lets the server win when two devices edit one draft, and keeps the other text', async () => {
  await editOnBothDevices();

  expect(await fetchTitles(college.resident)).toEqual(['From the laptop']);
  expect(getEntryItem(queue, baseEntry.id)).toMatchObject({
    record: { title: 'From the phone' },
    rejection: { isConflict: true, reason: 'This entry was changed on another device.' },
  });
});

it('creates one draft when a conflicting text is kept twice', async () => {
  await editOnBothDevices();
  const item = getEntryItem(queue, baseEntry.id);

  await keepAsNewDraft(queue, item);
  await sendQueue(queue);
  await keepAsNewDraft(queue, item);
  await sendQueue(queue);

  expect(await fetchTitles(college.resident)).toEqual(['From the laptop', 'From the phone']);
});

it('keeps a conflicting text while the server version is edited', async () => {
  await saveEntry(queue, 'Edited again', { baseEntry: await editOnBothDevices() });

  await sendQueue(queue);

  expect(await fetchTitles(college.resident)).toEqual(['Edited again']);
  expect(queue.items[0].record).toMatchObject({ title: 'From the phone' });
});

it('reports an edit of a draft that another device deleted', async () => {
  await saveEntry(queue, 'From the phone', { baseEntry });
  await otherDevice.delete(`/entries/${baseEntry.id}`);

  const { rejections } = await sendQueue(queue);

  expect(rejections).toMatchObject([
    { isConflict: true, reason: 'This was deleted on another device.' },
  ]);
});

it('sees no conflict when both devices delete one draft', async () => {
  await enqueueEntryRemoval(queue, baseEntry, 'delete');
  await otherDevice.delete(`/entries/${baseEntry.id}`);

  await sendQueue(queue);

  expect(countUnsynced(queue)).toBe(0);
});

it('sees no conflict when its own write syncs while the form is open', async () => {
  const openedEntry = await saveEntry(queue, 'First edit', { baseEntry });
  await sendQueue(queue);
  await queue.pruneItems(queue.items);

  await saveEntry(queue, 'Second edit', { baseEntry: openedEntry });
  await sendQueue(queue);

  expect(await fetchTitles(college.resident)).toEqual(['Second edit']);
});

it('keeps the correction of a submission that had already reached the server', async () => {
  const submittedEntry = await saveEntry(queue, 'Chest drian', { baseEntry, submit: true });
  injectFaults(FAULTS.lostResponse);
  await sendQueue(queue);

  await saveEntry(queue, 'Chest drain', { baseEntry: submittedEntry, submit: true });
  await sendQueue(queue);

  expect(queue.items).toMatchObject([
    { record: { title: 'Chest drain' }, rejection: { isConflict: true } },
  ]);
});
