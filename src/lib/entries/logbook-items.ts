/** Flattens entries into the labels, rows and missing-week alerts of the Logbook's list. */
import type { CourseWeek } from '@/lib/api/generated/api.schemas';
import { formatWeek, getWeekStart } from '@/lib/dates';

import { isMissingWeek } from './weeks';

interface WeekEntry {
  id: string;
  week_start: string;
}

export interface WeekLabel {
  weekStart: string;
  /** Null for a week whose older entries are not loaded. */
  entryCount: number | null;
}

export type LogbookItem<Entry> = { key: string } & (
  | ({ kind: 'label' } & WeekLabel)
  | { kind: 'entry'; entry: Entry; isFirst: boolean; isLast: boolean }
  | { kind: 'missing'; weeks: CourseWeek[] }
);

/** Examples: "This week · 2", "14–20 Dec". */
export function formatWeekLabel({ weekStart, entryCount }: WeekLabel, today: string): string {
  const name = weekStart === getWeekStart(today) ? 'This week' : formatWeek(weekStart);
  return entryCount === null ? name : `${name} · ${entryCount}`;
}

function buildWeekItems<Entry extends WeekEntry>(
  weekStart: string,
  entries: Entry[],
  isComplete: boolean,
): LogbookItem<Entry>[] {
  return [
    { key: weekStart, kind: 'label', weekStart, entryCount: isComplete ? entries.length : null },
    ...entries.map((entry, index): LogbookItem<Entry> => ({
      key: entry.id,
      kind: 'entry',
      entry,
      isFirst: index === 0,
      isLast: index === entries.length - 1,
    })),
  ];
}

/**
 * `entries` are newest first. With `hasOlderEntries`, the oldest loaded week has no count and
 * earlier missing weeks are left out. Consecutive missing weeks share one alert.
 */
export function buildLogbookItems<Entry extends WeekEntry>(
  entries: readonly Entry[],
  courseWeeks: readonly CourseWeek[],
  hasOlderEntries: boolean,
): LogbookItem<Entry>[] {
  const entriesByWeek = new Map<string, Entry[]>();
  for (const entry of entries) {
    const weekEntries = entriesByWeek.get(entry.week_start) ?? [];
    weekEntries.push(entry);
    entriesByWeek.set(entry.week_start, weekEntries);
  }
  const partialWeekStart = hasOlderEntries ? entries.at(-1)?.week_start : undefined;
  const missingWeeks = new Map(
    courseWeeks
      .filter((week) => isMissingWeek(week) && week.week_start >= (partialWeekStart ?? ''))
      .map((week) => [week.week_start, week]),
  );
  const weekStarts = [...new Set([...entriesByWeek.keys(), ...missingWeeks.keys()])];

  const items: LogbookItem<Entry>[] = [];
  for (const weekStart of weekStarts.sort().reverse()) {
    const weekEntries = entriesByWeek.get(weekStart);
    if (weekEntries) {
      items.push(...buildWeekItems(weekStart, weekEntries, weekStart !== partialWeekStart));
    }
    const missingWeek = missingWeeks.get(weekStart);
    if (!missingWeek) continue;
    const lastItem = items.at(-1);
    if (lastItem?.kind === 'missing') lastItem.weeks.push(missingWeek);
    else items.push({ key: `missing-${weekStart}`, kind: 'missing', weeks: [missingWeek] });
  }
  return items;
}
