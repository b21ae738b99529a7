/** The queue's stored format. docs/offline.md describes it; a change needs a new version. */
import { z } from 'zod';

import type {
  DrpPosting,
  Entry,
  NewDrpPostingRequest,
  NewEntryRequest,
  NewRotationRequest,
  Rotation,
} from '@/lib/api/generated/api.schemas';

/** The `revision` of a record that the server has not confirmed yet. */
export const NEW_RECORD_REVISION = 0;

const storedFileSchema = z.object({
  id: z.string(),
  name: z.string(),
  type: z.string(),
  size: z.number(),
});
export const attachmentChangeSchema = z.union([z.enum(['keep', 'remove']), storedFileSchema]);

export type StoredFile = z.infer<typeof storedFileSchema>;
export type AttachmentChange = z.infer<typeof attachmentChangeSchema>;

type Content<Request> = Required<Omit<Request, 'id' | 'mutation_id' | 'status'>>;
export type EntryContent = Content<NewEntryRequest>;
export type DrpPostingContent = Content<NewDrpPostingRequest>;
export type RotationContent = Content<NewRotationRequest>;

/** Only a rotation, which includes leave, has a `kind` field. */
export type Period = DrpPosting | Rotation;
export type PeriodContent = DrpPostingContent | RotationContent;

export interface EntrySave {
  id: string;
  /** The entry as it was when its form opened. Omitted for a new entry. */
  baseEntry?: Entry;
  content: EntryContent;
  competencyTitle: string | null;
  submit: boolean;
  attachment?: AttachmentChange;
}

export interface WriteHeader {
  /** The server applies a `mutationId` once, however often it is sent. */
  mutationId: string;
  /** Milliseconds since the epoch. Writes are replayed in ascending order of it. */
  queuedAt: number;
}

export type EntryWrite = WriteHeader &
  (
    | { action: 'save'; content: EntryContent; submit: boolean }
    | { action: 'attach'; file: StoredFile }
    | { action: 'detach' }
    | { action: 'withdraw' }
    | { action: 'delete' }
  );

export type PeriodWrite = WriteHeader &
  ({ action: 'save'; content: PeriodContent } | { action: 'delete' });

export interface Rejection {
  /** True if the record changed on the server, so that the writes can never be applied. */
  isConflict: boolean;
  reason: string;
  fields: Record<string, string>;
}

/** One record and its unsent writes. */
interface Item<Kind, ApiRecord, Write> {
  id: string;
  kind: Kind;
  /** When a write was last queued or confirmed, in milliseconds since the epoch. */
  changedAt: number;
  /** The record with `writes` applied. Its `revision` is the one that the first write sends. */
  record: ApiRecord;
  /** True if the record is deleted or withdrawn, so that lists leave it out. */
  isRemoved: boolean;
  /** Empty once the server has confirmed them all; the item then awaits the cache's refresh. */
  writes: Write[];
  /** The server's refusal of the first write. */
  rejection: Rejection | null;
}

export type EntryItem = Item<'entry', Entry, EntryWrite> & {
  /** The server's version before the first write, or null for a new entry. */
  original: Entry | null;
  /** The server's version after some, but not all, of the writes. */
  partialResult?: { entry: Entry; confirmedAt: number };
};
export type PeriodItem = Item<'period', Period, PeriodWrite>;
export type QueueItem = EntryItem | PeriodItem;
export type QueuedRecord = QueueItem['record'];

/** After a `conflict` the record is the server's version, and otherwise this device's. */
export type SyncStatus = { state: 'unsynced' } | { state: 'rejected' | 'conflict'; reason: string };

/** A record as this device knows it. `sync` is undefined if it has no unsent write. */
export type LocalRecord<ApiRecord> = ApiRecord & { sync?: SyncStatus };
export type LocalEntry = LocalRecord<Entry>;
export type LocalPeriod = LocalRecord<Period>;
