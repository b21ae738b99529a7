import { clampPeriod, getMonthGrid, isWithinBounds, shiftMonth } from './calendar';

const bounds = { minDate: '2024-08-10', maxDate: '2027-01-08' };

it('starts the grid on the Monday before the 1st', () => {
  expect(getMonthGrid('2027-01')[0][0]).toBe('2026-12-28');
});

it('includes the last day of a month that spans six weeks', () => {
  expect(getMonthGrid('2026-08')[5][0]).toBe('2026-08-31');
});

it('shifts a month across a year boundary', () => {
  expect(shiftMonth('2027-01', -1)).toBe('2026-12');
});

it('clamps a month to the month of the nearest bound', () => {
  expect(clampPeriod('2024-01', bounds)).toBe('2024-08');
});

it.each([
  ['2024-08-09', false],
  ['2024-08-10', true],
  ['2027-01-08', true],
  ['2027-01-09', false],
  ['2024-08', true],
  ['2027', true],
  ['2028', false],
])('reports %s as within the inclusive bounds: %s', (period, expected) => {
  expect(isWithinBounds(period, bounds)).toBe(expected);
});
