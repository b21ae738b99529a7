import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState, type ReactNode } from 'react';

import { Chip } from './chip';
import { SelectSheet, type SingleSelectionProps } from './select-sheet';

interface SelectChipProps extends SingleSelectionProps<string> {
  title: string;
  /** Replaces `title` on the chip, and highlights the chip. */
  valueLabel: string | undefined;
}

/** A chip that opens a sheet of options. */
export function SelectChip({ valueLabel, ...sheetProps }: SelectChipProps): ReactNode {
  const [isOpen, setOpen] = useState(false);
  return (
    <>
      <Chip
        role="button"
        aria-checked={undefined}
        aria-label={valueLabel && `${sheetProps.title}: ${valueLabel}`}
        trailingIcon={ChevronDown}
        label={valueLabel ?? sheetProps.title}
        selected={valueLabel !== undefined}
        onPress={() => setOpen(true)}
      />
      <SelectSheet {...sheetProps} open={isOpen} onClose={() => setOpen(false)} />
    </>
  );
}
