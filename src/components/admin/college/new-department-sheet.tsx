import type { ReactNode } from 'react';
import { useFormState, useWatch } from 'react-hook-form';
import { z } from 'zod';

import { getEmptyMessage, toSpecialtyOption } from '@/components/admin/options';
import { ControlledTextField } from '@/components/ui/controlled-fields';
import { FormSheet } from '@/components/ui/form-sheet';
import { MultiSelectField } from '@/components/ui/select-field';
import { useApiForm } from '@/hooks/use-api-form';
import { useSpecialties } from '@/hooks/use-college';
import { createDepartment } from '@/lib/api/generated/departments';
import { showSuccessToast } from '@/lib/toast';
import { createTitleSchema } from '@/lib/validation';

export const departmentNameSchema = createTitleSchema('Enter the department’s name.');

const schema = z.object({ name: departmentNameSchema, specialty_ids: z.array(z.string()) });

export function NewDepartmentSheet({ onClose }: { onClose: () => void }): ReactNode {
  const specialtiesQuery = useSpecialties();
  const form = useApiForm({
    schema,
    defaultValues: { name: '', specialty_ids: [] },
    onSubmit: async (values) => {
      const department = await createDepartment(values);
      showSuccessToast(`${department.name} added`);
      onClose();
    },
  });
  const specialtyIds = useWatch({ control: form.control, name: 'specialty_ids' });
  const { errors } = useFormState({ control: form.control });
  const specialties = specialtiesQuery.data ?? [];

  /** The first specialty fills in an empty name. */
  function selectSpecialties(ids: string[]): void {
    const options = { shouldDirty: true, shouldValidate: true };
    const firstSpecialty = specialties.find(({ id }) => id === ids[0]);
    form.setValue('specialty_ids', ids, options);
    if (firstSpecialty && !form.getValues('name')) {
      form.setValue('name', firstSpecialty.name, options);
    }
  }

  return (
    <FormSheet title="New department" form={form} submitLabel="Create department" onClose={onClose}>
      <MultiSelectField
        label="Specialties"
        hint="Each comes with its module of competencies."
        error={errors.specialty_ids?.message}
        options={specialties.map(toSpecialtyOption)}
        emptyMessage={getEmptyMessage(specialtiesQuery, 'No specialties are available.')}
        value={specialtyIds}
        onChange={selectSpecialties}
      />
      <ControlledTextField
        control={form.control}
        name="name"
        label="Name"
        autoCapitalize="words"
        onSubmitEditing={form.submit}
      />
    </FormSheet>
  );
}
