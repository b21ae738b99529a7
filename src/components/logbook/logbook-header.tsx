import X from 'lucide-react-native/icons/x';
import { useState, type ReactNode } from 'react';

import { Card } from '@/components/ui/card';
import { Chip, ChipRow, FilterChips } from '@/components/ui/chip';
import { SelectSheet } from '@/components/ui/select-sheet';
import { CourseWeeks } from '@/components/weeks/course-weeks';
import type { CourseWeek, EntryStatus, ResidentDashboard } from '@/lib/api/generated/api.schemas';
import { formatWeek } from '@/lib/dates';
import { ENTRY_TYPE_LABELS } from '@/lib/entries/labels';
import { describeWeek } from '@/lib/entries/weeks';

import { setLogbookFilters, type LogbookFilters } from './use-logbook-filters';

const STATUS_OPTIONS: { value: EntryStatus | null; label: string }[] = [
  { value: null, label: 'All' },
  { value: 'returned', label: 'Returned' },
  { value: 'draft', label: 'Drafts' },
  { value: 'submitted', label: 'Submitted' },
  { value: 'verified', label: 'Verified' },
];

function setStatusFilter(status: EntryStatus | null): void {
  setLogbookFilters({ status: status ?? undefined });
}

function WeekFilter({ weeks }: { weeks: CourseWeek[] }): ReactNode {
  'use memo';
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Card accessibilityHint="Choose a week to show" onPress={() => setIsOpen(true)}>
        <CourseWeeks weeks={weeks} />
      </Card>
      {isOpen && (
        <SelectSheet
          open
          title="Go to a week"
          options={weeks
            .map((week) => ({
              value: week.week_start,
              label: formatWeek(week.week_start),
              description: describeWeek(week),
            }))
            .reverse()}
          value={undefined}
          onChange={(week) => setLogbookFilters({ week })}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

function RemovableChip({ label, onPress }: { label: string; onPress: () => void }): ReactNode {
  return <Chip icon={X} label={label} aria-label={`Remove filter: ${label}`} onPress={onPress} />;
}

interface LogbookHeaderProps {
  filters: LogbookFilters;
  dashboard?: ResidentDashboard;
  showsDrafts: boolean;
}

export function LogbookHeader({ filters, dashboard, showsDrafts }: LogbookHeaderProps): ReactNode {
  'use memo';
  const { status, type, week } = filters;
  const statusOptions = STATUS_OPTIONS.filter(({ value }) => showsDrafts || value !== 'draft').map(
    (option) => ({
      ...option,
      count: option.value ? dashboard?.status_counts[option.value] : undefined,
    }),
  );
  const isBrowsing = !filters.isActive && !filters.search.field;

  return (
    <>
      <FilterChips
        label="Status"
        options={statusOptions}
        value={status ?? null}
        onChange={setStatusFilter}
      />
      {isBrowsing && dashboard && dashboard.weeks.length > 1 && (
        <WeekFilter weeks={dashboard.weeks} />
      )}
      {type || week ? (
        <ChipRow>
          {type && (
            <RemovableChip
              label={ENTRY_TYPE_LABELS[type]}
              onPress={() => setLogbookFilters({ type: undefined })}
            />
          )}
          {week && (
            <RemovableChip
              label={formatWeek(week)}
              onPress={() => setLogbookFilters({ week: undefined })}
            />
          )}
        </ChipRow>
      ) : null}
    </>
  );
}
