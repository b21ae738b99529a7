import SearchX from 'lucide-react-native/icons/search-x';
import Target from 'lucide-react-native/icons/target';
import { Fragment, useState, type ReactNode } from 'react';

import type { ListBodyProps } from '@/components/navigation/list-body';
import { SplitView } from '@/components/navigation/split-view';
import { useDetailSelection } from '@/components/navigation/use-detail-selection';
import { FilterChips } from '@/components/ui/chip';
import { EmptyState } from '@/components/ui/empty-state';
import { QueryState } from '@/components/ui/query-state';
import { SummarySkeleton } from '@/components/ui/skeleton';
import { useSearchToggle } from '@/components/ui/use-search-toggle';
import { useLocalCompetencies } from '@/hooks/use-competencies';
import type { Competency, ModuleProgress, ProgressSummary } from '@/lib/api/generated/api.schemas';
import {
  filterCompetencies,
  getFilterOptions,
  type CompetencyFilter,
} from '@/lib/competencies/filters';
import { searchItems } from '@/lib/competencies/search';

import { CompetencyCard } from './competency-card';
import { CompetencyDetail } from './competency-detail';
import { ProgressSummaryCard } from './progress-summary-card';

interface CompetencyFiltersProps {
  summary: ProgressSummary;
  value: CompetencyFilter;
  onChange: (filter: CompetencyFilter) => void;
}

function CompetencyFilters({ summary, value, onChange }: CompetencyFiltersProps): ReactNode {
  'use memo';
  const options = getFilterOptions(summary);
  return <FilterChips label="Show" options={options} value={value} onChange={onChange} />;
}

interface CompetencyListProps {
  residentId?: string;
  /** A line of the summary card. */
  note?: string;
  /** Renders the list as a tab or as a pushed screen. */
  renderScreen: (props: ListBodyProps<Competency> & { actions: ReactNode }) => ReactNode;
}

/** A resident's module with their progress, and each item's entries beside it when wide. */
export function CompetencyList({ residentId, note, renderScreen }: CompetencyListProps): ReactNode {
  'use memo';
  const query = useLocalCompetencies(residentId);
  const search = useSearchToggle('Search by title or code');
  const [filter, setFilter] = useState<CompetencyFilter>('all');
  const { selectedId, openDetail } = useDetailSelection('openCompetency', (id) =>
    residentId ? `/competencies/${id}?residentId=${residentId}` : `/competencies/${id}`,
  );
  const competencies = query.data?.results ?? [];
  const summary = query.data?.summary;

  function clearFilters(): void {
    search.close();
    setFilter('all');
  }

  function renderEmptyState({ results }: ModuleProgress): ReactNode {
    if (results.length > 0) {
      const action = { label: 'Show all competencies', onPress: clearFilters };
      return (
        <EmptyState icon={SearchX} tone="muted" title="No competencies found" action={action} />
      );
    }
    return (
      <EmptyState
        icon={Target}
        title="No module yet"
        message="The college admin adds the competencies of this course. Entries can be logged without them."
      />
    );
  }

  const list = renderScreen({
    actions: search.button,
    items: searchItems(filterCompetencies(competencies, filter), search.text),
    getKey: ({ id }) => id,
    renderItem: (competency) => (
      <CompetencyCard
        competency={competency}
        selected={competency.id === selectedId}
        onPress={() => openDetail(competency.id)}
      />
    ),
    header: summary && competencies.length > 0 && (
      <>
        {search.field ?? <ProgressSummaryCard summary={summary} note={note} />}
        <CompetencyFilters summary={summary} value={filter} onChange={setFilter} />
      </>
    ),
    empty: (
      <QueryState query={query} skeleton={<SummarySkeleton />}>
        {renderEmptyState}
      </QueryState>
    ),
    onRefresh: query.refetch,
  });

  return (
    <SplitView
      hasItems={competencies.length > 0}
      list={<Fragment key={search.listKey}>{list}</Fragment>}
      placeholder={{
        icon: Target,
        title: 'Choose a competency',
        message: 'Its entries open here.',
      }}
      detail={
        selectedId && (
          <CompetencyDetail key={selectedId} competencyId={selectedId} residentId={residentId} />
        )
      }
    />
  );
}
