import { useEffect, type ReactNode } from 'react';
import { useWatch, type UseFormReturn } from 'react-hook-form';

import { Banner } from '@/components/ui/banner';
import { ControlledSelectField } from '@/components/ui/controlled-fields';
import { useColleges, useDepartments, useOfferedSpecialties } from '@/hooks/use-directory';

import type { ProfileSetupOutput, ProfileSetupValues } from './profile-setup-values';

type Form = UseFormReturn<ProfileSetupValues, unknown, ProfileSetupOutput>;

/** Clears the field when `options` lack its value, or selects the option if there is only one. */
function useValidSelection(
  { getValues, setValue }: Form,
  name: 'department_id' | 'specialty_id',
  options: { id: string }[] | undefined,
): void {
  useEffect(() => {
    if (!options || options.some((option) => option.id === getValues(name))) return;
    const onlyOption = options.length === 1 ? options[0] : undefined;
    setValue(name, onlyOption?.id ?? '', { shouldValidate: onlyOption !== undefined });
  }, [getValues, setValue, name, options]);
}

/** The college, department and, for a resident, specialty. Each narrows the next. */
export function AffiliationFields({ form }: { form: Form }): ReactNode {
  const { control } = form;
  const [isResident, collegeId, departmentId] = useWatch({
    control,
    name: ['isResident', 'college_id', 'department_id'],
  });
  const colleges = useColleges();
  const departments = useDepartments(collegeId);
  const specialties = useOfferedSpecialties(isResident ? departmentId : undefined);
  useValidSelection(form, 'department_id', departments.data);
  useValidSelection(form, 'specialty_id', specialties.data);
  const failedQuery = [colleges, departments, specialties].find(
    (query) => !query.data && (query.isError || query.isPaused),
  );

  return (
    <>
      {failedQuery && (
        <Banner
          tone="destructive"
          message="Couldn’t load the choices. Check your connection."
          action={{ label: 'Retry', onPress: () => failedQuery.refetch() }}
        />
      )}
      <ControlledSelectField
        control={control}
        name="college_id"
        label="College"
        disabled={!colleges.data}
        emptyMessage="No college has been set up yet."
        options={(colleges.data ?? []).map(({ id, name, state }) => ({
          value: id,
          label: name,
          description: state,
        }))}
      />
      <ControlledSelectField
        control={control}
        name="department_id"
        label="Department"
        placeholder={collegeId ? undefined : 'Choose a college first'}
        disabled={!departments.data}
        emptyMessage="Your college’s admin has not added departments yet."
        options={(departments.data ?? []).map(({ id, name }) => ({ value: id, label: name }))}
      />
      {isResident && (
        <ControlledSelectField
          control={control}
          name="specialty_id"
          label="Specialty"
          placeholder={departmentId ? undefined : 'Choose a department first'}
          disabled={!specialties.data}
          emptyMessage="Your college’s admin has not added this department’s courses yet."
          options={(specialties.data ?? []).map((specialty) => ({
            value: specialty.id,
            label: specialty.display_name,
            description: `${specialty.course_years} years`,
          }))}
        />
      )}
    </>
  );
}
