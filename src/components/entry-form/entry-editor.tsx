import { useState, type ReactNode } from 'react';

import { QuickCloseScreen } from '@/components/navigation/quick-close';
import { useCompetencies } from '@/hooks/use-competencies';
import { useEntryAutosave } from '@/hooks/use-entry-autosave';
import { useSyncEngine } from '@/hooks/use-sync';
import type { Autosave } from '@/lib/entries/autosave';
import { ACADEMIC_TYPES, isClinicalType } from '@/lib/entries/entry-types';
import { createEntryValues, type EntryValues } from '@/lib/entries/form-values';
import { applyDeltasToCompetency, getEntryDeltas } from '@/lib/entries/queued-counts';
import type { LocalEntry } from '@/lib/sync/types';

import { EntryForm } from './entry-form';

interface EntryEditorProps {
  initialValues: EntryValues;
  /** The entry to edit. Without it the form creates one. */
  entry?: LocalEntry;
  /** Offers the days of this week instead of Today and Yesterday. */
  weekStart?: string;
}

/** The next entry of a batch keeps the date and the tab. */
function createNextValues({ type, activity_date, competency_id }: EntryValues): EntryValues {
  return createEntryValues({
    activity_date,
    type: isClinicalType(type) ? 'procedure' : type,
    competency_id: ACADEMIC_TYPES.includes(type) ? competency_id : null,
  });
}

function EntryBatch({
  initialValues,
  autosave,
  entry,
  weekStart,
}: EntryEditorProps & { autosave: Autosave | null }): ReactNode {
  const [current, setCurrent] = useState({ key: 0, initialValues, autosave });
  const { data, dataUpdatedAt } = useCompetencies();
  // A subscription to the queue would render the whole form again between a save and its closing.
  const deltas = getEntryDeltas(useSyncEngine().queue.items, dataUpdatedAt);
  const competencies = data?.results.map((item) => applyDeltasToCompetency(item, deltas));
  // Suggestions are ranked from the first copy, so that no chip moves during a batch.
  const [initialCompetencies, setInitialCompetencies] = useState(competencies);
  if (competencies && !initialCompetencies) setInitialCompetencies(competencies);

  function startForm(values: EntryValues): void {
    setCurrent({ key: current.key + 1, initialValues: values, autosave: null });
  }

  return (
    <EntryForm
      key={current.key}
      initialValues={current.initialValues}
      autosave={current.autosave}
      baseEntry={entry}
      weekStart={weekStart}
      competencies={competencies ?? []}
      initialCompetencies={initialCompetencies ?? []}
      onStartOver={() => startForm(current.initialValues)}
      onAddAnother={(savedValues) => startForm(createNextValues(savedValues))}
    />
  );
}

/** The screen that creates or edits entries. It resumes an autosaved form first. */
export function EntryEditor(props: EntryEditorProps): ReactNode {
  const { data, isFetchedAfterMount } = useEntryAutosave(props.entry?.id);
  if (!isFetchedAfterMount) return null;
  return (
    <QuickCloseScreen>
      <EntryBatch {...props} autosave={data ?? null} />
    </QuickCloseScreen>
  );
}
