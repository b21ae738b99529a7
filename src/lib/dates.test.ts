import {
  formatDay,
  formatElapsedTime,
  formatTimestamp,
  formatWeek,
  getToday,
  getWeekStart,
} from './dates';

beforeEach(() => {
  jest.spyOn(Date, 'now').mockReturnValue(Date.parse('2027-01-07T20:30:00Z'));
});

it('takes today from the clock in India', () => {
  expect(getToday()).toBe('2027-01-08');
});

it('starts the week of a Sunday on the preceding Monday', () => {
  expect(getWeekStart('2027-01-03')).toBe('2026-12-28');
});

it.each([
  ['2026-12-31T19:00:00Z', '1 Jan 2027, 12:30 am'],
  ['2027-01-02T06:35:00Z', '2 Jan 2027, 12:05 pm'],
  ['2027-01-02T17:12:59.123456+05:30', '2 Jan 2027, 5:12 pm'],
])('formats the timestamp %s as %s', (timestamp, expected) => {
  expect(formatTimestamp(timestamp)).toBe(expected);
});

it.each([
  ['2027-01-08', 'Today'],
  ['2027-01-07', 'Yesterday'],
  ['2027-01-05', 'Tue 5 Jan'],
  ['2026-12-30', '30 Dec 2026'],
])('formats the day %s as %s', (date, expected) => {
  expect(formatDay(date)).toBe(expected);
});

it.each([
  ['2027-01-04', '4–10 Jan'],
  ['2026-12-28', '28 Dec – 3 Jan'],
  ['2026-01-05', '5–11 Jan 2026'],
])('formats the week of %s as %s', (weekStart, expected) => {
  expect(formatWeek(weekStart)).toBe(expected);
});

it('formats elapsed time in whole hours', () => {
  expect(formatElapsedTime('2027-01-07T18:00:00Z')).toBe('2 h ago');
});
