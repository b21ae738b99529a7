import type { CourseWeek, WeekStatus } from '@/lib/api/generated/api.schemas';

import { buildLogbookItems, formatWeekLabel } from './logbook-items';

const ENTRIES = [
  { id: 'a', week_start: '2027-01-04' },
  { id: 'b', week_start: '2027-01-04' },
  { id: 'c', week_start: '2026-12-14' },
];

function createWeek(weekStart: string, status: WeekStatus): CourseWeek {
  return { week_start: weekStart, entry_count: 0, status };
}

function describeItems(weeks: CourseWeek[], hasOlderEntries = false) {
  return buildLogbookItems(ENTRIES, weeks, hasOlderEntries).map((item) => {
    if (item.kind === 'missing') return item.weeks.map((week) => week.week_start);
    return item.kind === 'label' ? formatWeekLabel(item, '2027-01-08') : item.entry.id;
  });
}

beforeEach(() => jest.spyOn(Date, 'now').mockReturnValue(Date.parse('2027-01-08T12:00+05:30')));

it('groups entries under their week with its count', () => {
  expect(describeItems([])).toEqual(['This week · 2', 'a', 'b', '14–20 Dec · 1', 'c']);
});

it('merges consecutive missing weeks into one alert between their neighbours', () => {
  const weeks = [createWeek('2026-12-21', 'missing'), createWeek('2026-12-28', 'on_leave')];

  expect(describeItems(weeks).slice(2, 5)).toEqual([
    'b',
    ['2026-12-28', '2026-12-21'],
    '14–20 Dec · 1',
  ]);
});

it('flags a week that has only drafts below those drafts', () => {
  expect(describeItems([createWeek('2026-12-14', 'missing')]).slice(-2)).toEqual([
    'c',
    ['2026-12-14'],
  ]);
});

it('ends at the last loaded entry, without a count, while older entries remain', () => {
  const items = describeItems([createWeek('2026-11-02', 'missing')], true);

  expect(items.slice(-2)).toEqual(['14–20 Dec', 'c']);
});
