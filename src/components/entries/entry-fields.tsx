import type { ReactNode } from 'react';
import { View } from 'react-native';

import { CountProgress } from '@/components/progress/count-progress';
import { ListGroup } from '@/components/ui/list-group';
import { DetailRow } from '@/components/ui/list-row';
import { Text } from '@/components/ui/text';
import { useCompetencies } from '@/hooks/use-competencies';
import type { Entry } from '@/lib/api/generated/api.schemas';
import { describeCount } from '@/lib/competencies/progress';
import { formatDateWithWeekday } from '@/lib/dates';
import {
  ENTRY_ROLE_LABELS,
  ENTRY_TYPE_LABELS,
  PARTICIPATION_LABELS,
  SUPERVISION_LABELS,
} from '@/lib/entries/labels';

export function EntryHeading({ entry }: { entry: Entry }): ReactNode {
  return (
    <View>
      <Text role="heading" aria-level={2} variant="title" selectable>
        {entry.title}
      </Text>
      <Text variant="secondary">
        {ENTRY_TYPE_LABELS[entry.type]} · {formatDateWithWeekday(entry.activity_date)}
      </Text>
    </View>
  );
}

function CompetencyRow({ entry, title }: { entry: Entry; title: string }): ReactNode {
  const { data } = useCompetencies(entry.resident_id);
  const competency = data?.results.find(({ id }) => id === entry.competency_id);
  const countName = entry.role ?? 'sessions';
  const count = competency?.counts[countName];
  if (!count?.required) return <DetailRow label="Competency" value={title} />;
  return <CountProgress title={title} count={count} countText={describeCount(count, countName)} />;
}

/** The filled fields of an entry, with the progress of its competency. */
export function EntryFields({ entry }: { entry: Entry }): ReactNode {
  const fields = Object.entries({
    Role: entry.role && ENTRY_ROLE_LABELS[entry.role],
    Supervision: entry.supervision_level && SUPERVISION_LABELS[entry.supervision_level],
    Participation: entry.participation_type && PARTICIPATION_LABELS[entry.participation_type],
    Audience: entry.audience,
    'Patient reference': entry.patient_ref,
    Diagnosis: entry.diagnosis,
    Citation: entry.citation,
  }).flatMap(([label, value]) => (value ? [{ label, value }] : []));
  if (fields.length === 0 && !entry.competency_title && !entry.notes) return null;

  return (
    <ListGroup>
      {fields.map((field) => (
        <DetailRow key={field.label} {...field} />
      ))}
      {entry.competency_title ? (
        <CompetencyRow entry={entry} title={entry.competency_title} />
      ) : null}
      {entry.notes ? (
        <Text selectable className="px-3.5 py-3">
          {entry.notes}
        </Text>
      ) : null}
    </ListGroup>
  );
}
