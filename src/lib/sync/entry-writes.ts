/** Turns a resident's changes to entries into queue items. */
import { randomUUID } from 'expo-crypto';

import type { Account, Entry } from '@/lib/api/generated/api.schemas';

import { QueueError } from './errors';
import { createWriteHeader, getPendingWrites, isUnsynced } from './items';
import { applyEntrySave, buildBlankEntry, getEntryContent, hasContent } from './local-entry';
import type { Queue } from './queue';
import {
  NEW_RECORD_REVISION,
  type EntryItem,
  type EntrySave,
  type EntryWrite,
  type QueueItem,
} from './types';

const SUBMITTED_MESSAGE = 'This entry is awaiting review, so it can’t be changed.';

type ItemChange = Pick<EntryItem, 'record' | 'writes' | 'isRemoved'>;

function isSubmitted(item?: EntryItem): boolean {
  return item?.record.status === 'submitted' && item.rejection === null;
}

/** Ignores a synced item that `entry`, fetched later, has overtaken. */
function getEntryItem(item: QueueItem | undefined, entry: Entry): EntryItem | undefined {
  if (item?.kind !== 'entry') return undefined;
  return isUnsynced(item) || item.record.revision >= entry.revision ? item : undefined;
}

function enqueueChange(
  queue: Queue,
  baseEntry: Entry,
  buildChange: (entry: Entry, item?: EntryItem) => ItemChange,
): Promise<void> {
  return queue.enqueue(baseEntry.id, (current) => {
    const item = getEntryItem(current, baseEntry);
    const entry = item?.record ?? { ...baseEntry, revision: queue.resolveRevision(baseEntry) };
    const serverEntry = entry.revision === NEW_RECORD_REVISION ? null : entry;
    return {
      id: current?.id ?? randomUUID(),
      kind: 'entry',
      changedAt: Date.now(),
      original: item && isUnsynced(item) ? item.original : serverEntry,
      rejection: null,
      ...buildChange(entry, item),
    };
  });
}

function buildSaveWrites({ content, submit }: EntrySave, item?: EntryItem): EntryWrite[] {
  return [...getPendingWrites(item), { ...createWriteHeader(), action: 'save', content, submit }];
}

export function enqueueEntrySave(queue: Queue, resident: Pick<Account, 'id' | 'full_name'>, save: EntrySave): Promise<void> {
  const baseEntry = save.baseEntry ?? buildBlankEntry(save.id, resident, save.content);
  return enqueueChange(queue, baseEntry, (entry, item) => {
    if (item && isSubmitted(item)) {
      // A second tap on Submit repeats the same content.
      if (hasContent(entry, save.content)) return item;
      throw new QueueError(SUBMITTED_MESSAGE);
    }
    const writes = buildSaveWrites(save, item);
    return { record: applyEntrySave(entry, save), writes, isRemoved: false };
  });
}

export function enqueueEntryRemoval(
  queue: Queue,
  baseEntry: Entry,
  action: 'delete' | 'withdraw',
): Promise<void> {
  return enqueueChange(queue, baseEntry, (record, item) => {
    if (item?.isRemoved && !item.rejection) return item;
    if (isSubmitted(item)) throw new QueueError(SUBMITTED_MESSAGE);
    const writes = [...getPendingWrites(item), { ...createWriteHeader(), action }];
    return { record, writes, isRemoved: true };
  });
}

/** Replaces a conflicting item with a new draft that has its text. Returns the draft's id. */
export async function keepAsNewDraft(queue: Queue, item: EntryItem): Promise<string> {
  const { record } = item;
  const save: EntrySave = {
    // Derived from the item, so that a second tap cannot create a second draft.
    id: item.writes[0]?.mutationId ?? item.id,
    content: getEntryContent(record),
    competencyTitle: record.competency_title,
    submit: false,
  };
  const resident = { id: record.resident_id, full_name: record.resident_name };
  await queue.replaceItem(item, {
    ...item,
    changedAt: Date.now(),
    record: applyEntrySave(buildBlankEntry(save.id, resident, save.content), save),
    original: null,
    writes: buildSaveWrites(save),
    rejection: null,
  });
  return save.id;
}
