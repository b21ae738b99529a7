import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { ChipRow } from '@/components/ui/chip';
import { SelectChip } from '@/components/ui/select-chip';
import { useQueueSummary } from '@/hooks/use-review-queue';
import { formatShortMonth } from '@/lib/dates';
import { ENTRY_TYPE_LABELS } from '@/lib/entries/labels';
import type { ReviewQueueFilters } from '@/lib/reviews/filters';
import { formatCount } from '@/lib/text';

const NO_FILTER = '';

interface FilterChipProps {
  title: string;
  options: { value: string; label: string; count: number }[];
  value: string | undefined;
  /** The chip's text while the filter is set. */
  valueLabel: string | undefined;
  onChange: (value: string | undefined) => void;
}

function FilterChip({ title, options, value, valueLabel, onChange }: FilterChipProps): ReactNode {
  return (
    <SelectChip
      title={title}
      options={[
        { value: NO_FILTER, label: `All ${title.toLowerCase()}s` },
        ...options.map(({ count, ...option }) => ({
          ...option,
          description: formatCount(count, 'entry', 'entries'),
        })),
      ]}
      value={value ?? NO_FILTER}
      valueLabel={valueLabel}
      onChange={(selectedValue) =>
        onChange(selectedValue === NO_FILTER ? undefined : selectedValue)
      }
    />
  );
}

/** Sets the route parameters that filter the queue. Each offers the values that have entries. */
export function QueueFilterChips({ residentId, type, month }: ReviewQueueFilters): ReactNode {
  const { residents = [], types = [], months = [] } = useQueueSummary().data ?? {};
  const residentName = residents.find((row) => row.resident_id === residentId)?.resident_name;
  if (residents.length === 0 && !residentId && !type && !month) return null;
  return (
    <ChipRow scrollable>
      <FilterChip
        title="Resident"
        options={residents.map((row) => ({
          value: row.resident_id,
          label: row.resident_name,
          count: row.entry_count,
        }))}
        value={residentId}
        valueLabel={residentId && (residentName ?? 'One resident')}
        onChange={(value) => router.setParams({ residentId: value, openEntry: undefined })}
      />
      <FilterChip
        title="Type"
        options={types.map((row) => ({
          value: row.type,
          label: ENTRY_TYPE_LABELS[row.type],
          count: row.entry_count,
        }))}
        value={type}
        valueLabel={type && ENTRY_TYPE_LABELS[type]}
        onChange={(value) => router.setParams({ type: value, openEntry: undefined })}
      />
      <FilterChip
        title="Month"
        options={months.map((row) => ({
          value: row.month,
          label: formatShortMonth(row.month),
          count: row.entry_count,
        }))}
        value={month}
        valueLabel={month && formatShortMonth(month)}
        onChange={(value) => router.setParams({ month: value, openEntry: undefined })}
      />
    </ChipRow>
  );
}
