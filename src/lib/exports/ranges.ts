import type { ResidentProfile } from '@/lib/api/generated/api.schemas';
import { getToday, shiftDate, shiftDateByMonths } from '@/lib/dates';

/** A missing date leaves that end of the range open. */
export interface DateRange {
  start_date?: string;
  end_date?: string;
}

interface RangePreset {
  label: string;
  range: DateRange;
}

function buildMonthRange(startDate: string, monthOffset: number, monthCount: number): DateRange {
  return {
    start_date: shiftDateByMonths(startDate, monthOffset),
    end_date: shiftDate(shiftDateByMonths(startDate, monthOffset + monthCount), -1),
  };
}

export function buildRangePresets(
  course: Pick<ResidentProfile, 'admission_date' | 'course_year'>,
): RangePreset[] {
  const monthStart = `${getToday().slice(0, 7)}-01`;
  const yearPresets = Array.from({ length: course.course_year }, (_, index) => ({
    label: `Year ${index + 1}`,
    range: buildMonthRange(course.admission_date, 12 * index, 12),
  }));
  return [
    { label: 'Whole course', range: {} },
    { label: 'Last month', range: buildMonthRange(monthStart, -1, 1) },
    ...yearPresets,
  ];
}
