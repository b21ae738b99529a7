import type { ReactNode } from 'react';

import { Chip, ChipRow } from '@/components/ui/chip';
import { SelectChip } from '@/components/ui/select-chip';
import { useQuarterAppraisals } from '@/hooks/use-appraisals';
import type { Quarter } from '@/lib/api/generated/api.schemas';
import { formatQuarter, type QuarterKey } from '@/lib/appraisals/quarters';
import { formatNumber } from '@/lib/text';

interface QuarterPickerProps {
  /** Undefined selects the server's default quarter. */
  quarter: QuarterKey | undefined;
  onChange: (quarter: Quarter) => void;
}

/** Example: "Q4 2026 · Oct–Dec · 3 due". */
function describeQuarter({ display_name: name }: Quarter, dueCount: number): string {
  return dueCount > 0 ? `${name} · ${formatNumber(dueCount)} due` : name;
}

/** Chips for the default quarter and those with due appraisals, and a sheet of every quarter. */
export function QuarterPicker({ quarter, onChange }: QuarterPickerProps): ReactNode {
  // The default quarter's query keeps the chips in place while another quarter loads.
  const { data } = useQuarterAppraisals();
  if (!data?.options.length) return null;
  const defaultValue = formatQuarter(data.quarter);
  const selectedValue = quarter ? formatQuarter(quarter) : defaultValue;
  const options = data.options.map((option) => {
    const value = formatQuarter(option.quarter);
    return {
      value,
      quarter: option.quarter,
      label: describeQuarter(option.quarter, option.due_count),
      hasChip: option.due_count > 0 || value === defaultValue,
    };
  });
  const selectedOption = options.find(({ value }) => value === selectedValue);

  function selectValue(value: string): void {
    const option = options.find((candidate) => candidate.value === value);
    if (option) onChange(option.quarter);
  }

  return (
    <ChipRow scrollable role="radiogroup" aria-label="Quarter">
      {options
        .filter(({ hasChip }) => hasChip)
        .map(({ value, label }) => (
          <Chip
            key={value}
            label={label}
            selected={value === selectedValue}
            onPress={() => selectValue(value)}
          />
        ))}
      <SelectChip
        title="All quarters"
        options={options}
        value={selectedValue}
        valueLabel={selectedOption?.hasChip ? undefined : selectedOption?.label}
        onChange={selectValue}
      />
    </ChipRow>
  );
}
