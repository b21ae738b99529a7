/** The checks that a form needs before, or without, an answer from the server. */
import { z } from 'zod';

import { AppraisalStatus, type DrpPosting } from './api/generated/api.schemas';
import { SCORE_NAMES } from './appraisals/scores';
import { formatDate, getToday } from './dates';
import { isClinicalType } from './entries/entry-types';
import { buildEntryContent, entryValuesSchema, type EntryValues } from './entries/form-values';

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
export const batchYearSchema = z
  .string()
  .regex(/^\d{4}$/, 'Enter the year, such as 2025.')
  .transform(Number);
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
    (text) => !/\p{Nd}(?:[\s()\u2010-\u2015-]*\p{Nd}){9}/u.test(text),
    'A number of 10 or more digits could identify the patient. Use a shorter one.',
  );

const sessionContentSchema = z.object({
  title: createTitleSchema('Enter the topic.'),
  audience: optionalTitleSchema,
  patient_ref: patientRefSchema,
  diagnosis: optionalTitleSchema,
  citation: longTextSchema,
  notes: longTextSchema,
});

const clinicalContentSchema = sessionContentSchema.extend({
  title: createTitleSchema('Enter a title or choose a competency.'),
  role: createChoiceSchema('Choose your role.'),
});

/** Checks the content that would be saved, so that a field of another type cannot block it. */
export function createEntrySchema(admissionDate: string): z.ZodType<EntryValues, EntryValues> {
  return entryValuesSchema
    .superRefine((values, context) => {
      const schema = isClinicalType(values.type) ? clinicalContentSchema : sessionContentSchema;
      const { error } = schema.safeParse(buildEntryContent(values));
      for (const { path, message } of error?.issues ?? []) {
        context.addIssue({ code: 'custom', path, message });
      }
    })
    .refine(({ activity_date }) => activity_date <= getToday(), {
      path: ['activity_date'],
      error: 'The date can’t be in the future.',
    })
    .refine(({ activity_date }) => activity_date >= admissionDate, {
      path: ['activity_date'],
      error: `The date can’t be before your admission on ${formatDate(admissionDate)}.`,
    });
}

const periodFieldsSchema = z.object({
  kind: z.enum(['drp', 'rotation', 'leave']),
  district: optionalTitleSchema,
  facility: optionalTitleSchema,
  supervisor_name: optionalTitleSchema,
  unit: optionalTitleSchema,
  start_date: createChoiceSchema('Pick the start date.'),
  end_date: createChoiceSchema('Pick the end date.'),
  notes: longTextSchema,
});

export type PeriodValues = z.infer<typeof periodFieldsSchema>;

function findPeriodDateError(
  { kind, start_date, end_date }: PeriodValues,
  otherPostings: readonly DrpPosting[],
): { path: string[]; message: string } | null {
  if (!start_date || !end_date) return null;
  if (end_date < start_date) {
    return { path: ['end_date'], message: 'The end date can’t be before the start date.' };
  }
  const other = otherPostings.find(
    (posting) => posting.start_date <= end_date && posting.end_date >= start_date,
  );
  if (kind !== 'drp' || !other) return null;
  const dates = `${formatDate(other.start_date)} to ${formatDate(other.end_date)}`;
  return {
    path: [other.start_date <= start_date ? 'start_date' : 'end_date'],
    message: `These dates overlap your posting at ${other.facility}, ${dates}.`,
  };
}

/** Checks a DRP posting, rotation or period of leave. A posting may not overlap `otherPostings`. */
export function createPeriodSchema(
  otherPostings: readonly DrpPosting[],
): typeof periodFieldsSchema {
  return periodFieldsSchema
    .refine(({ kind, district }) => kind !== 'drp' || district, {
      path: ['district'],
      error: 'Enter the district.',
    })
    .refine(({ kind, facility }) => kind !== 'drp' || facility, {
      path: ['facility'],
      error: 'Enter the facility.',
    })
    .refine(({ kind, unit }) => kind !== 'rotation' || unit, {
      path: ['unit'],
      error: 'Enter the unit.',
    })
    .superRefine((values, context) => {
      const error = findPeriodDateError(values, otherPostings);
      if (error) context.addIssue({ code: 'custom', ...error });
    });
}

export const feedbackSchema = z.object({
  score: z.number().nullable(),
  strengths: longTextSchema,
  improvements: longTextSchema,
  comment: longTextSchema,
});

const appraisalScoreSchema = z.number().nullable();

export const appraisalSchema = z
  .object({
    status: z.enum(AppraisalStatus),
    knowledge: appraisalScoreSchema,
    skills: appraisalScoreSchema,
    attitude: appraisalScoreSchema,
    communication: appraisalScoreSchema,
    aetcom_score: appraisalScoreSchema,
    remarks: longTextSchema,
  })
  .superRefine((values, context) => {
    if (values.status === 'draft') return;
    for (const name of SCORE_NAMES.filter((scoreName) => values[scoreName] === null)) {
      context.addIssue({ code: 'custom', path: [name], message: 'Choose a score from 1 to 5.' });
    }
  });

export type AppraisalValues = z.infer<typeof appraisalSchema>;
