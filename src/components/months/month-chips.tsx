import type { ReactNode } from 'react';

import { Chip, ChipRow } from '@/components/ui/chip';
import { SelectChip } from '@/components/ui/select-chip';
import { useMonthSummary } from '@/hooks/use-months';
import { formatMonth, formatShortMonth } from '@/lib/dates';
import { formatNumber } from '@/lib/text';

interface MonthChipsProps {
  /** A calendar month, or null for all the months that need the user's sign-off. */
  value: string | null;
  onChange: (value: string | null) => void;
}

export function MonthChips({ value, onChange }: MonthChipsProps): ReactNode {
  const counts = useMonthSummary().data?.months ?? [];
  const [latest, ...earlier] = counts;
  const unsignedCount = counts.reduce((sum, row) => sum + row.unsigned_count, 0);
  if (!latest && value === null) return null;
  return (
    <ChipRow scrollable role="radiogroup" aria-label="Month">
      <Chip
        label={unsignedCount > 0 ? `To sign ${formatNumber(unsignedCount)}` : 'To sign'}
        selected={value === null}
        onPress={() => onChange(null)}
      />
      {latest && (
        <Chip
          label={formatShortMonth(latest.month)}
          selected={value === latest.month}
          onPress={() => onChange(latest.month)}
        />
      )}
      {earlier.length > 0 && (
        <SelectChip
          title="Earlier"
          options={earlier.map((row) => ({
            value: row.month,
            label: formatMonth(row.month),
            description: `${formatNumber(row.done_count)} of ${formatNumber(row.total_count)} verified`,
          }))}
          value={value}
          valueLabel={value && value !== latest?.month ? formatShortMonth(value) : undefined}
          onChange={onChange}
        />
      )}
    </ChipRow>
  );
}
