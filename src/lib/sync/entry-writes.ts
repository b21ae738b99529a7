/** Turns a resident's changes to entries into queue items. */
import { randomUUID } from 'expo-crypto';

import type { Account, Entry } from '@/lib/api/generated/api.schemas';

import { getQueuedFiles } from './attachment-files';
import { QueueError } from './errors';
import { createWriteHeader, getPendingWrites, isCurrentItem, isUnsynced } from './items';
import { applyEntrySave, buildBlankEntry, getEntryContent, isSameVersion } from './local-entry';
import type { Queue } from './queue';
import {
  NEW_RECORD_REVISION,
  type AttachmentChange,
  type EntryItem,
  type EntrySave,
  type EntryWrite,
} from './types';

/** `awaiting_link` is a submission that was saved as a draft, because no guide is linked. */
export type SaveOutcome = 'saved' | 'submitted' | 'awaiting_link';

type ItemChange = Pick<EntryItem, 'record' | 'writes' | 'isRemoved'>;

/**
 * Returns the writes of `item` that a new write follows. A queued submission is cancelled, so that
 * the entry stays editable; with `dropsUploads`, so is a queued upload. Each keeps its `mutationId`,
 * because the server may have applied it already: the replay then learns the resulting revision.
 */
function getPrecedingWrites(
  item: EntryItem | undefined,
  { dropsUploads }: { dropsUploads: boolean },
): EntryWrite[] {
  if (item && !isUnsynced(item) && item.record.status === 'submitted') {
    throw new QueueError('This entry is awaiting review, so it can’t be changed.');
  }
  return getPendingWrites(item).map((write) => {
    const { action, mutationId, queuedAt } = write;
    if (action === 'save') return { ...write, submit: false };
    return action === 'attach' && dropsUploads ? { mutationId, queuedAt, action: 'detach' } : write;
  });
}

function enqueueChange(
  queue: Queue,
  baseEntry: Entry,
  buildChange: (entry: Entry, item?: EntryItem) => ItemChange,
): Promise<void> {
  return queue.enqueue(baseEntry.id, (current) => {
    const item =
      current?.kind === 'entry' && isCurrentItem(current, baseEntry) ? current : undefined;
    const entry = item?.record ?? { ...baseEntry, revision: queue.resolveRevision(baseEntry) };
    const serverEntry = entry.revision === NEW_RECORD_REVISION ? null : entry;
    return {
      id: current?.id ?? randomUUID(),
      kind: 'entry',
      changedAt: Date.now(),
      original: item && isUnsynced(item) ? item.original : serverEntry,
      partialResult: item && isUnsynced(item) ? item.partialResult : undefined,
      rejection: null,
      ...buildChange(entry, item),
    };
  });
}

/** Returns the attachment change of `save`, or else the one that a refusal left unsent. */
function getAttachmentChange(save: EntrySave, item?: EntryItem): AttachmentChange {
  if (save.attachment && save.attachment !== 'keep') return save.attachment;
  let change: AttachmentChange = 'keep';
  for (const write of item?.rejection ? item.writes : []) {
    if (write.action === 'attach') change = write.file;
    if (write.action === 'detach') change = 'remove';
  }
  return change;
}

/** An entry is submitted after its attachment changes, so that the reviewer sees both at once. */
function buildSaveWrites(save: EntrySave, item?: EntryItem): EntryWrite[] {
  const { content, submit } = save;
  const attachment = getAttachmentChange(save, item);
  const writes = getPrecedingWrites(item, { dropsUploads: attachment !== 'keep' });
  if (attachment !== 'keep') {
    writes.push({ ...createWriteHeader(), action: 'save', content, submit: false });
    if (attachment === 'remove') writes.push({ ...createWriteHeader(), action: 'detach' });
    else writes.push({ ...createWriteHeader(), action: 'attach', file: attachment });
  }
  if (attachment === 'keep' || submit) {
    writes.push({ ...createWriteHeader(), action: 'save', content, submit });
  }
  return writes;
}

export function enqueueEntrySave(
  queue: Queue,
  resident: Pick<Account, 'id' | 'full_name'>,
  save: EntrySave,
): Promise<void> {
  const baseEntry = save.baseEntry ?? buildBlankEntry(save.id, resident, save.content);
  return enqueueChange(queue, baseEntry, (entry, item) => {
    const record = applyEntrySave(entry, save);
    // A second tap on Submit changes nothing.
    if (item && !item.rejection && isSameVersion(record, entry)) return item;
    return { record, writes: buildSaveWrites(save, item), isRemoved: false };
  });
}

export function enqueueEntryRemoval(
  queue: Queue,
  baseEntry: Entry,
  action: 'delete' | 'withdraw',
): Promise<void> {
  return enqueueChange(queue, baseEntry, (record, item) => {
    if (item?.isRemoved && !item.rejection) return item;
    const writes = [
      ...getPrecedingWrites(item, { dropsUploads: true }),
      { ...createWriteHeader(), action },
    ];
    return { record, writes, isRemoved: true };
  });
}

/** Replaces a conflicting item with a new draft that has its text. */
export async function keepAsNewDraft(queue: Queue, item: EntryItem): Promise<void> {
  const { record } = item;
  const save: EntrySave = {
    id: randomUUID(),
    content: getEntryContent(record),
    competencyTitle: record.competency_title,
    submit: false,
    attachment: record.attachment_name ? getQueuedFiles([item]).at(-1) : undefined,
  };
  const resident = { id: record.resident_id, full_name: record.resident_name };
  await queue.replaceItem(item, {
    ...item,
    changedAt: Date.now(),
    record: applyEntrySave(buildBlankEntry(save.id, resident, save.content), save),
    original: null,
    partialResult: undefined,
    writes: buildSaveWrites(save),
    rejection: null,
  });
}
