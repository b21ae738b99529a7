import ListFilter from 'lucide-react-native/icons/list-filter';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { toDepartmentOption } from '@/components/admin/options';
import { Chip, ChipRow, FilterChips } from '@/components/ui/chip';
import { IconButton } from '@/components/ui/icon-button';
import { SearchField } from '@/components/ui/search-field';
import { SelectSheet } from '@/components/ui/select-sheet';
import { useDepartmentDetails } from '@/hooks/use-college';
import { PEOPLE_FILTERS } from '@/lib/admin/people';

import type { PeopleSearch } from './use-people-search';

const ALL_DEPARTMENTS_OPTION = { value: '', label: 'All departments' };

export function PeopleFilters({ search }: { search: PeopleSearch }): ReactNode {
  const departments = useDepartmentDetails().data ?? [];
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const department = departments.find(({ id }) => id === search.departmentId);
  const options = PEOPLE_FILTERS.map((option) => ({
    ...option,
    count: search.counts?.[option.value],
  })).filter(
    ({ value, count, isAlwaysShown }) => isAlwaysShown || count || value === search.filter,
  );

  return (
    <>
      <View className="flex-row items-center gap-2.5">
        <SearchField
          placeholder="Name, email or reg. number"
          value={search.text}
          onChangeText={search.setText}
          className="flex-1"
        />
        <IconButton
          icon={ListFilter}
          label="Filter by department"
          tone={department ? 'primary' : undefined}
          onPress={() => setIsSheetOpen(true)}
        />
      </View>
      <FilterChips
        label="Show"
        options={options}
        value={search.filter}
        onChange={search.setFilter}
      />
      {department && (
        <ChipRow>
          <Chip
            icon={X}
            label={department.name}
            aria-label={`${department.name}, remove filter`}
            onPress={() => search.setDepartmentId('')}
          />
        </ChipRow>
      )}
      <SelectSheet
        open={isSheetOpen}
        title="Department"
        options={[ALL_DEPARTMENTS_OPTION, ...departments.map(toDepartmentOption)]}
        value={search.departmentId}
        onChange={search.setDepartmentId}
        onClose={() => setIsSheetOpen(false)}
      />
    </>
  );
}
