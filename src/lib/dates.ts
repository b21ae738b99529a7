/**
 * Calendar rules and display formats. A date is a `YYYY-MM-DD` string and a timestamp is an
 * ISO 8601 string. Both are interpreted in India, whatever the device's time zone.
 */
import { addDays } from 'date-fns/addDays';
import { addMonths } from 'date-fns/addMonths';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { differenceInMonths } from 'date-fns/differenceInMonths';
import { format } from 'date-fns/format';
import { lastDayOfMonth } from 'date-fns/lastDayOfMonth';
import { parseISO } from 'date-fns/parseISO';
import { startOfISOWeek } from 'date-fns/startOfISOWeek';

const DATE_PATTERN = 'yyyy-MM-dd';
const DAY_MS = 24 * 60 * 60 * 1000;
const INDIA_UTC_OFFSET_MS = 5.5 * 60 * 60 * 1000;

/** India's offset is fixed, so this needs no Intl time zones, which differ between phones. */
function toIndianTime(epochMs: number): { date: string; hour: number; minute: string } {
  const shiftedTime = new Date(epochMs + INDIA_UTC_OFFSET_MS);
  const text = shiftedTime.toISOString();
  return { date: text.slice(0, 10), hour: shiftedTime.getUTCHours(), minute: text.slice(14, 16) };
}

export function getToday(): string {
  return toIndianTime(Date.now()).date;
}

export function getMsUntilMidnight(): number {
  return DAY_MS - ((Date.now() + INDIA_UTC_OFFSET_MS) % DAY_MS);
}

export function shiftDate(date: string, dayCount: number): string {
  return format(addDays(parseISO(date), dayCount), DATE_PATTERN);
}

export function shiftDateByMonths(date: string, monthCount: number): string {
  return format(addMonths(parseISO(date), monthCount), DATE_PATTERN);
}

/** Counts the days from `startDate` to `endDate`, both inclusive. */
export function countDays(startDate: string, endDate: string): number {
  return differenceInCalendarDays(parseISO(endDate), parseISO(startDate)) + 1;
}

/** Returns the Monday of the week that contains `date`. */
export function getWeekStart(date: string): string {
  return format(startOfISOWeek(parseISO(date)), DATE_PATTERN);
}

export function getWeekDates(weekStart: string): string[] {
  return Array.from({ length: 7 }, (_, index) => shiftDate(weekStart, index));
}

/** Counts the months from `startDate` to `endDate`, a begun one included. */
export function countMonths(startDate: string, endDate: string): number {
  return differenceInMonths(parseISO(endDate), parseISO(startDate)) + 1;
}

/** Example: "8 Jan 2027". */
export function formatDate(date: string): string {
  return format(parseISO(date), 'd MMM yyyy');
}

/** Example: "Wed 30 Dec 2026". */
export function formatDateWithWeekday(date: string): string {
  return format(parseISO(date), 'EEE d MMM yyyy');
}

/** Example: "1 Feb". */
export function formatDayAndMonth(date: string): string {
  return format(parseISO(date), 'd MMM');
}

/** Example: "Mon 21". */
export function formatShortDay(date: string): string {
  return format(parseISO(date), 'EEE d');
}

/** Example: "Monday". */
export function formatWeekday(date: string): string {
  return format(parseISO(date), 'EEEE');
}

/** Examples: "Today", "Yesterday", "Tue 5 Jan", "30 Dec 2026". */
export function formatDay(date: string): string {
  const today = getToday();
  if (date === today) return 'Today';
  if (date === shiftDate(today, -1)) return 'Yesterday';
  const isCurrentYear = date.slice(0, 4) === today.slice(0, 4);
  return format(parseISO(date), isCurrentYear ? 'EEE d MMM' : 'd MMM yyyy');
}

/** Example: "Dec". */
export function formatMonthName(date: string): string {
  return format(parseISO(date), 'MMM');
}

/** Example: "December 2026". */
export function formatMonth(date: string): string {
  return format(parseISO(date), 'MMMM yyyy');
}

/** Examples: "4–10 Jan", "28 Dec – 3 Jan". A week older than 180 days also shows its year. */
export function formatWeek(weekStart: string): string {
  const start = parseISO(weekStart);
  const end = addDays(start, 6);
  const endText = format(end, countDays(weekStart, getToday()) > 180 ? 'd MMM yyyy' : 'd MMM');
  return start.getMonth() === end.getMonth()
    ? `${format(start, 'd')}–${endText}`
    : `${format(start, 'd MMM')} – ${endText}`;
}

export function getTimestampDate(timestamp: string): string {
  return toIndianTime(parseISO(timestamp).getTime()).date;
}

/** Example: "5:12 pm". */
export function formatTime(timestamp: string): string {
  const { hour, minute } = toIndianTime(parseISO(timestamp).getTime());
  return `${hour % 12 || 12}:${minute} ${hour < 12 ? 'am' : 'pm'}`;
}

/** Example: "2 Jan 2027, 5:12 pm". */
export function formatTimestamp(timestamp: string): string {
  return `${formatDate(getTimestampDate(timestamp))}, ${formatTime(timestamp)}`;
}

/** Examples: "just now", "5 min ago", "2 h ago", "3 d ago". After a week it is the date. */
export function formatElapsedTime(timestamp: string): string {
  const minuteCount = differenceInMinutes(Date.now(), parseISO(timestamp));
  const hourCount = Math.floor(minuteCount / 60);
  const dayCount = Math.floor(hourCount / 24);
  if (minuteCount < 1) return 'just now';
  if (hourCount < 1) return `${minuteCount} min ago`;
  if (dayCount < 1) return `${hourCount} h ago`;
  if (dayCount < 7) return `${dayCount} d ago`;
  return formatDate(getTimestampDate(timestamp));
}

export function getMonthEnd(date: string): string {
  return format(lastDayOfMonth(parseISO(date)), DATE_PATTERN);
}

/** Example: "Dec 2026". */
export function formatShortMonth(date: string): string {
  return format(parseISO(date), 'MMM yyyy');
}
