import type { ReactNode } from 'react';
import { useFormState } from 'react-hook-form';

import { goBack } from '@/components/navigation/go-back';
import { StackScreen } from '@/components/navigation/stack-screen';
import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { ControlledTextField } from '@/components/ui/controlled-fields';
import { useDiscardGuard } from '@/components/ui/use-discard-guard';
import { useResidentProfile } from '@/hooks/use-account';
import { usePeriodForm } from '@/hooks/use-period-form';
import type { PeriodKind } from '@/lib/postings';
import type { LocalPeriod } from '@/lib/sync/types';
import { showSuccessToast } from '@/lib/toast';

import { PeriodDateFields } from './period-date-fields';
import { PERIOD_KINDS } from './period-labels';

interface PeriodFormProps {
  kind: PeriodKind;
  /** The record to edit. Omitted for a new one. */
  period?: LocalPeriod;
}

export function PeriodForm({ kind, period }: PeriodFormProps): ReactNode {
  const { admission_date } = useResidentProfile();
  const { form, saveError, saveForm } = usePeriodForm(kind, period);
  const { control, setFocus } = form;
  const { isDirty, isSubmitting } = useFormState({ control });
  const { discardDialog, disableGuard } = useDiscardGuard(isDirty);
  const { label, noun } = PERIOD_KINDS[kind];

  function closeSavedForm(): void {
    showSuccessToast(`${label} saved`);
    disableGuard();
    goBack();
  }

  return (
    <StackScreen
      title={`${period ? 'Edit' : 'Add'} ${noun}`}
      backButton="close"
      footer={
        <>
          {saveError && <Banner tone="destructive" message={saveError} />}
          <Button
            label={`Save ${noun}`}
            loading={isSubmitting}
            onPress={() => saveForm(closeSavedForm)}
          />
        </>
      }
    >
      {kind === 'drp' && (
        <>
          <ControlledTextField
            control={control}
            name="district"
            label="District"
            autoCapitalize="words"
            onNext={() => setFocus('facility')}
          />
          <ControlledTextField
            control={control}
            name="facility"
            label="Facility"
            placeholder="Hospital or health centre"
            autoCapitalize="words"
            onNext={() => setFocus('supervisor_name')}
          />
          <ControlledTextField
            control={control}
            name="supervisor_name"
            label="Supervisor name"
            optional
            autoCapitalize="words"
            autoCorrect={false}
          />
        </>
      )}
      {kind === 'rotation' && (
        <ControlledTextField
          control={control}
          name="unit"
          label="Unit"
          placeholder="Ward, unit or department"
        />
      )}
      {kind === 'leave' && (
        <ControlledTextField
          control={control}
          name="unit"
          label="Type of leave"
          optional
          placeholder="Casual, academic, maternity"
        />
      )}
      <PeriodDateFields form={form} admissionDate={admission_date} />
      <ControlledTextField control={control} name="notes" label="Notes" optional multiline />
      {discardDialog}
    </StackScreen>
  );
}
