import { z } from 'zod';

import type { Account } from '@/lib/api/generated/api.schemas';
import { batchYearSchema, createChoiceSchema, createTitleSchema } from '@/lib/validation';

const commonFields = {
  full_name: createTitleSchema('Enter your full name.'),
  college_id: createChoiceSchema('Choose your college.'),
  department_id: createChoiceSchema('Choose your department.'),
};

export const profileSetupSchema = z.discriminatedUnion('isResident', [
  z.object({
    ...commonFields,
    isResident: z.literal(true),
    specialty_id: createChoiceSchema('Choose your specialty.'),
    batch_year: batchYearSchema,
    admission_date: createChoiceSchema('Choose your admission date.'),
    registration_no: createTitleSchema('Enter your registration number.'),
  }),
  z.object({
    ...commonFields,
    isResident: z.literal(false),
    designation: createTitleSchema('Enter your designation.'),
  }),
]);

export type ProfileSetupValues = z.input<typeof profileSetupSchema>;
export type ProfileSetupOutput = z.output<typeof profileSetupSchema>;

export function getProfileSetupValues(account: Account): ProfileSetupValues {
  const commonValues = {
    full_name: account.full_name,
    college_id: account.college?.id ?? '',
    department_id: account.department?.id ?? '',
  };
  if (account.role !== 'resident') {
    return { ...commonValues, isResident: false, designation: account.designation };
  }
  const profile = account.resident_profile;
  return {
    ...commonValues,
    isResident: true,
    specialty_id: profile?.specialty.id ?? '',
    batch_year: String(profile?.batch_year ?? ''),
    admission_date: profile?.admission_date ?? '',
    registration_no: profile?.registration_no ?? '',
  };
}
