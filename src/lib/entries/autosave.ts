/** Unfinished entry forms, kept per user so that they survive the app's termination. */
import { z } from 'zod';

import { cacheStorage } from '@/lib/storage/cache-storage';

import { entryValuesSchema } from './form-values';

const autosaveSchema = z.object({
  // A form restored after its entry was queued must not create a second one.
  entryId: z.string(),
  // The server's revision when an edit began, so that a later change elsewhere is a conflict.
  revision: z.number().optional(),
  values: entryValuesSchema,
});

export type Autosave = z.infer<typeof autosaveSchema>;

/** A user has one autosave for a new entry, and one for each entry that they edit. */
export function getAutosaveKey(userId: string, editedEntryId?: string): string {
  return `countersign.entry-form.${userId}.${editedEntryId ?? 'new'}`;
}

export async function readAutosave(key: string): Promise<Autosave | null> {
  const json = await cacheStorage.getItem(key);
  return json === null ? null : autosaveSchema.parse(JSON.parse(json));
}

export function writeAutosave(key: string, autosave: Autosave | null): Promise<void> {
  return autosave
    ? cacheStorage.setItem(key, JSON.stringify(autosave))
    : cacheStorage.removeItem(key);
}
