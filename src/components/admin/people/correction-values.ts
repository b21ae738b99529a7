import { z } from 'zod';

import type { Person } from '@/lib/api/generated/api.schemas';
import { formatCount, formatMobile } from '@/lib/text';
import {
  batchYearSchema,
  createChoiceSchema,
  createTitleSchema,
  emailSchema,
  optionalTitleSchema,
} from '@/lib/validation';

/** A field that does not apply to the person's role is undefined. */
export const correctionSchema = z.object({
  full_name: createTitleSchema('Enter their full name.'),
  email: emailSchema,
  mobile: optionalTitleSchema,
  designation: optionalTitleSchema,
  department_id: createChoiceSchema('Choose a department.').optional(),
  specialty_id: createChoiceSchema('Choose a specialty.').optional(),
  batch_year: batchYearSchema.optional(),
  admission_date: z.string().optional(),
  course_end_date: z.string().optional(),
  registration_no: createTitleSchema('Enter their registration number.').optional(),
});

export type CorrectionValues = z.input<typeof correctionSchema>;
export type CorrectionOutput = z.output<typeof correctionSchema>;

export function getCorrectionValues({ course, ...person }: Person): CorrectionValues {
  return {
    full_name: person.full_name,
    email: person.email,
    mobile: formatMobile(person.mobile),
    designation: person.designation,
    department_id: person.department?.id,
    specialty_id: course?.specialty.id,
    batch_year: course?.batch_year.toString(),
    admission_date: course?.admission_date,
    course_end_date: course?.course_end_date,
    registration_no: course?.registration_no,
  };
}

/** Says which links end if `person` moves to another department. */
export function describeDepartmentMove(person: Person): string {
  if (person.course) {
    return 'Their logbook moves with them, but their guides don’t. Link a new guide after saving.';
  }
  const residents = formatCount(person.resident_count, 'resident');
  return [
    `They lose access to the logbooks of ${person.department?.name}.`,
    person.resident_count > 0 && `${residents} will need a new guide.`,
    person.role === 'hod' && 'The department will need a new head.',
  ]
    .filter(Boolean)
    .join(' ');
}

/** Leaves out unchanged fields, so that a save does not undo someone else's concurrent edit. */
export function getChangedValues(
  values: CorrectionOutput,
  initialValues: Record<string, string | undefined>,
): Partial<CorrectionOutput> {
  return Object.fromEntries(
    Object.entries(values).filter(([name, value]) => value?.toString() !== initialValues[name]),
  );
}
