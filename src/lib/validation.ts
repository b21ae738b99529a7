/** The checks that a form needs before, or without, an answer from the server. */
import { z } from 'zod';

import { formatDate, getToday } from './dates';
import { buildEntryContent, entryValuesSchema, type EntryValues } from './entries/form-values';
import { isClinicalType } from './entries/entry-types';

export const MAX_TITLE_LENGTH = 200;
export const MAX_TEXT_LENGTH = 4000;
export const CODE_LENGTH = 6;

export const optionalTitleSchema = z
  .string()
  .trim()
  .max(MAX_TITLE_LENGTH, 'Use at most 200 characters.');
export const longTextSchema = z
  .string()
  .trim()
  .max(MAX_TEXT_LENGTH, 'Use at most 4,000 characters.');
export const emailSchema = z.string().trim().pipe(z.email('Enter a valid email address.'));
export const newPasswordSchema = z.string().min(8, 'Use at least 8 characters.');
export const codeSchema = z.string().trim().length(CODE_LENGTH, 'Enter the 6-digit code.');

export function createTitleSchema(requiredMessage: string): z.ZodString {
  return optionalTitleSchema.min(1, requiredMessage);
}

/** For a picker, whose value is null or empty until the user chooses. */
export function createChoiceSchema(requiredMessage: string): z.ZodString {
  return z.string(requiredMessage).min(1, requiredMessage);
}

const patientRefSchema = optionalTitleSchema
  .refine(
    (text) => !/\S@\S+\.[\p{L}\p{N}_]/u.test(text),
    'An email address could identify the patient. Use a case number, age and sex.',
  )
  .refine(
    (text) => !/\p{Nd}(?:[\s-]*\p{Nd}){9}/u.test(text),
    'A number of 10 or more digits could identify the patient. Use a shorter one.',
  );

/** Checks the content that would be saved, so that a field of another type cannot block it. */
export function createEntrySchema(admissionDate: string): z.ZodType<EntryValues, EntryValues> {
  const contentSchema = z
    .object({
      type: entryValuesSchema.shape.type,
      role: entryValuesSchema.shape.role,
      competency_id: entryValuesSchema.shape.competency_id,
      title: optionalTitleSchema,
      activity_date: z
        .string()
        .refine((date) => date <= getToday(), 'The date can’t be in the future.')
        .refine(
          (date) => date >= admissionDate,
          `The date can’t be before your admission on ${formatDate(admissionDate)}.`,
        ),
      audience: optionalTitleSchema,
      patient_ref: patientRefSchema,
      diagnosis: optionalTitleSchema,
      citation: longTextSchema,
      notes: longTextSchema,
    })
    .refine(({ title, competency_id }) => title !== '' || competency_id !== null, {
      path: ['title'],
      message: 'Enter a title or choose a competency.',
    })
    .refine(({ type, role }) => !isClinicalType(type) || role !== null, {
      path: ['role'],
      message: 'Choose your role.',
    });

  return entryValuesSchema.superRefine((values, context) => {
    const { error } = contentSchema.safeParse(buildEntryContent(values, null));
    error?.issues.forEach(({ path, message }) =>
      context.addIssue({ code: 'custom', path, message }),
    );
  });
}
