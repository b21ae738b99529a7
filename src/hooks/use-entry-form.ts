import { zodResolver } from '@hookform/resolvers/zod';
import { randomUUID } from 'expo-crypto';
import { useEffect, useMemo, useRef, useState } from 'react';
import { useForm, useWatch, type UseFormReturn } from 'react-hook-form';

import type { Competency } from '@/lib/api/generated/api.schemas';
import { getAutosaveKey, writeAutosave, type Autosave } from '@/lib/entries/autosave';
import { buildEntryContent, hasNewInput, type EntryValues } from '@/lib/entries/form-values';
import { releaseFiles } from '@/lib/sync/attachment-files';
import type { SaveOutcome } from '@/lib/sync/entry-writes';
import type { LocalEntry } from '@/lib/sync/types';
import { createEntrySchema } from '@/lib/validation';

import { useAccount, useResidentProfile } from './use-account';
import { useEntryWrites } from './use-entry-writes';
import { useSaveOnce } from './use-save-once';
import { useSyncEngine } from './use-sync';

export interface EntryFormOptions {
  initialValues: EntryValues;
  /** Replaces `initialValues` as the form's starting point. */
  autosave: Autosave | null;
  /** The edited entry as it was when the form opened. */
  baseEntry?: LocalEntry;
  competencies: readonly Competency[];
}

interface SaveOptions {
  submit: boolean;
  onSaved: (outcome: SaveOutcome, values: EntryValues) => void;
}

interface EntryFormState {
  form: UseFormReturn<EntryValues>;
  hasInput: boolean;
  hasAutosaveFailed: boolean;
  saveError: string | null;
  saveForm: (options: SaveOptions) => Promise<void>;
  discardForm: () => Promise<void>;
}

/** The state of one entry's form. It autosaves every change and saves at most once. */
export function useEntryForm({
  initialValues,
  autosave,
  baseEntry,
  competencies,
}: EntryFormOptions): EntryFormState {
  const autosaveKey = getAutosaveKey(useAccount().id, baseEntry?.id);
  const { admission_date } = useResidentProfile();
  const { saveEntry } = useEntryWrites();
  const engine = useSyncEngine();
  const isNewEntry = baseEntry === undefined;
  const revision = autosave?.revision ?? (baseEntry?.sync ? undefined : baseEntry?.revision);
  const [entryId] = useState(() => baseEntry?.id ?? autosave?.entryId ?? randomUUID());
  const { saveError, saveOnce } = useSaveOnce();
  const [hasAutosaveFailed, setHasAutosaveFailed] = useState(false);
  const isSaved = useRef(false);

  const schema = useMemo(() => createEntrySchema(admission_date), [admission_date]);
  const form = useForm<EntryValues>({
    resolver: zodResolver(schema),
    defaultValues: autosave?.values ?? initialValues,
  });
  const hasInput = useWatch({
    control: form.control,
    compute: (values: EntryValues) => hasNewInput(values, initialValues, isNewEntry),
  });

  useEffect(
    () =>
      form.subscribe({
        formState: { values: true },
        callback: ({ values }) => {
          if (isSaved.current) return;
          const nextAutosave = hasNewInput(values, initialValues, isNewEntry)
            ? { entryId, revision, values }
            : null;
          writeAutosave(autosaveKey, nextAutosave).catch(() => setHasAutosaveFailed(true));
        },
      }),
    [form, autosaveKey, entryId, revision, initialValues, isNewEntry],
  );

  // An unsynced submission would become read-only if it were sent during its correction.
  useEffect(
    () => (baseEntry?.status === 'submitted' ? engine.pauseRecord(baseEntry.id) : undefined),
    [engine, baseEntry],
  );

  function removeAutosave(): Promise<void> {
    return writeAutosave(autosaveKey, null).catch(() => setHasAutosaveFailed(true));
  }

  function discardForm(): Promise<void> {
    const attachment = form.getValues('attachment');
    if (typeof attachment === 'object') releaseFiles([attachment.id], engine.queue.items);
    return removeAutosave();
  }

  function findCompetencyTitle(competencyId: string | null): string | null {
    if (baseEntry?.competency_id === competencyId) return baseEntry.competency_title;
    return competencies.find(({ id }) => id === competencyId)?.title ?? null;
  }

  async function saveValues(values: EntryValues, { submit, onSaved }: SaveOptions): Promise<void> {
    const outcome = await saveEntry({
      id: entryId,
      baseEntry: baseEntry && { ...baseEntry, revision: revision ?? baseEntry.revision },
      content: buildEntryContent(values),
      competencyTitle: findCompetencyTitle(values.competency_id),
      submit,
      attachment: values.attachment,
    });
    isSaved.current = true;
    await removeAutosave();
    onSaved(outcome, values);
  }

  function saveForm(options: SaveOptions): Promise<void> {
    const onValid = (values: EntryValues): Promise<void> =>
      saveOnce(() => saveValues(values, options));
    const { data: validValues } = schema.safeParse(form.getValues());
    // `handleSubmit` renders every field, which only a form with errors needs.
    return validValues ? onValid(validValues) : form.handleSubmit(onValid)();
  }

  return { form, hasInput, hasAutosaveFailed, saveError, saveForm, discardForm };
}
