import type { ReactNode } from 'react';

import { Chip, ChipRow } from '@/components/ui/chip';
import { useQuarterAppraisals } from '@/hooks/use-appraisals';
import type { Quarter } from '@/lib/api/generated/api.schemas';
import { formatQuarter } from '@/lib/appraisals/quarters';

interface QuarterPickerProps {
  /** Undefined selects the server's default quarter. */
  quarter: Quarter | undefined;
  onChange: (quarter: Quarter) => void;
}

/** It reads the default quarter's query, so that the chips stay while another quarter loads. */
export function QuarterPicker({ quarter, onChange }: QuarterPickerProps): ReactNode {
  const { data } = useQuarterAppraisals();
  if (!data?.options.length) return null;
  const selectedName = formatQuarter(quarter ?? data.quarter);
  return (
    <ChipRow scrollable role="radiogroup" aria-label="Quarter">
      {data.options.map((option) => {
        const name = formatQuarter(option.quarter);
        return (
          <Chip
            key={name}
            label={option.due_count > 0 ? `${name} · ${option.due_count} due` : name}
            selected={name === selectedName}
            onPress={() => onChange(option.quarter)}
          />
        );
      })}
    </ChipRow>
  );
}
