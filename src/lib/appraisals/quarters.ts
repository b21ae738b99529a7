import { z } from 'zod';

import type {
  Appraisal,
  Quarter,
  ResidentQuarter,
  UserRole,
} from '@/lib/api/generated/api.schemas';

export type QuarterKey = Pick<Quarter, 'year' | 'number'>;

export const quarterParamsSchema = z.object({
  year: z.coerce.number().int().positive(),
  quarter: z.coerce.number().int().positive(),
});

/** Example: "Q4 2026". */
export function formatQuarter({ year, number }: QuarterKey): string {
  return `Q${number} ${year}`;
}

/** Names the quarter of `appraisal` as seen from `quarter`: "last quarter" or "Q2 2026". */
export function describeEarlierQuarter(appraisal: Appraisal, quarter: QuarterKey): string {
  const quarterCount = (quarter.year - appraisal.year) * 4 + quarter.number - appraisal.quarter;
  if (quarterCount === 1) return 'last quarter';
  return formatQuarter({ year: appraisal.year, number: appraisal.quarter });
}

export function getAppraisalPath(residentId: string, { year, number }: QuarterKey): string {
  return `/appraisals/${residentId}?year=${year}&quarter=${number}`;
}

export function getSubmittedAppraisal({ appraisal }: ResidentQuarter): Appraisal | null {
  return appraisal?.status === 'submitted' ? appraisal : null;
}

export function canWriteAppraisal(role: UserRole, row: ResidentQuarter): boolean {
  return role === 'hod' && !getSubmittedAppraisal(row);
}
