import type { ReactNode } from 'react';

import { FilterChips } from '@/components/ui/chip';
import { useQuarterAppraisals } from '@/hooks/use-appraisals';
import type { Quarter } from '@/lib/api/generated/api.schemas';
import { formatQuarter, type QuarterKey } from '@/lib/appraisals/quarters';
import { formatNumber } from '@/lib/text';

interface QuarterPickerProps {
  /** Undefined selects the server's default quarter. */
  quarter: QuarterKey | undefined;
  onChange: (quarter: Quarter) => void;
}

/** Reads the default quarter's query, so that the chips stay while another quarter loads. */
export function QuarterPicker({ quarter, onChange }: QuarterPickerProps): ReactNode {
  const { data } = useQuarterAppraisals();
  if (!data?.options.length) return null;
  const options = data.options.map(({ quarter: option, due_count: dueCount }) => ({
    quarter: option,
    value: formatQuarter(option),
    label:
      dueCount > 0 ? `${option.display_name} · ${formatNumber(dueCount)} due` : option.display_name,
  }));

  function selectOption(value: string): void {
    const selectedOption = options.find((option) => option.value === value);
    if (selectedOption) onChange(selectedOption.quarter);
  }

  return (
    <FilterChips
      label="Quarter"
      options={options}
      value={formatQuarter(quarter ?? data.quarter)}
      onChange={selectOption}
    />
  );
}
