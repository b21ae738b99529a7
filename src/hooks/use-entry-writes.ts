import type { Entry } from '@/lib/api/generated/api.schemas';
import { getAutosaveKey, writeAutosave } from '@/lib/entries/autosave';
import { enqueueEntryRemoval, enqueueEntrySave, type SaveOutcome } from '@/lib/sync/entry-writes';
import { getEntryContent } from '@/lib/sync/local-entry';
import type { EntrySave } from '@/lib/sync/types';

import { useAccount } from './use-account';
import { useSyncEngine } from './use-sync';

interface EntryWrites {
  saveEntry: (save: EntrySave) => Promise<SaveOutcome>;
  submitEntries: (entries: readonly Entry[]) => Promise<SaveOutcome>;
  deleteEntry: (entry: Entry) => Promise<void>;
  withdrawEntry: (entry: Entry) => Promise<void>;
}

/** Each function resolves once the device has stored the write, or rejects with a QueueError. */
export function useEntryWrites(): EntryWrites {
  const account = useAccount();
  const engine = useSyncEngine();
  const canSubmit = account.resident_profile?.can_submit === true;
  const submitOutcome = canSubmit ? 'submitted' : 'awaiting_link';

  async function saveEntry(save: EntrySave): Promise<SaveOutcome> {
    await enqueueEntrySave(engine.queue, account, { ...save, submit: save.submit && canSubmit });
    engine.syncIfOnline();
    return save.submit ? submitOutcome : 'saved';
  }

  /** An unfinished edit would otherwise be restored over a later revision of `entry`. */
  function removeEditAutosave(entry: Entry): Promise<void> {
    return writeAutosave(getAutosaveKey(account.id, entry.id), null);
  }

  async function submitEntries(entries: readonly Entry[]): Promise<SaveOutcome> {
    for (const entry of canSubmit ? entries : []) {
      await saveEntry({
        id: entry.id,
        baseEntry: entry,
        content: getEntryContent(entry),
        competencyTitle: entry.competency_title,
        submit: true,
      });
      await removeEditAutosave(entry);
    }
    return submitOutcome;
  }

  async function removeEntry(entry: Entry, action: 'delete' | 'withdraw'): Promise<void> {
    await enqueueEntryRemoval(engine.queue, entry, action);
    engine.syncIfOnline();
    await removeEditAutosave(entry);
  }

  return {
    saveEntry,
    submitEntries,
    deleteEntry: (entry) => removeEntry(entry, 'delete'),
    withdrawEntry: (entry) => removeEntry(entry, 'withdraw'),
  };
}
