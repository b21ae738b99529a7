import { createEntrySchema } from '@/lib/validation';

import {
  buildEntryContent,
  createEntryValues,
  getLoggableDates,
  hasNewInput,
  type EntryValues,
} from './form-values';

const ADMISSION_DATE = '2025-12-04';

function getInvalidFields(changes: Partial<EntryValues>) {
  const values = createEntryValues({ title: 'Chest drain', role: 'assisted', ...changes });
  const { error } = createEntrySchema(ADMISSION_DATE).safeParse(values);
  return error?.issues.flatMap(({ path }) => path) ?? [];
}

// 02:00 on 8 January in India.
beforeEach(() => jest.spyOn(Date, 'now').mockReturnValue(Date.parse('2027-01-07T20:30Z')));

it.each<[Partial<EntryValues>, string[]]>([
  [{ role: null }, ['role']],
  [{ role: null, type: 'seminar' }, []],
  [{ title: ' ' }, ['title']],
  [{ title: '', type: 'seminar', competency_id: 'item' }, ['title']],
  [{ activity_date: '2027-01-08' }, []],
  [{ activity_date: '2027-01-09' }, ['activity_date']],
  [{ activity_date: '2025-12-03' }, ['activity_date']],
  [{ patient_ref: '123456789' }, []],
  [{ patient_ref: '98765 43210' }, ['patient_ref']],
  [{ patient_ref: '९८७६५४३२१०' }, ['patient_ref']],
  [{ patient_ref: 'patient@example.org' }, ['patient_ref']],
])('validates %j', (changes, expectedFields) => {
  expect(getInvalidFields(changes)).toEqual(expectedFields);
});

it('does not validate a field that the type hides', () => {
  const changes = { patient_ref: '9876543210', diagnosis: 'x'.repeat(201) };

  expect(getInvalidFields({ type: 'teaching', ...changes })).toEqual([]);
});

it('blanks the fields of other types when saving', () => {
  const values = createEntryValues({
    type: 'teaching',
    role: 'performed',
    supervision_level: 'independent',
    audience: 'Interns',
  });

  expect(buildEntryContent(values)).toMatchObject({
    role: null,
    supervision_level: null,
    audience: 'Interns',
  });
});

it('offers only the days of a week from admission onward', () => {
  expect(getLoggableDates('2025-12-01', '2025-12-06')).toEqual(['2025-12-06', '2025-12-07']);
});

it.each([
  { isNewEntry: true, expected: false },
  { isNewEntry: false, expected: true },
])('counts a changed competency as input only in an edit: %j', ({ isNewEntry, expected }) => {
  const values = createEntryValues({ competency_id: 'item' });

  expect(hasNewInput(values, createEntryValues(), isNewEntry)).toBe(expected);
});
