import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState, type ReactNode } from 'react';
import { useFormContext } from 'react-hook-form';

import { Chip, ChipRow } from '@/components/ui/chip';
import { ControlledSegmentedField, ControlledTextField } from '@/components/ui/controlled-fields';
import { PickerField } from '@/components/ui/picker-field';
import { ParticipationType } from '@/lib/api/generated/api.schemas';
import { ACADEMIC_TYPES } from '@/lib/entries/entry-types';
import type { EntryValues } from '@/lib/entries/form-values';
import { createOptions, ENTRY_TYPE_LABELS, PARTICIPATION_LABELS } from '@/lib/entries/labels';

import { CompetencyChips } from './competency-chips';
import { ModuleSheet } from './module-sheet';
import { ModuleStatus } from './module-status';
import { ProgressHint } from './progress-hint';
import type { CompetencyLink } from './use-competency-link';

const PARTICIPATION_OPTIONS = createOptions(Object.values(ParticipationType), PARTICIPATION_LABELS);
const COMMON_AUDIENCES = ['Undergraduates', 'Interns', 'Nurses', 'Junior residents'];

/** The fields of an academic session or a teaching session. */
export function SessionFields({ link }: { link: CompetencyLink }): ReactNode {
  const { control, setFocus, setValue } = useFormContext<EntryValues>();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const isAcademic = ACADEMIC_TYPES.includes(link.type);
  const hasOtherSuggestions = link.suggestions.some(({ id }) => id !== link.competency?.id);

  return (
    <>
      {isAcademic && (
        <ChipRow role="radiogroup" aria-label="Type of session">
          {ACADEMIC_TYPES.map((type) => (
            <Chip
              key={type}
              label={ENTRY_TYPE_LABELS[type]}
              selected={type === link.type}
              onPress={() => link.setType(type)}
            />
          ))}
        </ChipRow>
      )}
      <ControlledTextField
        control={control}
        name="title"
        label="Topic"
        placeholder={isAcademic ? 'What was discussed' : 'What you taught'}
        enterKeyHint={isAcademic ? 'done' : 'next'}
        onNext={isAcademic ? undefined : () => setFocus('audience')}
      />
      {isAcademic ? (
        <ControlledSegmentedField
          control={control}
          name="participation_type"
          label="Your part"
          options={PARTICIPATION_OPTIONS}
          optional
        />
      ) : (
        <>
          <ControlledTextField
            control={control}
            name="audience"
            label="Audience"
            placeholder="Whom you taught"
            enterKeyHint="done"
            optional
          />
          <ChipRow scrollable>
            {COMMON_AUDIENCES.map((audience) => (
              <Chip
                key={audience}
                label={audience}
                onPress={() => setValue('audience', audience)}
              />
            ))}
          </ChipRow>
        </>
      )}
      <PickerField
        label="Competency"
        optional
        icon={ChevronDown}
        valueText={link.competency?.title}
        onOpen={() => setIsSheetOpen(true)}
        onClear={() => link.setCompetency(null)}
      >
        <ModuleSheet link={link} open={isSheetOpen} onClose={() => setIsSheetOpen(false)} />
      </PickerField>
      {link.options.length === 0 && <ModuleStatus />}
      {hasOtherSuggestions && (
        <CompetencyChips
          suggestions={link.suggestions}
          selected={link.competency}
          onChange={link.setCompetency}
        />
      )}
      {link.competency && <ProgressHint competency={link.competency} countName="sessions" />}
    </>
  );
}
