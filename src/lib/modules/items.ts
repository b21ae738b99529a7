import type {
  CompetencyCategory,
  CountSource,
  ItemCountsBySource,
  ModuleItem,
} from '@/lib/api/generated/api.schemas';
import { CATEGORIES, COUNT_LABELS, COUNT_NAMES } from '@/lib/competencies/labels';
import { formatNumber } from '@/lib/text';
import type { Tone } from '@/lib/theme/tones';

export type ItemFilter = CompetencyCategory | 'all' | 'inactive';

export const COUNT_SOURCE_TONES: Record<CountSource, Tone> = {
  curriculum: 'success',
  default: 'muted',
  starter: 'warning',
  college: 'primary',
};

export function filterItems(items: ModuleItem[], filter: ItemFilter): ModuleItem[] {
  if (filter === 'all') return CATEGORIES.flatMap((category) => filterItems(items, category));
  return items.filter((item) =>
    filter === 'inactive' ? !item.is_active : item.category === filter,
  );
}

export function countActiveItems(items: ModuleItem[]): ItemCountsBySource {
  const counts = { curriculum: 0, default: 0, starter: 0, college: 0 };
  for (const item of items) {
    if (item.is_active) counts[item.count_source] += 1;
  }
  return counts;
}

export function getTotalCount(counts: ItemCountsBySource): number {
  return counts.curriculum + counts.default + counts.starter + counts.college;
}

/** Every module has a few common starter items, so only a majority marks the whole list. */
export function isStarterList(counts: ItemCountsBySource): boolean {
  return counts.starter * 2 > getTotalCount(counts);
}

/** Example: "5 assisted, 10 performed". */
export function describeRequiredCounts(item: ModuleItem): string {
  return COUNT_NAMES.filter((name) => item[`required_${name}`] > 0)
    .map(
      (name) =>
        `${formatNumber(item[`required_${name}`])}\u00a0${COUNT_LABELS[name].toLowerCase()}`,
    )
    .join(', ');
}
