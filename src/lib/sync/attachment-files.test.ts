import { createDeviceFile } from '@test/files/sample-files';
import { FAULTS, injectFaults, sendToServer } from '@test/sync/faults';
import {
  fetchEntries,
  fetchTitles,
  openQueue,
  saveEntry,
  sendQueue,
  signIn,
} from '@test/sync/queue';
import { createCollege, type TestCollege } from '@test/test-server';

import { deleteAbandonedFiles, storeAttachment } from './attachment-files';
import { deleteStoredFile, listStoredFileIds } from './file-store';
import type { Queue } from './queue';
import type { StoredFile } from './types';

let college: TestCollege;
let queue: Queue;
let attachment: StoredFile;

beforeEach(async () => {
  college = await createCollege();
  queue = await signIn(college.resident);
  attachment = await storeAttachment(queue.userId, createDeviceFile('Notes.pdf'));
});

it('uploads a file that was picked before a restart, then submits', async () => {
  await saveEntry(queue, 'Chest drain', { attachment, submit: true });

  await sendQueue(await openQueue(college.resident));

  expect(await fetchEntries(college.guide)).toMatchObject([{ attachment_name: 'Notes.pdf' }]);
});

it('holds back only its own entry while an upload stalls', async () => {
  await saveEntry(queue, 'With a file', { attachment, submit: true });
  await saveEntry(queue, 'Without a file', { submit: true });
  injectFaults(sendToServer, FAULTS.timeout);

  await sendQueue(queue);

  expect(await fetchTitles(college.guide)).toEqual(['Without a file']);
});

it('still uploads the file after a refused entry is corrected', async () => {
  const baseEntry = await saveEntry(queue, 'Refused', { attachment, patient_ref: '9876543210' });
  await sendQueue(queue);

  await saveEntry(queue, 'Corrected', { baseEntry, submit: true });
  await sendQueue(queue);

  expect(await fetchEntries(college.guide)).toMatchObject([{ attachment_name: 'Notes.pdf' }]);
});

it('does not submit an entry whose file has left the device', async () => {
  await saveEntry(queue, 'Chest drain', { attachment, submit: true });
  await deleteStoredFile(attachment.id);

  const { rejections } = await sendQueue(queue);

  expect(rejections[0].reason).toBe('The attachment is no longer on this device. Add it again.');
  expect(await fetchTitles(college.guide)).toEqual([]);
});

it('removes an attachment from the server', async () => {
  const baseEntry = await saveEntry(queue, 'Chest drain', { attachment });
  await sendQueue(queue);

  await saveEntry(queue, 'Chest drain', { baseEntry, attachment: 'remove' });
  await sendQueue(queue);

  expect(await fetchEntries(college.resident)).toMatchObject([{ attachment_name: null }]);
});

it('never uploads a file that was removed before it synced', async () => {
  const baseEntry = await saveEntry(queue, 'Chest drain', { attachment, submit: true });
  await saveEntry(queue, 'Chest drain', { baseEntry, attachment: 'remove', submit: true });
  expect(await listStoredFileIds()).not.toContain(attachment.id);

  await sendQueue(queue);

  expect(await fetchEntries(college.guide)).toMatchObject([{ attachment_name: null }]);
});

it('replaces a file whose upload succeeded without a response', async () => {
  const baseEntry = await saveEntry(queue, 'Chest drain', { attachment, submit: true });
  injectFaults(sendToServer, FAULTS.lostResponse);
  await sendQueue(queue);

  const replacement = await storeAttachment(queue.userId, createDeviceFile('Redacted.pdf'));
  await saveEntry(queue, 'Chest drain', { baseEntry, attachment: replacement, submit: true });
  await sendQueue(queue);

  expect(await fetchEntries(college.guide)).toMatchObject([{ attachment_name: 'Redacted.pdf' }]);
});

it.each([
  ['uploaded', () => sendQueue(queue)],
  ['discarded', () => queue.discardItem(queue.items[0].id)],
])('deletes the stored file once it is %s', async (_outcome, dequeueFile) => {
  await saveEntry(queue, 'Chest drain', { attachment });

  await dequeueFile();

  expect(await listStoredFileIds()).not.toContain(attachment.id);
});

it('deletes a month-old file only if no item has it', async () => {
  await storeAttachment(queue.userId, createDeviceFile('Abandoned.pdf'));
  await saveEntry(queue, 'Chest drain', { attachment });
  jest.spyOn(Date, 'now').mockReturnValue(Date.now() + 31 * 24 * 60 * 60 * 1000);

  await deleteAbandonedFiles(queue.userId, queue.items);

  const fileIds = await listStoredFileIds();
  expect(fileIds.filter((id) => id.startsWith(queue.userId))).toEqual([attachment.id]);
});
