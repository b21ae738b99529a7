import { useState, type ReactNode } from 'react';

import {
  DESIGNATION_FIELD_PROPS,
  EMAIL_FIELD_PROPS,
  FULL_NAME_FIELD_PROPS,
  MOBILE_FIELD_PROPS,
} from '@/components/auth/field-props';
import { goBack } from '@/components/navigation/go-back';
import { StackScreen } from '@/components/navigation/stack-screen';
import { Button } from '@/components/ui/button';
import { ControlledDateField, ControlledTextField } from '@/components/ui/controlled-fields';
import { FormError } from '@/components/ui/form-error';
import { QueryState } from '@/components/ui/query-state';
import { FormSkeleton } from '@/components/ui/skeleton';
import { useDiscardGuard } from '@/components/ui/use-discard-guard';
import { useApiForm } from '@/hooks/use-api-form';
import { usePerson } from '@/hooks/use-people';
import type { Person } from '@/lib/api/generated/api.schemas';
import { correctPerson } from '@/lib/api/generated/people';
import { getToday } from '@/lib/dates';
import { FACULTY_ROLES } from '@/lib/roles';
import { showSuccessToast } from '@/lib/toast';

import { correctionSchema, getChangedValues, getCorrectionValues } from './correction-values';
import { DepartmentFields } from './department-fields';

const TITLE = 'Edit profile';

function CorrectionForm({ person }: { person: Person }): ReactNode {
  const [defaultValues] = useState(() => getCorrectionValues(person));
  const form = useApiForm({
    schema: correctionSchema,
    defaultValues,
    onSubmit: async (values): Promise<void> => {
      await correctPerson(person.id, getChangedValues(values, defaultValues));
      showSuccessToast('Profile saved');
      disableGuard();
      goBack();
    },
  });
  const { discardDialog, disableGuard } = useDiscardGuard(form.isDirty);
  // The device's autofill would offer the admin's own details.
  const textProps = { control: form.control, autoComplete: 'off' } as const;

  return (
    <StackScreen
      title={TITLE}
      backButton="close"
      footer={
        <>
          <FormError form={form} />
          <Button label="Save" loading={form.isSubmitting} onPress={form.submit} />
        </>
      }
    >
      <ControlledTextField
        name="full_name"
        {...FULL_NAME_FIELD_PROPS}
        {...textProps}
        onNext={() => form.setFocus(person.has_password ? 'mobile' : 'email')}
      />
      {!person.has_password && (
        <ControlledTextField
          name="email"
          {...EMAIL_FIELD_PROPS}
          {...textProps}
          hint="A corrected address gets a new invitation."
          onNext={() => form.setFocus('mobile')}
        />
      )}
      <ControlledTextField name="mobile" {...MOBILE_FIELD_PROPS} {...textProps} optional />
      {person.department && <DepartmentFields person={person} control={form.control} />}
      {FACULTY_ROLES.includes(person.role) && (
        <ControlledTextField name="designation" {...DESIGNATION_FIELD_PROPS} {...textProps} />
      )}
      {person.course && (
        <>
          <ControlledTextField
            name="registration_no"
            label="Registration number"
            {...textProps}
            autoCapitalize="characters"
            autoCorrect={false}
            onNext={() => form.setFocus('batch_year')}
          />
          <ControlledTextField
            name="batch_year"
            label="Batch year"
            {...textProps}
            inputMode="numeric"
            maxLength={4}
          />
          <ControlledDateField
            control={form.control}
            name="admission_date"
            label="Admission date"
            maxDate={getToday()}
          />
          <ControlledDateField
            control={form.control}
            name="course_end_date"
            label="Course end date"
            hint="Follows the admission date when you save. Change it for leave or a prior diploma."
          />
        </>
      )}
      {discardDialog}
    </StackScreen>
  );
}

export function CorrectionScreen({ personId }: { personId: string }): ReactNode {
  const query = usePerson(personId);
  if (query.data) return <CorrectionForm person={query.data} />;
  return (
    <StackScreen title={TITLE} backButton="close">
      <QueryState query={query} skeleton={<FormSkeleton />}>
        {() => null}
      </QueryState>
    </StackScreen>
  );
}
