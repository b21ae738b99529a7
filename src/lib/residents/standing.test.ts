import type { ResidentStanding } from '@/lib/api/generated/api.schemas';

import { COMMON_FILTERS, createReadinessFilter, groupResidents } from './filters';
import { describeMissingWeeks, listOpenWork } from './standing';

const NOVEMBER = { id: 'month-id', month: '2026-11-01' };
const QUARTER = { year: 2026, number: 4, display_name: 'Q4 2026 · Oct–Dec' };

function buildStanding(id: string, values: Partial<ResidentStanding> = {}): ResidentStanding {
  return {
    resident: { id, full_name: id, status: 'active', course_year: 3, is_enrolled: true },
    needs_attention: false,
    pending_entry_count: 0,
    pending_thesis_count: 0,
    overdue_months: [],
    due_quarters: [],
    missing_week_count: 0,
    leave_week_count: 0,
    recent_weeks: [],
    ...values,
  };
}

it.each([
  ['Needs attention', ['overdue']],
  ['Pending', ['entry', 'thesis']],
  ['Overdue', ['overdue']],
  ['Missing weeks', ['missing']],
  ['Appraisal due', ['due']],
  ['Final year, not ready', ['unready']],
])('selects the residents of the filter "%s"', (label, expectedIds) => {
  const residents = [
    buildStanding('overdue', { overdue_months: [NOVEMBER], needs_attention: true }),
    buildStanding('entry', { pending_entry_count: 1 }),
    buildStanding('thesis', { pending_thesis_count: 1 }),
    buildStanding('missing', { missing_week_count: 1 }),
    buildStanding('due', { due_quarters: [QUARTER] }),
    buildStanding('unready'),
  ];

  const groups = groupResidents(
    residents,
    [...COMMON_FILTERS, createReadinessFilter(['unready'])],
    '',
  );

  const standings = groups.find((group) => group.label === label)?.standings;
  expect(standings?.map(({ resident }) => resident.id)).toEqual(expectedIds);
});

it('gives the readiness filter no count until its data has loaded', () => {
  const [group] = groupResidents([buildStanding('id')], [createReadinessFilter(undefined)], '');

  expect(group.count).toBeUndefined();
});

it('lists open work by urgency', () => {
  const standing = buildStanding('id', {
    pending_entry_count: 1204,
    pending_thesis_count: 1,
    overdue_months: [NOVEMBER],
    due_quarters: [QUARTER],
  });

  const expected = ['Nov overdue', '1,204 pending', 'Appraisal due', '1 thesis item'];
  expect(listOpenWork(standing).map(({ label }) => label)).toEqual(expected);
});

it.each([
  [0, '3 missing weeks'],
  [1, '3 missing weeks (1 on leave)'],
  [3, '3 missing weeks (on leave)'],
])('describes 3 missing weeks with %i on leave', (leaveCount, expected) => {
  const standing = buildStanding('id', { missing_week_count: 3, leave_week_count: leaveCount });

  expect(describeMissingWeeks(standing)).toBe(expected);
});
