import type { ImportOutcome, ImportReport, ImportRow } from '@/lib/api/generated/api.schemas';

/** The order of display: rows that need the admin's attention come first. */
export const IMPORT_OUTCOMES: readonly ImportOutcome[] = [
  'error',
  'kept',
  'updated',
  'added',
  'unchanged',
];

/** Returns the rows with `outcome`, or all rows in display order if it is null. */
export function selectRows(report: ImportReport, outcome: ImportOutcome | null): ImportRow[] {
  const outcomes = outcome ? [outcome] : IMPORT_OUTCOMES;
  return outcomes.flatMap((selected) => report.rows.filter((row) => row.outcome === selected));
}

export function countRows(report: ImportReport, ...outcomes: ImportOutcome[]): number {
  return report.rows.filter((row) => outcomes.includes(row.outcome)).length;
}
