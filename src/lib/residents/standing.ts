import type {
  MonthActivity,
  ResidentStanding,
  ResidentSummary,
} from '@/lib/api/generated/api.schemas';
import { formatMonthName } from '@/lib/dates';
import { formatCount } from '@/lib/text';
import type { Tone } from '@/lib/theme/tones';

interface OpenWorkBadge {
  label: string;
  tone: Tone;
}

/** Examples: "Year 2", "Course ended". */
export function describeEnrolment({ status, is_enrolled, course_year }: ResidentSummary): string {
  if (status === 'disabled') return 'Account disabled';
  return is_enrolled ? `Year ${course_year}` : 'Course ended';
}

/** Examples: "3 missing weeks", "3 missing weeks (1 on leave)". */
export function describeMissingWeeks(standing: ResidentStanding): string | null {
  const { missing_week_count: weekCount, leave_week_count: leaveCount } = standing;
  if (weekCount === 0) return null;
  const summary = formatCount(weekCount, 'missing week');
  if (leaveCount === 0) return summary;
  return leaveCount === weekCount ? `${summary} (on leave)` : `${summary} (${leaveCount} on leave)`;
}

/** Counts a period's entries of every kind, verified or not. */
export function countEntries(figures: Omit<MonthActivity, 'month'>): number {
  return figures.clinical_count + figures.academic_count + figures.teaching_count;
}

/** Lists the work that faculty have open for a resident, most urgent first. */
export function listOpenWork(standing: ResidentStanding): OpenWorkBadge[] {
  const { overdue_months: months, due_quarters: quarters } = standing;
  const badges: OpenWorkBadge[] = [];
  if (months[0]) {
    const subject = months.length === 1 ? formatMonthName(months[0].month) : months.length;
    badges.push({ label: `${subject} overdue`, tone: 'destructive' });
  }
  if (standing.pending_entry_count > 0) {
    const label = formatCount(standing.pending_entry_count, 'pending', 'pending');
    badges.push({ label, tone: 'primary' });
  }
  if (quarters.length > 0) {
    const label = quarters.length === 1 ? 'Appraisal due' : `${quarters.length} appraisals due`;
    badges.push({ label, tone: 'warning' });
  }
  if (standing.pending_thesis_count > 0) {
    const label = formatCount(standing.pending_thesis_count, 'thesis item');
    badges.push({ label, tone: 'academic' });
  }
  return badges;
}
