import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { newEntryParamsSchema } from '@/components/entries/new-entry-action';
import { EntryEditor } from '@/components/entry-form/entry-editor';
import { RoleGuard } from '@/components/session/role-guard';
import { useResidentProfile } from '@/hooks/use-account';
import { getToday, getWeekStart } from '@/lib/dates';
import { createEntryValues, getLoggableDates } from '@/lib/entries/form-values';

function NewEntry(): ReactNode {
  const { type, title, competencyId, week } = newEntryParamsSchema.parse(useLocalSearchParams());
  const { admission_date } = useResidentProfile();
  const [firstDate] = week ? getLoggableDates(getWeekStart(week), admission_date) : [];
  return (
    <EntryEditor
      weekStart={firstDate && getWeekStart(firstDate)}
      initialValues={createEntryValues({
        type,
        title,
        competency_id: competencyId ?? null,
        activity_date: firstDate ?? getToday(),
      })}
    />
  );
}

export default function NewEntryScreen(): ReactNode {
  return (
    <RoleGuard roles={['resident']}>
      <NewEntry />
    </RoleGuard>
  );
}
