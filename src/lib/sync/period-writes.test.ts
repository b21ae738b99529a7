import { createDrpPosting, listDrpPostings } from '@/lib/api/generated/drp-postings';
import { listRotations } from '@/lib/api/generated/rotations';
import { getToday, shiftDate } from '@/lib/dates';
import { countUnsynced, sendQueue, signIn } from '@test/sync/queue';
import { createCollege } from '@test/test-server';

import { createPeriodHeader, enqueuePeriodDeletion, enqueuePeriodSave } from './period-writes';
import type { Queue } from './queue';

let queue: Queue;

function buildSpan(startOffset: number, endOffset: number) {
  return {
    start_date: shiftDate(getToday(), startOffset),
    end_date: shiftDate(getToday(), endOffset),
    notes: '',
  };
}

function buildPosting(startOffset: number, endOffset: number) {
  return {
    ...buildSpan(startOffset, endOffset),
    district: 'Satara',
    facility: 'Rural Hospital, Wai',
    supervisor_name: '',
  };
}

beforeEach(async () => {
  queue = await signIn((await createCollege()).resident);
});

it('replays writes to two postings in the order that they were made', async () => {
  const [first, second] = [createPeriodHeader(queue.userId), createPeriodHeader(queue.userId)];
  await enqueuePeriodSave(queue, first, buildPosting(1, 10));
  await enqueuePeriodSave(queue, second, buildPosting(11, 20));
  await enqueuePeriodSave(queue, second, buildPosting(15, 20));
  await enqueuePeriodSave(queue, first, buildPosting(1, 14));

  await sendQueue(queue);

  expect(await listDrpPostings()).toMatchObject([buildPosting(15, 20), buildPosting(1, 14)]);
});

it('keeps a posting that overlaps one added on another device', async () => {
  await enqueuePeriodSave(queue, createPeriodHeader(queue.userId), buildPosting(5, 15));
  await createDrpPosting(buildPosting(1, 10));

  const { rejections } = await sendQueue(queue);

  expect(rejections[0].reason).toContain('overlap your posting at Rural Hospital, Wai');
  expect(countUnsynced(queue)).toBe(1);
});

it('creates, edits and deletes leave', async () => {
  const header = createPeriodHeader(queue.userId);
  await enqueuePeriodSave(queue, header, { ...buildSpan(1, 3), kind: 'leave', unit: '' });
  await enqueuePeriodSave(queue, header, { ...buildSpan(1, 3), kind: 'leave', unit: 'Casual' });
  await sendQueue(queue);
  const [leave] = await listRotations();

  await enqueuePeriodDeletion(queue, leave);
  await sendQueue(queue);

  expect(leave.unit).toBe('Casual');
  expect(await listRotations()).toEqual([]);
});
