import BadgeCheck from 'lucide-react-native/icons/badge-check';
import Clock from 'lucide-react-native/icons/clock';
import type { ReactNode } from 'react';

import { Banner } from '@/components/ui/banner';
import { CheckboxRow } from '@/components/ui/checkbox-row';
import { FormField } from '@/components/ui/form-field';
import { ListGroup } from '@/components/ui/list-group';
import { Text } from '@/components/ui/text';
import { ExportSection, type ExportPreview } from '@/lib/api/generated/api.schemas';
import { formatCount, formatNumber } from '@/lib/text';

export const ALL_SECTIONS = Object.values(ExportSection);

const ENTRY_SECTIONS: ExportSection[] = ['academic_sessions', 'procedures', 'teaching'];
const SECTION_LABELS: Record<ExportSection, string> = {
  summary: 'Summary and competencies',
  postings: 'Rotations and DRP',
  academic_sessions: 'Academic sessions',
  procedures: 'Procedures and diagnostics',
  teaching: 'Teaching',
  thesis: 'Thesis, research and certificates',
  appraisals: 'Appraisals and AETCOM',
  sign_offs: 'Monthly sign-offs',
};

interface ContentProps {
  preview: ExportPreview;
  sections: ExportSection[];
}

/** Says how many entries the PDF lists, and how many it leaves out. */
export function ContentSummary({ preview, sections }: ContentProps): ReactNode {
  const includedCount = ENTRY_SECTIONS.filter((section) => sections.includes(section)).reduce(
    (total, section) => total + (preview.section_counts[section] ?? 0),
    0,
  );
  const omissions = [
    preview.submitted_count > 0 && `${formatNumber(preview.submitted_count)} awaiting verification`,
    preview.returned_count > 0 && `${formatNumber(preview.returned_count)} returned`,
    preview.draft_count > 0 && formatCount(preview.draft_count, 'draft'),
  ].filter(Boolean);
  return (
    <>
      <Banner
        tone={includedCount > 0 ? 'success' : 'muted'}
        icon={BadgeCheck}
        message={`Included: ${formatCount(includedCount, 'verified entry', 'verified entries')}`}
      />
      {omissions.length > 0 && (
        <Banner tone="warning" icon={Clock} message={`Left out: ${omissions.join(', ')}`} />
      )}
    </>
  );
}

interface ExportSectionPickerProps {
  /** Undefined while the counts of the chosen period are unknown. */
  counts: ExportPreview['section_counts'] | undefined;
  sections: ExportSection[];
  onChange: (sections: ExportSection[]) => void;
}

function SectionCount({ count }: { count: number | undefined }): ReactNode {
  return count !== undefined && <Text variant="secondary">{formatNumber(count)}</Text>;
}

export function ExportSectionPicker({
  counts,
  sections,
  onChange,
}: ExportSectionPickerProps): ReactNode {
  return (
    <FormField
      label="Sections"
      hint="The cover, certificate, particulars and contents are always included."
      error={sections.length === 0 ? 'Choose at least one section.' : undefined}
    >
      <ListGroup>
        {ALL_SECTIONS.map((section) => (
          <CheckboxRow
            key={section}
            title={SECTION_LABELS[section]}
            trailing={<SectionCount count={counts?.[section]} />}
            checked={sections.includes(section)}
            onChange={(isChecked) =>
              onChange(
                isChecked ? [...sections, section] : sections.filter((other) => other !== section),
              )
            }
          />
        ))}
      </ListGroup>
    </FormField>
  );
}
