import CheckCheck from 'lucide-react-native/icons/check-check';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { FilterChips } from '@/components/ui/chip';
import { EmptyState } from '@/components/ui/empty-state';
import { QueryState } from '@/components/ui/query-state';
import { SearchField } from '@/components/ui/search-field';
import { Text } from '@/components/ui/text';

import type { ResidentFilterState } from './use-resident-filter';

export function ResidentFilters({ state }: { state: ResidentFilterState }): ReactNode {
  return (
    <>
      <View className="flex-row flex-wrap items-center justify-between gap-x-3">
        <Text role="heading" aria-level={2} variant="section">
          Residents
        </Text>
        <Text variant="secondary">Last 12 weeks</Text>
      </View>
      <SearchField
        placeholder="Search residents"
        value={state.searchText}
        onChangeText={state.setSearchText}
      />
      <FilterChips
        label="Status"
        options={state.groups}
        value={state.filter}
        onChange={state.setFilter}
      />
    </>
  );
}

function NoMatchState({ state }: { state: ResidentFilterState }): ReactNode {
  const action = {
    label: 'Show all residents',
    onPress: () => {
      state.setSearchText('');
      state.setFilter('all');
    },
  };
  if (state.selectedGroup && !state.searchText) {
    const title = state.selectedGroup.emptyTitle;
    return <EmptyState icon={CheckCheck} tone="success" title={title} action={action} />;
  }
  return (
    <EmptyState
      icon={SearchX}
      tone="muted"
      title="No resident matches"
      message="Check the spelling, or choose another filter."
      action={action}
    />
  );
}

/** Explains why the selected filter shows no resident. */
export function EmptyFilterState({ state }: { state: ResidentFilterState }): ReactNode {
  const noMatchState = <NoMatchState state={state} />;
  if (!state.readinessQuery) return noMatchState;
  return <QueryState query={state.readinessQuery}>{() => noMatchState}</QueryState>;
}
