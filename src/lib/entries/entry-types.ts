import type { EntryType } from '@/lib/api/generated/api.schemas';

export const CLINICAL_TYPES: readonly EntryType[] = ['procedure', 'diagnostic'];
export const ACADEMIC_TYPES: readonly EntryType[] = [
  'case_presentation',
  'journal_club',
  'seminar',
  'grand_rounds',
];
export const ENTRY_TYPES: readonly EntryType[] = [...CLINICAL_TYPES, ...ACADEMIC_TYPES, 'teaching'];

const TYPES_BY_FIELD = {
  role: CLINICAL_TYPES,
  diagnosis: [...CLINICAL_TYPES, 'case_presentation'],
  patient_ref: [...CLINICAL_TYPES, 'case_presentation'],
  participation_type: ACADEMIC_TYPES,
  citation: ['journal_club'],
  audience: ['teaching'],
};

export function hasField(type: EntryType, field: keyof typeof TYPES_BY_FIELD): boolean {
  return TYPES_BY_FIELD[field].includes(type);
}

export function isClinicalType(type: EntryType): boolean {
  return CLINICAL_TYPES.includes(type);
}
