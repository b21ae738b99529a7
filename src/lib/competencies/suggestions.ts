/** Chooses the module items that the entry form offers. */
import type { Competency, EntryType } from '@/lib/api/generated/api.schemas';
import { ENTRY_TYPES, isClinicalType } from '@/lib/entries/entry-types';
import { ENTRY_TYPE_LABELS } from '@/lib/entries/labels';

import { compareCategories } from './filters';

const MAX_SUGGESTION_COUNT = 9;
const RECENT_SUGGESTION_COUNT = 6;

function acceptsType({ category, counts }: Competency, type: EntryType): boolean {
  if (!isClinicalType(type)) return category === 'knowledge' || counts.sessions.required > 0;
  const roleCounts = [counts.observed, counts.assisted, counts.performed];
  return category !== 'knowledge' || roleCounts.some(({ required }) => required > 0);
}

/** True for "Journal club" and `journal_club`, or "Teaching undergraduates" and `teaching`. */
function isNamedAfterType({ title }: Competency, type: EntryType): boolean {
  return title.toLowerCase().startsWith(ENTRY_TYPE_LABELS[type].toLowerCase());
}

function getLastUseTime({ last_used_at }: Competency): number {
  return last_used_at ? Date.parse(last_used_at) : 0;
}

/** Orders the most recent items first, then the most frequent, then unused ones by category. */
export function rankByUsage(competencies: readonly Competency[]): Competency[] {
  const recentItems = competencies
    .filter((item) => item.use_count > 0)
    .sort((first, second) => getLastUseTime(second) - getLastUseTime(first))
    .slice(0, RECENT_SUGGESTION_COUNT);
  const otherItems = competencies
    .filter((item) => !recentItems.includes(item))
    .sort(
      (first, second) => second.use_count - first.use_count || compareCategories(first, second),
    );
  return [...recentItems, ...otherItems];
}

/** Returns the active items that an entry of `type` can count toward. */
export function getLinkableCompetencies(
  competencies: readonly Competency[],
  type: EntryType,
): Competency[] {
  return competencies.filter((item) => item.is_active && acceptsType(item, type));
}

export function suggestCompetencies(
  competencies: readonly Competency[],
  type: EntryType,
): Competency[] {
  const candidates = getLinkableCompetencies(competencies, type).filter(
    (item) =>
      isClinicalType(type) ||
      isNamedAfterType(item, type) ||
      (item.use_count > 0 && !ENTRY_TYPES.some((other) => isNamedAfterType(item, other))),
  );
  return rankByUsage(candidates).slice(0, MAX_SUGGESTION_COUNT);
}

/** Returns the item that a session of `type` counts toward, if exactly one has its name. */
export function findDefaultCompetency(
  competencies: readonly Competency[],
  type: EntryType,
): Competency | undefined {
  const namedItems = getLinkableCompetencies(competencies, type).filter((item) =>
    isNamedAfterType(item, type),
  );
  return !isClinicalType(type) && namedItems.length === 1 ? namedItems[0] : undefined;
}

/** Returns the type of entry that most likely counts toward `competency`. */
export function inferEntryType(competency: Competency): EntryType {
  if (acceptsType(competency, 'procedure')) {
    return competency.category === 'diagnostic' ? 'diagnostic' : 'procedure';
  }
  return ENTRY_TYPES.find((type) => isNamedAfterType(competency, type)) ?? 'seminar';
}
