import { router } from 'expo-router';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';

import { EntryRow } from '@/components/entries/entry-row';
import { openNewEntry } from '@/components/entries/new-entry-action';
import { PartialListNote } from '@/components/entries/partial-list-note';
import { StackListScreen } from '@/components/navigation/stack-screen';
import { Banner } from '@/components/ui/banner';
import { FloatingButton } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { QueryState } from '@/components/ui/query-state';
import { SectionHeader } from '@/components/ui/section-header';
import { SummarySkeleton } from '@/components/ui/skeleton';
import { Text } from '@/components/ui/text';
import { useLocalCompetencies } from '@/hooks/use-competencies';
import { useEntries } from '@/hooks/use-entries';
import { useResidentName } from '@/hooks/use-residents';
import type { Competency, Entry } from '@/lib/api/generated/api.schemas';
import { COUNT_SOURCE_DESCRIPTIONS } from '@/lib/competencies/labels';
import { inferEntryType } from '@/lib/competencies/suggestions';
import { formatDay } from '@/lib/dates';
import { ENTRY_ROLE_LABELS } from '@/lib/entries/labels';

import { CompetencyCard } from './competency-card';

function logCompetency(competency: Competency): void {
  const { id, title } = competency;
  openNewEntry({ type: inferEntryType(competency), title, competencyId: id });
}

/** Returns the text of a row whose own title would repeat the competency's. */
function describeByRole({
  role,
  activity_date,
  diagnosis,
}: Entry): { title: string; subtitle: string } | null {
  const details = [formatDay(activity_date), diagnosis].filter(Boolean);
  return role && { title: ENTRY_ROLE_LABELS[role], subtitle: details.join('\n') };
}

function CompetencySummary({ competency }: { competency: Competency | undefined }): ReactNode {
  if (!competency) return <Banner tone="muted" message="This item is no longer in the module." />;
  return (
    <>
      <CompetencyCard competency={competency} />
      {competency.count_source !== 'college' && (
        <Text variant="secondary">{COUNT_SOURCE_DESCRIPTIONS[competency.count_source]}</Text>
      )}
    </>
  );
}

interface CompetencyDetailProps {
  competencyId: string;
  /** The resident whose entries a faculty member reads. */
  residentId?: string;
}

export function CompetencyDetail({ competencyId, residentId }: CompetencyDetailProps): ReactNode {
  const residentName = useResidentName(residentId);
  const moduleQuery = useLocalCompetencies(residentId);
  const entriesQuery = useEntries({ competency_id: competencyId, resident_id: residentId });
  const competency = moduleQuery.data?.results.find(({ id }) => id === competencyId);

  return (
    <StackListScreen
      title="Competency"
      subtitle={residentName}
      layout="grouped"
      header={
        <QueryState query={moduleQuery} skeleton={<SummarySkeleton />}>
          {() => (
            <>
              <CompetencySummary competency={competency} />
              <SectionHeader title="Entries" />
              {entriesQuery.isPartial && <PartialListNote />}
            </>
          )}
        </QueryState>
      }
      items={entriesQuery.data ?? []}
      getKey={({ id }) => id}
      renderItem={(entry) => (
        <EntryRow
          entry={entry}
          {...(entry.title === competency?.title && describeByRole(entry))}
          onPress={() => router.push(`/entries/${entry.id}`)}
        />
      )}
      empty={
        competency && (
          <QueryState query={entriesQuery}>
            {() => (
              <EmptyState
                icon={NotebookPen}
                title="Nothing logged yet"
                message="An entry linked to this item counts once it is verified."
              />
            )}
          </QueryState>
        )
      }
      pagination={entriesQuery}
      onRefresh={() => Promise.all([moduleQuery.refetch(), entriesQuery.refetch()])}
      floatingButton={
        competency?.is_active &&
        !residentId && (
          <FloatingButton label="Log this" icon={Plus} onPress={() => logCompetency(competency)} />
        )
      }
    />
  );
}
