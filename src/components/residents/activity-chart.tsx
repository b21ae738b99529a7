import type { ReactNode } from 'react';
import { Rect } from 'react-native-svg';

import { ChartFrame, type ChartColumn } from '@/components/charts/chart-frame';
import { ChartLegend } from '@/components/charts/chart-legend';
import { useThemeColors } from '@/hooks/use-theme';
import type { MonthActivity } from '@/lib/api/generated/api.schemas';
import { formatMonth, formatMonthName } from '@/lib/dates';
import { formatNumber } from '@/lib/text';

const MAX_BAR_WIDTH = 28;
const SEGMENTS = [
  { name: 'clinical_count', label: 'Procedures', tone: 'primary' },
  { name: 'academic_count', label: 'Academic', tone: 'academic' },
  { name: 'teaching_count', label: 'Teaching', tone: 'success' },
] as const;

export function toMonthColumn({ month }: MonthActivity): ChartColumn {
  return { label: formatMonthName(month), year: month.slice(0, 4) };
}

/** Sums the lowest `segmentCount` segments of the month's bar. */
function sumSegments(month: MonthActivity, segmentCount: number = SEGMENTS.length): number {
  return SEGMENTS.slice(0, segmentCount).reduce((sum, { name }) => sum + month[name], 0);
}

/** Example: "December 2026: Procedures 21, Academic 8, Teaching 2." */
function describeMonth(month: MonthActivity): string {
  const counts = SEGMENTS.map(({ name, label }) => `${label} ${formatNumber(month[name])}`);
  return `${formatMonth(month.month)}: ${counts.join(', ')}.`;
}

/** A stacked bar of the entries of each month. */
export function ActivityChart({ activity }: { activity: readonly MonthActivity[] }): ReactNode {
  const colors = useThemeColors();
  const maxTick = Math.ceil(Math.max(1, ...activity.map((month) => sumSegments(month))) / 10) * 10;

  return (
    <>
      <ChartFrame
        description={`Entries by month. ${activity.map(describeMonth).join(' ')}`}
        columns={activity.map(toMonthColumn)}
        ticks={[0, maxTick / 2, maxTick]}
      >
        {({ columnWidth, getX, getY }) => {
          const barWidth = Math.min(columnWidth * 0.66, MAX_BAR_WIDTH);
          return activity.flatMap((month, columnIndex) =>
            SEGMENTS.map(({ name, tone }, segmentIndex) => {
              const top = getY(sumSegments(month, segmentIndex + 1));
              const bottom = getY(sumSegments(month, segmentIndex));
              return (
                <Rect
                  key={`${month.month}-${name}`}
                  x={getX(columnIndex) - barWidth / 2}
                  y={top}
                  width={barWidth}
                  height={bottom - top}
                  rx={2.5}
                  fill={colors[tone]}
                  stroke={colors.card}
                />
              );
            }),
          );
        }}
      </ChartFrame>
      <ChartLegend items={SEGMENTS.map(({ label, tone }) => ({ label, color: colors[tone] }))} />
    </>
  );
}
