import type { Competency } from '@/lib/api/generated/api.schemas';

import { findDefaultCompetency, inferEntryType, suggestCompetencies } from './suggestions';

const NONE = { required: 0, achieved: 0, pending: 0 };
const ONCE = { ...NONE, required: 1 };

function createItem(title: string, changes: Partial<Competency> = {}): Competency {
  return {
    id: title,
    code: title,
    title,
    category: 'procedure',
    count_source: 'default',
    is_active: true,
    is_complete: false,
    counts: { observed: NONE, assisted: NONE, performed: ONCE, sessions: NONE },
    use_count: 0,
    last_used_at: null,
    ...changes,
  };
}

function createUsedItem(title: string, useCount: number, day: number) {
  return createItem(title, { use_count: useCount, last_used_at: `2027-01-0${day}T10:00:00Z` });
}

function createSessionItem(title: string) {
  const counts = { observed: NONE, assisted: NONE, performed: NONE, sessions: ONCE };
  return createItem(title, { category: 'knowledge', counts });
}

function getSuggestedTitles(items: Competency[]) {
  return suggestCompetencies(items, 'procedure').map(({ title }) => title);
}

it('suggests the six most recent items, then the most frequent, up to nine', () => {
  const items = [
    createItem('unused 1'),
    createItem('unused 2'),
    createUsedItem('frequent', 40, 1),
    ...[2, 3, 4, 5, 6, 7, 8].map((day) => createUsedItem(String(day), 1, day)),
  ];

  expect(getSuggestedTitles(items).join()).toBe('8,7,6,5,4,3,frequent,2,unused 1');
});

it('suggests active procedures before skills for a first entry', () => {
  const items = [
    createSessionItem('Seminar'),
    createItem('Shock management', { category: 'skill' }),
    createItem('Vasectomy', { is_active: false }),
    createItem('Chest drain'),
  ];

  expect(getSuggestedTitles(items)).toEqual(['Chest drain', 'Shock management']);
});

it('links a session to the one item named after its type', () => {
  const items = ['Seminar', 'Journal club'].map(createSessionItem);

  expect(findDefaultCompetency(items, 'journal_club')?.title).toBe('Journal club');
});

it('links no item when several are named after the type', () => {
  const items = ['Teaching undergraduates', 'Teaching nurses'].map(createSessionItem);

  expect(findDefaultCompetency(items, 'teaching')).toBeUndefined();
});

it.each([
  ['diagnostic', createItem('FAST scan', { category: 'diagnostic' })],
  ['procedure', createItem('Suturing', { category: 'skill' })],
  ['grand_rounds', createSessionItem('Grand rounds')],
])('infers the type %s from its item', (expectedType, item) => {
  expect(inferEntryType(item)).toBe(expectedType);
});
