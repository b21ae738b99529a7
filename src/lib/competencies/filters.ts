import type {
  Competency,
  CompetencyCategory,
  ProgressSummary,
} from '@/lib/api/generated/api.schemas';

import { CATEGORIES, CATEGORY_LABELS } from './labels';

export type CompetencyFilter = 'all' | 'incomplete' | 'complete' | CompetencyCategory;

interface FilterOption {
  value: CompetencyFilter;
  label: string;
  count?: number;
}

export function getFilterOptions(summary: ProgressSummary): FilterOption[] {
  return [
    { value: 'all', label: 'All' },
    {
      value: 'incomplete',
      label: 'To do',
      count: summary.item_count - summary.complete_item_count,
    },
    ...summary.categories.map(({ category }) => ({
      value: category,
      label: CATEGORY_LABELS[category],
    })),
    { value: 'complete', label: 'Complete', count: summary.complete_item_count },
  ];
}

function matchesFilter(competency: Competency, filter: CompetencyFilter): boolean {
  if (filter === 'incomplete') return competency.is_active && !competency.is_complete;
  if (filter === 'complete') return competency.is_active && competency.is_complete;
  return filter === 'all' || filter === competency.category;
}

export function compareCategories(first: Competency, second: Competency): number {
  return CATEGORIES.indexOf(first.category) - CATEGORIES.indexOf(second.category);
}

function getStageRank({ is_active, is_complete, use_count }: Competency): number {
  if (is_complete || !is_active) return 2;
  return use_count > 0 ? 0 : 1;
}

/** Lists items in progress first, then those not started, then those that need nothing more. */
export function filterCompetencies(
  competencies: readonly Competency[],
  filter: CompetencyFilter,
): Competency[] {
  return competencies
    .filter((competency) => matchesFilter(competency, filter))
    .sort(
      (first, second) =>
        getStageRank(first) - getStageRank(second) || compareCategories(first, second),
    );
}
