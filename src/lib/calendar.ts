/** Calendar grid arithmetic. A month is a `YYYY-MM` string and a year is a `YYYY` string. */
import { addMonths } from 'date-fns/addMonths';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';

import { getWeekStart, shiftDate } from './dates';

const GRID_WEEK_COUNT = 6;

/** Inclusive `YYYY-MM-DD` bounds. */
export interface DateBounds {
  minDate: string;
  maxDate: string;
}

export function shiftMonth(month: string, monthCount: number): string {
  return format(addMonths(parseISO(month), monthCount), 'yyyy-MM');
}

/** Returns the year, month or date within `bounds` that is nearest to `period`. */
export function clampPeriod(period: string, bounds: DateBounds): string {
  const minPeriod = bounds.minDate.slice(0, period.length);
  const maxPeriod = bounds.maxDate.slice(0, period.length);
  if (period < minPeriod) return minPeriod;
  return period > maxPeriod ? maxPeriod : period;
}

/** Returns whether any day of the year, month or date `period` is within `bounds`. */
export function isWithinBounds(period: string, bounds: DateBounds): boolean {
  return clampPeriod(period, bounds) === period;
}

/** Returns six Monday-first weeks of dates, starting with the week of the 1st of `month`. */
export function getMonthGrid(month: string): string[][] {
  const firstMonday = getWeekStart(`${month}-01`);
  return Array.from({ length: GRID_WEEK_COUNT }, (_week, weekIndex) =>
    Array.from({ length: 7 }, (_day, dayIndex) => shiftDate(firstMonday, weekIndex * 7 + dayIndex)),
  );
}
