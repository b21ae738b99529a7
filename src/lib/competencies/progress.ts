import type { Competency, ProgressCount } from '@/lib/api/generated/api.schemas';

import { COUNT_NAMES, type CountName } from './labels';

/** Examples: "4/10", or "4" when nothing is required. */
export function formatProgress({ achieved, required }: ProgressCount): string {
  return required > 0 ? `${achieved}/${required}` : String(achieved);
}

/** Example: "4/10 performed". */
export function describeCount(count: ProgressCount, name: CountName): string {
  return `${formatProgress(count)} ${name}`;
}

export function countPendingEntries({ counts }: Competency): number {
  return COUNT_NAMES.reduce((total, name) => total + counts[name].pending, 0);
}
