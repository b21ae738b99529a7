import type {
  CompetencyCategory,
  CompetencyCounts,
  CountSource,
} from '@/lib/api/generated/api.schemas';
import { ENTRY_ROLE_LABELS } from '@/lib/entries/labels';

export type CountName = keyof CompetencyCounts;

export const COUNT_NAMES: readonly CountName[] = ['observed', 'assisted', 'performed', 'sessions'];

export const COUNT_LABELS: Record<CountName, string> = {
  ...ENTRY_ROLE_LABELS,
  sessions: 'Sessions',
};

/** In display order. */
export const CATEGORIES: CompetencyCategory[] = ['procedure', 'skill', 'diagnostic', 'knowledge'];

export const CATEGORY_LABELS: Record<CompetencyCategory, string> = {
  procedure: 'Procedures',
  skill: 'Skills',
  diagnostic: 'Diagnostics',
  knowledge: 'Knowledge',
};

export const COUNT_SOURCE_LABELS: Record<CountSource, string> = {
  curriculum: 'National curriculum',
  default: 'Default count',
  starter: 'Starter list',
  college: 'Set by college',
};

/** Only `curriculum` may read as a national requirement. */
export const COUNT_SOURCE_DESCRIPTIONS: Record<CountSource, string> = {
  curriculum: 'The national curriculum sets these counts.',
  default:
    'The curriculum names this item but gives no number. The count is a default that the college can change.',
  starter:
    'This item and its count are suggestions from a starter list, not a national requirement. The college can change them.',
  college: 'The college set these counts.',
};
