/** Drives the real queue against the test server, without screens. */
import { randomUUID } from 'expo-crypto';

import type { Entry, ListEntriesParams } from '@/lib/api/generated/api.schemas';
import { getToday } from '@/lib/dates';
import { startSession } from '@/lib/session/session-actions';
import { enqueueEntrySave } from '@/lib/sync/entry-writes';
import { isUnsynced } from '@/lib/sync/items';
import { Queue } from '@/lib/sync/queue';
import { replayQueue } from '@/lib/sync/replay';
import type { EntryContent, EntrySave } from '@/lib/sync/types';

import { createApiClient, createTokens, type TestUser } from '../test-server';

type SaveOptions = Partial<Omit<EntrySave, 'content' | 'competencyTitle'> & EntryContent>;

/** Opens the queue from storage alone, as the app does after a restart. */
export async function openQueue(user: TestUser) {
  const queue = new Queue(user.id);
  await queue.load();
  return queue;
}

export async function signIn(user: TestUser) {
  await startSession(await createTokens(user));
  return openQueue(user);
}

/** Queues a save of a procedure. Returns the entry as the screens then show it. */
export async function saveEntry(queue: Queue, title: string, options: SaveOptions = {}) {
  const {
    baseEntry,
    id = baseEntry?.id ?? randomUUID(),
    submit = false,
    attachment,
    ...fields
  } = options;
  const content: EntryContent = {
    type: 'procedure',
    activity_date: getToday(),
    title,
    role: 'performed',
    competency_id: null,
    patient_ref: '',
    notes: '',
    diagnosis: '',
    supervision_level: null,
    participation_type: null,
    citation: '',
    audience: '',
    ...fields,
  };
  const resident = { id: queue.userId, full_name: 'Dr. Meera Nair' };
  await enqueueEntrySave(queue, resident, {
    id,
    baseEntry,
    content,
    competencyTitle: null,
    submit,
    attachment,
  });
  return getEntryItem(queue, id).record;
}

export function getEntryItem(queue: Queue, entryId: string) {
  const item = queue.items.findLast(({ record }) => record.id === entryId);
  if (item?.kind !== 'entry') throw new Error(`The queue has no item for entry ${entryId}.`);
  return item;
}

export function sendQueue(queue: Queue) {
  return replayQueue(queue, new AbortController().signal);
}

export function countUnsynced(queue: Queue) {
  return queue.items.filter(isUnsynced).length;
}

/** Reads the server directly, oldest entry first. */
export async function fetchEntries(
  user: TestUser,
  params: ListEntriesParams = {},
): Promise<Entry[]> {
  const api = await createApiClient(user);
  return (await api.get('/entries', { params: { ordering: 'oldest', ...params } })).data.results;
}

export async function fetchTitles(user: TestUser) {
  return (await fetchEntries(user)).map(({ title }) => title);
}
