import { formatDateSpan, getDrpProgress, getEndDate, getPostingStatus } from './postings';

function buildSpan(start_date: string, end_date: string) {
  return { start_date, end_date };
}

beforeEach(() => {
  jest.spyOn(Date, 'now').mockReturnValue(Date.parse('2027-01-08T02:00:00+05:30'));
});

it.each([
  ['2027-01-09', '2027-01-31', 'planned'],
  ['2027-01-08', '2027-01-08', 'ongoing'],
  ['2026-12-01', '2027-01-07', 'completed'],
])('derives the status of %s to %s as %s', (startDate, endDate, expected) => {
  expect(getPostingStatus(buildSpan(startDate, endDate))).toBe(expected);
});

it('splits posting days into completed and planned at today', () => {
  const postings = [buildSpan('2027-01-01', '2027-01-31'), buildSpan('2026-10-01', '2026-10-31')];

  expect(getDrpProgress(postings)).toEqual({
    completedDays: 39,
    plannedDays: 23,
    requiredDays: 90,
  });
});

it('accepts February to April as three months', () => {
  const progress = getDrpProgress([buildSpan('2026-02-01', '2026-04-30')]);

  expect(progress).toMatchObject({ completedDays: 89, requiredDays: 89 });
});

it('ends a three-month span on the day before the same date', () => {
  expect(getEndDate('2026-11-15', { months: 3 })).toBe('2027-02-14');
});

it.each([
  ['2027-01-08', '2027-01-08', '8 Jan 2027'],
  ['2026-10-01', '2026-12-31', '1 Oct – 31 Dec 2026'],
  ['2026-12-01', '2027-02-28', '1 Dec 2026 – 28 Feb 2027'],
])('formats %s to %s as "%s"', (startDate, endDate, expected) => {
  expect(formatDateSpan(buildSpan(startDate, endDate))).toBe(expected);
});
