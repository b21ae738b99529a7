import type { ReactNode } from 'react';
import { useWatch, type Control } from 'react-hook-form';

import { getEmptyMessage, toDepartmentOption, toSpecialtyOption } from '@/components/admin/options';
import { Banner } from '@/components/ui/banner';
import { ControlledSelectField } from '@/components/ui/controlled-fields';
import { useDepartmentDetails } from '@/hooks/use-college';
import type { Person } from '@/lib/api/generated/api.schemas';

import {
  describeDepartmentMove,
  type CorrectionOutput,
  type CorrectionValues,
} from './correction-values';

interface DepartmentFieldsProps {
  person: Person;
  control: Control<CorrectionValues, unknown, CorrectionOutput>;
}

/** The department and a resident's specialty, each with the consequence of changing it. */
export function DepartmentFields({ person, control }: DepartmentFieldsProps): ReactNode {
  const query = useDepartmentDetails();
  const [departmentId, specialtyId] = useWatch({
    control,
    name: ['department_id', 'specialty_id'],
  });
  const departments = query.data ?? [];
  const specialties = departments.find(({ id }) => id === departmentId)?.specialties ?? [];

  return (
    <>
      <ControlledSelectField
        control={control}
        name="department_id"
        label="Department"
        options={departments.map(toDepartmentOption)}
        emptyMessage={getEmptyMessage(query, 'Add a department in College first.')}
      />
      {person.approved_at && departmentId !== person.department?.id && (
        <Banner tone="warning" message={describeDepartmentMove(person)} />
      )}
      {person.course && (
        <ControlledSelectField
          control={control}
          name="specialty_id"
          label="Specialty"
          options={specialties.map(toSpecialtyOption)}
          emptyMessage={getEmptyMessage(
            query,
            'Add this department’s specialties in College first.',
          )}
        />
      )}
      {person.approved_at && specialtyId !== person.course?.specialty.id && (
        <Banner
          tone="warning"
          message="Their entries stay in the logbook, but don’t count toward the new specialty’s competencies."
        />
      )}
    </>
  );
}
