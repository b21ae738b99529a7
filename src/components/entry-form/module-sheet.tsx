import type { ReactNode } from 'react';

import { SelectSheet } from '@/components/ui/select-sheet';
import { describeRequirements } from '@/lib/competencies/progress';

import type { CompetencyLink } from './use-competency-link';

interface ModuleSheetProps {
  link: CompetencyLink;
  open: boolean;
  onClose: () => void;
}

export function ModuleSheet({ link, ...sheetProps }: ModuleSheetProps): ReactNode {
  if (!sheetProps.open) return null;
  return (
    <SelectSheet
      {...sheetProps}
      title="Your module"
      emptyMessage="No competencies are available for this type of entry. You can log it without one."
      options={link.options.map((item) => ({
        value: item.id,
        label: item.title,
        description: `${item.code} · ${describeRequirements(item)}`,
      }))}
      value={link.competency?.id}
      onChange={(id) => link.setCompetency(link.options.find((item) => item.id === id) ?? null)}
    />
  );
}
