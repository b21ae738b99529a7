import type { ReactNode } from 'react';

import { SegmentedControl } from '@/components/ui/segmented-control';
import type { EntryType } from '@/lib/api/generated/api.schemas';
import { isClinicalType } from '@/lib/entries/entry-types';

import { ClinicalFields } from './clinical-fields';
import { SessionFields } from './session-fields';
import { useCompetencyLink, type ModuleProps } from './use-competency-link';

/** A tab's value is the type that it starts with. */
const TABS: { value: EntryType; label: string }[] = [
  { value: 'procedure', label: 'Procedure' },
  { value: 'case_presentation', label: 'Academic' },
  { value: 'teaching', label: 'Teaching' },
];

function getTab(type: EntryType): EntryType {
  if (isClinicalType(type)) return 'procedure';
  return type === 'teaching' ? type : 'case_presentation';
}

/** The fields that say what the activity was, and the resident's part in it. */
export function ActivityFields(moduleProps: ModuleProps): ReactNode {
  const link = useCompetencyLink(moduleProps);
  const currentTab = getTab(link.type);
  return (
    <>
      <SegmentedControl
        label="Type of entry"
        options={TABS}
        value={currentTab}
        onChange={(tab) => link.setType(tab === currentTab ? link.type : tab)}
      />
      {isClinicalType(link.type) ? <ClinicalFields link={link} /> : <SessionFields link={link} />}
    </>
  );
}
