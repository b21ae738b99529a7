import Target from 'lucide-react-native/icons/target';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { EntryStatusBadge } from '@/components/entries/entry-status-badge';
import { Avatar } from '@/components/ui/avatar';
import { Badge } from '@/components/ui/badge';
import { Banner } from '@/components/ui/banner';
import { Card } from '@/components/ui/card';
import { RowContent } from '@/components/ui/list-row';
import { Text } from '@/components/ui/text';
import type { Entry, ReviewItem } from '@/lib/api/generated/api.schemas';
import { formatDay, formatElapsedTime } from '@/lib/dates';
import {
  ENTRY_ROLE_LABELS,
  ENTRY_TYPE_LABELS,
  PARTICIPATION_LABELS,
  SUPERVISION_LABELS,
} from '@/lib/entries/labels';
import { formatNumber } from '@/lib/text';

/** Examples: "Performed · Supervised", "Seminar · Presented". */
function describeParticipation(entry: Entry): string {
  return [
    entry.role ? ENTRY_ROLE_LABELS[entry.role] : ENTRY_TYPE_LABELS[entry.type],
    entry.supervision_level && SUPERVISION_LABELS[entry.supervision_level],
    entry.participation_type && PARTICIPATION_LABELS[entry.participation_type],
  ]
    .filter(Boolean)
    .join(' · ');
}

function EntryFacts({ entry }: { entry: Entry }): ReactNode {
  const facts = Object.entries({
    Competency: entry.competency_title === entry.title ? null : entry.competency_title,
    Diagnosis: entry.diagnosis,
    Patient: entry.patient_ref,
    Audience: entry.audience,
    Citation: entry.citation,
  }).filter(([, value]) => value);
  if (facts.length === 0) return null;
  return (
    <View className="gap-0.5">
      {facts.map(([label, value]) => (
        <Text key={label} variant="secondary" selectable>
          {label}:{' '}
          <Text variant="label" className="font-semibold">
            {value}
          </Text>
        </Text>
      ))}
    </View>
  );
}

/** An entry in the least height, so that the score stays in view below it. */
export function ReviewCard({ item }: { item: ReviewItem }): ReactNode {
  const { entry, achieved_count: achievedCount, required_count: requiredCount } = item;
  const isSubmitted = entry.status === 'submitted';
  const achievedText = formatNumber(achievedCount);
  const progress =
    requiredCount > 0 ? `${achievedText}/${formatNumber(requiredCount)}` : achievedText;
  return (
    <Card className="gap-2">
      <RowContent
        title={entry.resident_name}
        subtitle={`Year ${item.course_year} · submitted ${formatElapsedTime(entry.submitted_at ?? entry.created_at)}`}
        leading={<Avatar name={entry.resident_name} />}
        trailing={!isSubmitted && <EntryStatusBadge entry={entry} />}
      />
      <Text role="heading" aria-level={2} variant="heading" selectable className="pt-1">
        {entry.title}
      </Text>
      <View className="flex-row flex-wrap gap-1.5">
        <Badge tone="primary" label={describeParticipation(entry)} />
        <Badge tone="muted" label={formatDay(entry.activity_date)} />
        {entry.competency_id !== null && (
          <Badge tone="muted" icon={Target} label={`${progress} so far`} />
        )}
      </View>
      <EntryFacts entry={entry} />
      {entry.notes ? <Text selectable>{entry.notes}</Text> : null}
      {isSubmitted && item.return_comment ? (
        <Banner
          tone="warning"
          icon={Undo2}
          message={`Resubmitted after: “${item.return_comment}”`}
        />
      ) : null}
    </Card>
  );
}
