import { Fragment, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Line, Text as SvgText } from 'react-native-svg';

import { useThemeColors } from '@/hooks/use-theme';
import { FONT_FAMILIES } from '@/lib/theme/tokens';

const HEIGHT = 164;
const MARGIN = { top: 10, bottom: 38, left: 28 };
const PLOT_HEIGHT = HEIGHT - MARGIN.top - MARGIN.bottom;
const MIN_LABEL_WIDTH = 36;

export interface ChartColumn {
  label: string;
  year: string;
}

export interface ChartScale {
  columnWidth: number;
  getX: (columnIndex: number) => number;
  getY: (value: number) => number;
}

interface ChartFrameProps {
  /** The text alternative, with every value. */
  description: string;
  columns: readonly ChartColumn[];
  /** The values of the grid lines, ascending. The first and last bound the vertical axis. */
  ticks: readonly number[];
  children: (scale: ChartScale) => ReactNode;
}

/** Draws the axes of a time series across the available width. `children` draws the marks. */
export function ChartFrame({ description, columns, ticks, children }: ChartFrameProps): ReactNode {
  const colors = useThemeColors();
  const [width, setWidth] = useState(0);
  const columnWidth = (width - MARGIN.left) / columns.length;
  const [minValue, maxValue] = [Math.min(...ticks), Math.max(...ticks)];
  const scale: ChartScale = {
    columnWidth,
    getX: (columnIndex) => MARGIN.left + (columnIndex + 0.5) * columnWidth,
    getY: (value) => MARGIN.top + (PLOT_HEIGHT * (maxValue - value)) / (maxValue - minValue),
  };
  const labelInterval = Math.ceil(MIN_LABEL_WIDTH / columnWidth);
  const labels = columns
    .map((column, index) => ({ ...column, x: scale.getX(index) }))
    .filter(({ x }, index) => index % labelInterval === 0 && x + MIN_LABEL_WIDTH / 3 <= width);
  const textProps = {
    fill: colors['muted-foreground'],
    fontFamily: FONT_FAMILIES.semibold,
    fontSize: 11,
  };

  return (
    <View
      accessible
      role="img"
      aria-label={description}
      style={{ height: HEIGHT }}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
    >
      {columnWidth > 0 && (
        <Svg width={width} height={HEIGHT}>
          {ticks.map((tick) => {
            const y = scale.getY(tick);
            return (
              <Fragment key={tick}>
                <Line x1={MARGIN.left} x2={width} y1={y} y2={y} stroke={colors.border} />
                <SvgText {...textProps} x={MARGIN.left - 7} y={y + 4} textAnchor="end">
                  {String(tick)}
                </SvgText>
              </Fragment>
            );
          })}
          {labels.map(({ label, year, x }, index) => (
            <Fragment key={x}>
              <SvgText {...textProps} x={x} y={HEIGHT - 19} textAnchor="middle">
                {label}
              </SvgText>
              {year !== labels[index - 1]?.year && (
                <SvgText {...textProps} x={x} y={HEIGHT - 4} textAnchor="middle">
                  {year}
                </SvgText>
              )}
            </Fragment>
          ))}
          {children(scale)}
        </Svg>
      )}
    </View>
  );
}
