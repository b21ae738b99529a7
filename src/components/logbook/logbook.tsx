import NotebookText from 'lucide-react-native/icons/notebook-text';
import { memo, type ReactNode } from 'react';

import { EntryDetail } from '@/components/entries/entry-detail';
import {
  NEW_ENTRY_ACTION,
  OFFLINE_LOGGING_MESSAGE,
  openNewEntry,
} from '@/components/entries/new-entry-action';
import { PartialListNote } from '@/components/entries/partial-list-note';
import { SplitView } from '@/components/navigation/split-view';
import { StackListScreen } from '@/components/navigation/stack-screen';
import { TabListScreen } from '@/components/navigation/tab-screen';
import { useDetailSelection } from '@/components/navigation/use-detail-selection';
import { UnsyncedBanner } from '@/components/sync/unsynced-banner';
import { FloatingButton } from '@/components/ui/button';
import { QueryState } from '@/components/ui/query-state';
import { SummarySkeleton } from '@/components/ui/skeleton';
import { MissingWeeksBanner } from '@/components/weeks/missing-weeks-banner';
import { useEntries } from '@/hooks/use-entries';
import { useResidentName } from '@/hooks/use-residents';
import { useToday } from '@/hooks/use-today';
import { isAccessDenied } from '@/lib/api/errors';
import type { ResidentDashboard } from '@/lib/api/generated/api.schemas';
import { invalidateAllQueries } from '@/lib/api/query-client';
import { buildLogbookItems, type LogbookItem } from '@/lib/entries/logbook-items';
import { sumStatusCounts } from '@/lib/entries/status';
import type { LocalEntry } from '@/lib/sync/types';
import { formatCount } from '@/lib/text';

import { LogbookEmptyState } from './logbook-empty-state';
import { LogbookHeader } from './logbook-header';
import { LogbookRow } from './logbook-row';
import { LogbookWeekLabel } from './logbook-week-label';
import { SubmitDraftsButton } from './submit-drafts-button';
import { TypeFilterButton } from './type-filter-button';
import { useLogbookFilters } from './use-logbook-filters';

type Item = LogbookItem<LocalEntry>;

interface LogbookProps {
  /** The resident whose logbook a faculty member reads. Without it, the user's own. */
  residentId?: string;
  /** Provides the counts and weeks of the user's own logbook. */
  dashboard?: ResidentDashboard;
}

function getEntryPath(entryId: string): string {
  return `/entries/${entryId}`;
}

const NewEntryButton = memo(function NewEntryButton({ week }: { week?: string }): ReactNode {
  return <FloatingButton {...NEW_ENTRY_ACTION} onPress={() => openNewEntry({ week })} />;
});

export function Logbook({ residentId, dashboard }: LogbookProps): ReactNode {
  'use memo';
  const filters = useLogbookFilters();
  const query = useEntries({ ...filters.queryParams, resident_id: residentId });
  const { selectedId, openDetail, closeDetail } = useDetailSelection('openEntry', getEntryPath);
  const residentName = useResidentName(residentId);
  const isOwn = residentId === undefined;
  const today = useToday();
  const entries = query.data ?? [];
  const isLogbookEmpty = query.data?.length === 0 && !filters.isActive && !filters.search.field;
  const courseWeeks = dashboard && entries.length > 0 && !filters.isActive ? dashboard.weeks : [];

  function renderItem(item: Item, index: number): ReactNode {
    if (item.kind === 'label') {
      return (
        <LogbookWeekLabel
          weekStart={item.weekStart}
          entryCount={item.entryCount}
          today={today}
          isFirst={index === 0}
        />
      );
    }
    if (item.kind === 'missing') {
      return <MissingWeeksBanner weeks={item.weeks} className={index === 0 ? '' : 'mt-3'} />;
    }
    const { entry, isFirst, isLast } = item;
    return (
      <LogbookRow
        entry={entry}
        today={today}
        isFirst={isFirst}
        isLast={isLast}
        selected={entry.id === selectedId}
        onOpen={openDetail}
      />
    );
  }

  function renderMainAction(): ReactNode {
    if (filters.status === 'draft' && entries.length > 0)
      return <SubmitDraftsButton drafts={entries} />;
    if (query.data?.length === 0 || isAccessDenied(query.error)) return null;
    return <NewEntryButton week={filters.week} />;
  }

  const screenProps = {
    items: buildLogbookItems(entries, courseWeeks, query.hasNextPage || query.isPartial),
    getKey: (item: Item) => item.key,
    getItemType: (item: Item) => item.kind,
    renderItem,
    pagination: query,
    onRefresh: invalidateAllQueries,
    actions: !isLogbookEmpty && (
      <>
        <TypeFilterButton value={filters.type} />
        {filters.search.button}
      </>
    ),
    header: (
      <>
        {filters.search.field}
        {isOwn && <UnsyncedBanner />}
        {!isLogbookEmpty && (
          <LogbookHeader filters={filters} dashboard={dashboard} showsDrafts={isOwn} />
        )}
        {query.isPartial && <PartialListNote />}
      </>
    ),
    empty: (
      <QueryState
        query={query}
        skeleton={isOwn && !dashboard ? <SummarySkeleton /> : undefined}
        offlineMessage={isOwn ? OFFLINE_LOGGING_MESSAGE : undefined}
      >
        {() => <LogbookEmptyState filters={filters} isOwn={isOwn} />}
      </QueryState>
    ),
  };

  return (
    <SplitView
      hasItems={entries.length > 0}
      placeholder={{
        icon: NotebookText,
        title: 'Choose an entry',
        message: 'Its details and feedback open here.',
      }}
      detail={
        selectedId && <EntryDetail key={selectedId} entryId={selectedId} onRemoved={closeDetail} />
      }
      list={
        isOwn ? (
          <TabListScreen
            key={filters.search.listKey}
            {...screenProps}
            layout="plain"
            title="Logbook"
            eyebrow={
              dashboard && formatCount(sumStatusCounts(dashboard.status_counts), 'entry', 'entries')
            }
            floatingButton={renderMainAction()}
          />
        ) : (
          <StackListScreen
            key={filters.search.listKey}
            {...screenProps}
            layout="plain"
            title="Logbook"
            subtitle={residentName}
          />
        )
      }
    />
  );
}
