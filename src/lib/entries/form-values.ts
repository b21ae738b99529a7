import { z } from 'zod';

import {
  EntryRole,
  EntryType,
  ParticipationType,
  SupervisionLevel,
} from '@/lib/api/generated/api.schemas';
import { getToday, getWeekDates } from '@/lib/dates';
import { attachmentChangeSchema, type EntryContent } from '@/lib/sync/types';

import { hasField } from './entry-types';

/** The shape of the entry form, without its rules, so that unfinished input can be restored. */
export const entryValuesSchema = z.object({
  type: z.enum(EntryType),
  title: z.string(),
  competency_id: z.string().nullable(),
  role: z.enum(EntryRole).nullable(),
  activity_date: z.iso.date(),
  supervision_level: z.enum(SupervisionLevel).nullable(),
  participation_type: z.enum(ParticipationType).nullable(),
  audience: z.string(),
  patient_ref: z.string(),
  diagnosis: z.string(),
  citation: z.string(),
  notes: z.string(),
  attachment: attachmentChangeSchema,
});

export type EntryValues = z.infer<typeof entryValuesSchema>;

// Switching tabs changes these fields, which alone does not make a new entry dirty.
const TAB_FIELDS = ['type', 'competency_id'];

export function createEntryValues(values: Partial<EntryValues> = {}): EntryValues {
  return {
    type: 'procedure',
    title: '',
    competency_id: null,
    role: null,
    activity_date: getToday(),
    supervision_level: null,
    participation_type: null,
    audience: '',
    patient_ref: '',
    diagnosis: '',
    citation: '',
    notes: '',
    attachment: 'keep',
    ...values,
  };
}

export function hasNewInput(
  values: EntryValues,
  initialValues: EntryValues,
  isNewEntry: boolean,
): boolean {
  const ignoredFields = isNewEntry ? TAB_FIELDS : [];
  return entryValuesSchema
    .keyof()
    .options.some((name) => !ignoredFields.includes(name) && values[name] !== initialValues[name]);
}

/** Blanks the fields of other types. The form keeps them in case the user switches back. */
export function buildEntryContent(values: EntryValues): EntryContent {
  const { type } = values;
  const role = hasField(type, 'role') ? values.role : null;
  return {
    type,
    role,
    title: values.title.trim(),
    competency_id: values.competency_id,
    activity_date: values.activity_date,
    supervision_level: role === 'performed' ? values.supervision_level : null,
    participation_type: hasField(type, 'participation_type') ? values.participation_type : null,
    audience: hasField(type, 'audience') ? values.audience : '',
    patient_ref: hasField(type, 'patient_ref') ? values.patient_ref : '',
    diagnosis: hasField(type, 'diagnosis') ? values.diagnosis : '',
    citation: hasField(type, 'citation') ? values.citation : '',
    notes: values.notes,
  };
}

/** Returns the dates of a week that an entry may have: from admission until today. */
export function getLoggableDates(weekStart: string, admissionDate: string): string[] {
  return getWeekDates(weekStart).filter((date) => date >= admissionDate && date <= getToday());
}
