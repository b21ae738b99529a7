import { router } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Library from 'lucide-react-native/icons/library';
import Plus from 'lucide-react-native/icons/plus';
import SearchX from 'lucide-react-native/icons/search-x';
import { useState, type ReactNode } from 'react';

import { StackListScreen } from '@/components/navigation/stack-screen';
import { Badge } from '@/components/ui/badge';
import { FloatingButton } from '@/components/ui/button';
import { FilterChips } from '@/components/ui/chip';
import { EmptyState } from '@/components/ui/empty-state';
import { Icon } from '@/components/ui/icon';
import { ListRow } from '@/components/ui/list-row';
import { QueryState } from '@/components/ui/query-state';
import { SummarySkeleton } from '@/components/ui/skeleton';
import { useSearchToggle } from '@/components/ui/use-search-toggle';
import { useModule } from '@/hooks/use-modules';
import type { ModuleItem } from '@/lib/api/generated/api.schemas';
import { CATEGORIES, CATEGORY_LABELS, COUNT_SOURCE_LABELS } from '@/lib/competencies/labels';
import { searchItems } from '@/lib/competencies/search';
import {
  COUNT_SOURCE_TONES,
  describeRequiredCounts,
  filterItems,
  type ItemFilter,
} from '@/lib/modules/items';

import { ModuleSummaryCard } from './module-summary-card';

const FILTERS: ItemFilter[] = ['all', ...CATEGORIES, 'inactive'];
const FILTER_LABELS = { all: 'All', ...CATEGORY_LABELS, inactive: 'Inactive' };

function ItemBadge({ item: { is_active, count_source } }: { item: ModuleItem }): ReactNode {
  if (!is_active) return <Badge tone="destructive" icon={EyeOff} label="Inactive" />;
  // Most items have a default count, so only the exceptions are marked.
  if (count_source === 'default') return <Icon icon={ChevronRight} tone="muted" size={18} />;
  return (
    <Badge tone={COUNT_SOURCE_TONES[count_source]} label={COUNT_SOURCE_LABELS[count_source]} />
  );
}

export function ModuleDetail({ specialtyId }: { specialtyId: string }): ReactNode {
  const query = useModule(specialtyId);
  const [filter, setFilter] = useState<ItemFilter>('all');
  const search = useSearchToggle('Search by title or code');
  const items = query.data?.items ?? [];
  const foundItems = searchItems(items, search.text);
  const filterOptions = FILTERS.map((value) => ({
    value,
    label: FILTER_LABELS[value],
    count: filterItems(foundItems, value).length,
  })).filter(({ value, count }) => count > 0 || value === 'all' || value === filter);

  const header = query.data && (
    <>
      {search.field ?? <ModuleSummaryCard {...query.data} />}
      {items.length > 0 && (
        <FilterChips label="Category" options={filterOptions} value={filter} onChange={setFilter} />
      )}
    </>
  );
  const emptyState =
    items.length > 0 ? (
      <EmptyState
        icon={SearchX}
        tone="muted"
        title="No item matches"
        message="Try another word or filter, or add the item."
      />
    ) : (
      <EmptyState
        icon={Library}
        title="No items yet"
        message="Residents have nothing to track until this module has items."
        action={{
          label: 'Import from the curriculum',
          onPress: () => router.push(`/modules/${specialtyId}/dataset-import`),
        }}
      />
    );

  return (
    <StackListScreen
      key={search.listKey}
      title={query.data?.specialty.display_name ?? 'Module'}
      actions={items.length > 0 && search.button}
      layout="grouped"
      header={header}
      items={filterItems(foundItems, filter)}
      getKey={(item) => item.id}
      renderItem={(item) => (
        <ListRow
          title={item.title}
          subtitle={`${item.code} · Requires ${describeRequiredCounts(item)}`}
          trailing={<ItemBadge item={item} />}
          onPress={() => router.push(`/modules/${specialtyId}/items/${item.id}`)}
        />
      )}
      empty={
        <QueryState query={query} skeleton={<SummarySkeleton />}>
          {() => emptyState}
        </QueryState>
      }
      onRefresh={query.refetch}
      floatingButton={
        query.data && (
          <FloatingButton
            label="Add item"
            icon={Plus}
            onPress={() => router.push(`/modules/${specialtyId}/items/new`)}
          />
        )
      }
    />
  );
}
