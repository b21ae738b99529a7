import type { ReactNode } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';

import { AttachmentField } from '@/components/attachments/attachment-field';
import { CheckboxRow } from '@/components/ui/checkbox-row';
import { ControlledSegmentedField, ControlledTextField } from '@/components/ui/controlled-fields';
import { SupervisionLevel } from '@/lib/api/generated/api.schemas';
import { hasField, isClinicalType } from '@/lib/entries/entry-types';
import type { EntryValues } from '@/lib/entries/form-values';
import { createOptions, SUPERVISION_LABELS } from '@/lib/entries/labels';
import type { LocalEntry } from '@/lib/sync/types';

const SUPERVISION_OPTIONS = createOptions(Object.values(SupervisionLevel), SUPERVISION_LABELS);

/** The optional fields below the date. */
export function DetailFields({ entry }: { entry?: LocalEntry }): ReactNode {
  const { control, setFocus, setValue } = useFormContext<EntryValues>();
  const [type, role, attachment] = useWatch({ control, name: ['type', 'role', 'attachment'] });

  return (
    <>
      {isClinicalType(type) && role === 'performed' && (
        <ControlledSegmentedField
          control={control}
          name="supervision_level"
          label="Supervision"
          options={SUPERVISION_OPTIONS}
          optional
        />
      )}
      {hasField(type, 'patient_ref') && (
        <ControlledTextField
          control={control}
          name="patient_ref"
          label="Patient reference"
          placeholder="Your serial number, age, sex"
          hint="No name or hospital number."
          autoCorrect={false}
          onNext={() => setFocus('diagnosis')}
          optional
        />
      )}
      {hasField(type, 'diagnosis') && (
        <ControlledTextField
          control={control}
          name="diagnosis"
          label="Diagnosis"
          placeholder="Diagnosis or indication"
          onNext={() => setFocus('notes')}
          optional
        />
      )}
      {hasField(type, 'citation') && (
        <ControlledTextField
          control={control}
          name="citation"
          label="Citation"
          placeholder="Authors, journal and year, or the DOI"
          onNext={() => setFocus('notes')}
          optional
        />
      )}
      <ControlledTextField
        control={control}
        name="notes"
        label="Notes"
        placeholder="Findings, what you learned"
        multiline
        optional
      />
      {isClinicalType(type) && (
        <CheckboxRow
          title="Log as a diagnostic task"
          subtitle="For a scan, a test or its interpretation"
          checked={type === 'diagnostic'}
          onChange={(isDiagnostic) => setValue('type', isDiagnostic ? 'diagnostic' : 'procedure')}
          className="rounded-field px-0"
        />
      )}
      <AttachmentField
        entry={entry}
        value={attachment}
        onChange={(change) => setValue('attachment', change)}
      />
    </>
  );
}
