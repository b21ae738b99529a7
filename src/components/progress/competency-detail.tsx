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
import { CardSkeleton } from '@/components/ui/skeleton';
import { Text } from '@/components/ui/text';
import { useLocalCompetencies } from '@/hooks/use-competencies';
import { useEntries } from '@/hooks/use-entries';
import { useResidentName } from '@/hooks/use-residents';
import type { Competency } from '@/lib/api/generated/api.schemas';
import { COUNT_SOURCE_DESCRIPTIONS } from '@/lib/competencies/labels';
import { inferEntryType } from '@/lib/competencies/suggestions';

import { CompetencyCard } from './competency-card';

function logCompetency(competency: Competency): void {
  const { id, title } = competency;
  openNewEntry({ type: inferEntryType(competency), title, competencyId: id });
}

function CompetencySummary({ competency }: { competency: Competency | undefined }): ReactNode {
  if (!competency) return <Banner tone="muted" message="This item is no longer in the module." />;
  return (
    <>
      <CompetencyCard competency={competency} />
      <Text variant="secondary">{COUNT_SOURCE_DESCRIPTIONS[competency.count_source]}</Text>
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
        <QueryState query={moduleQuery} skeleton={<CardSkeleton />}>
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
        <EntryRow entry={entry} onPress={() => router.push(`/entries/${entry.id}`)} />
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
