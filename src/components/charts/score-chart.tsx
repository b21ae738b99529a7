import type { ReactNode } from 'react';
import { Circle, G, Polyline } from 'react-native-svg';

import { SCORE_OPTIONS } from '@/components/ui/segmented-control';
import { useThemeColors } from '@/hooks/use-theme';

import { ChartFrame, type ChartColumn, type ChartScale } from './chart-frame';
import { ChartLegend, type LegendItem } from './chart-legend';

const TICKS = SCORE_OPTIONS.map(({ value }) => value);

interface ScoreSeries extends LegendItem {
  /** One score for each column, or null where there is none. */
  scores: readonly (number | null)[];
}

interface ScoreChartProps {
  columns: readonly ChartColumn[];
  /** A later series is drawn over an earlier one. */
  series: readonly ScoreSeries[];
}

/** Example: "AETCOM: 3 in Q3 2026, 4 in Q4 2026." */
function describeSeries({ label, scores }: ScoreSeries, columns: readonly ChartColumn[]): string {
  const values = columns.flatMap((column, index) => {
    const score = scores[index] ?? null;
    return score === null ? [] : [`${Number(score.toFixed(1))} in ${column.label} ${column.year}`];
  });
  return `${label}: ${values.join(', ')}.`;
}

function ScoreLine({ series, scale }: { series: ScoreSeries; scale: ChartScale }): ReactNode {
  const colors = useThemeColors();
  const { scores, color, isHollow } = series;
  const points = scores.flatMap((score, index) =>
    score === null ? [] : [{ x: scale.getX(index), y: scale.getY(score) }],
  );
  return (
    <G stroke={color} strokeWidth={2}>
      <Polyline
        points={points.map(({ x, y }) => `${x},${y}`).join(' ')}
        fill="none"
        strokeLinejoin="round"
        strokeDasharray={isHollow ? [5, 4] : undefined}
      />
      {points.map(({ x, y }) => (
        <Circle
          key={x}
          cx={x}
          cy={y}
          r={isHollow ? 5 : 2.5}
          fill={isHollow ? colors.card : color}
        />
      ))}
    </G>
  );
}

/** A line chart of scores from 1 to 5, with its legend. */
export function ScoreChart({ columns, series }: ScoreChartProps): ReactNode {
  const description = series.map((line) => describeSeries(line, columns)).join(' ');
  return (
    <>
      <ChartFrame description={description} columns={columns} ticks={TICKS}>
        {(scale) =>
          series.map((line) => <ScoreLine key={line.label} series={line} scale={scale} />)
        }
      </ChartFrame>
      <ChartLegend items={series} />
    </>
  );
}
