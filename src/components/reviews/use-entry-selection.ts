import { useState } from 'react';

import type { EntryRevisionRequest } from '@/lib/api/generated/api.schemas';

export const MAX_SELECTION_SIZE = 2000;

type Revisions = ReadonlyMap<string, number>;

export interface EntrySelection {
  selectedEntries: EntryRevisionRequest[];
  isSelected: (entry: EntryRevisionRequest) => boolean;
  toggleEntry: (entry: EntryRevisionRequest) => void;
  replaceSelection: (entries: readonly EntryRevisionRequest[]) => void;
}

interface EntrySelectionOptions {
  hasUnlistedEntries?: boolean;
  /** Selects the entries that are listed when the list first loads. */
  startsSelected?: boolean;
}

function getRevisions(entries: readonly EntryRevisionRequest[]): Revisions {
  return new Map(entries.map(({ id, revision }) => [id, revision]));
}

/**
 * Selects entries at the revisions that the reviewer saw. An entry that arrives in
 * `listedEntries` later is not selected, and one that changes or leaves is deselected.
 */
export function useEntrySelection(
  listedEntries: readonly EntryRevisionRequest[] | undefined,
  { hasUnlistedEntries = false, startsSelected = false }: EntrySelectionOptions,
): EntrySelection {
  const listedRevisions = getRevisions(listedEntries ?? []);
  const [revisions, setRevisions] = useState<Revisions | null>(null);
  if (startsSelected && listedEntries && !revisions) setRevisions(listedRevisions);

  const selectedEntries = Array.from(revisions ?? [], ([id, revision]) => ({
    id,
    revision,
  })).filter(({ id, revision }) =>
    listedRevisions.has(id) ? listedRevisions.get(id) === revision : hasUnlistedEntries,
  );

  function isSelected({ id, revision }: EntryRevisionRequest): boolean {
    return revisions?.get(id) === revision;
  }

  function replaceSelection(entries: readonly EntryRevisionRequest[]): void {
    setRevisions(getRevisions(entries));
  }

  function toggleEntry(entry: EntryRevisionRequest): void {
    const otherEntries = selectedEntries.filter(({ id }) => id !== entry.id);
    replaceSelection(isSelected(entry) ? otherEntries : [...otherEntries, entry]);
  }

  return { selectedEntries, isSelected, toggleEntry, replaceSelection };
}
