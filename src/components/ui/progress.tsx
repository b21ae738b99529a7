import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { useThemeColors } from '@/hooks/use-theme';
import { mergeClassNames } from '@/lib/class-names';
import { FILL_CLASS_NAMES, type Tone } from '@/lib/theme/tones';

import { Text } from './text';

const RING_STROKE_WIDTH = 8;

interface ProgressProps {
  /** The accessible name. */
  label: string;
  value: number;
  max: number;
  tone?: Tone;
}

/** Rounds down, so that only a `value` that has reached `max` gives 100. */
function getPercentage(value: number, max: number): number {
  return max > 0 ? Math.max(0, Math.min(100, Math.floor((value * 100) / max))) : 0;
}

function getAccessibilityProps(label: string, percentage: number): ViewProps {
  return {
    accessible: true,
    role: 'progressbar',
    'aria-label': label,
    'aria-valuemin': 0,
    'aria-valuemax': 100,
    'aria-valuenow': percentage,
    'aria-valuetext': `${percentage}%`,
  };
}

interface ProgressBarProps extends ProgressProps {
  /** An amount after `value` that is drawn in a lighter shade. */
  pending?: number;
  className?: string;
}

/** A horizontal bar that shows `value` out of `max`. */
export function ProgressBar({
  label,
  value,
  max,
  pending = 0,
  tone = 'primary',
  className,
}: ProgressBarProps): ReactNode {
  'use memo';
  const percentage = getPercentage(value, max);
  const fillClassName = mergeClassNames('absolute h-full rounded-full', FILL_CLASS_NAMES[tone]);
  return (
    <View
      {...getAccessibilityProps(label, percentage)}
      className={mergeClassNames('h-[7px] overflow-hidden rounded-full bg-border/70', className)}
    >
      {pending > 0 && (
        <View
          className={fillClassName}
          style={{ width: `${getPercentage(value + pending, max)}%`, opacity: 0.35 }}
        />
      )}
      <View className={fillClassName} style={{ width: `${percentage}%` }} />
    </View>
  );
}

/** A ring that shows `value` out of `max`, with the percentage in its centre. Full, it is green. */
export function ProgressRing({
  label,
  value,
  max,
  size = 76,
}: Omit<ProgressProps, 'tone'> & { size?: number }): ReactNode {
  const colors = useThemeColors();
  const percentage = getPercentage(value, max);
  const radius = (size - RING_STROKE_WIDTH) / 2;
  const circumference = 2 * Math.PI * radius;
  const circleProps = {
    cx: size / 2,
    cy: size / 2,
    r: radius,
    strokeWidth: RING_STROKE_WIDTH,
    fill: 'none',
  };
  return (
    <View {...getAccessibilityProps(label, percentage)} className="items-center justify-center">
      <View style={{ transform: [{ rotate: '-90deg' }] }}>
        <Svg width={size} height={size}>
          <Circle {...circleProps} stroke={colors.border} strokeOpacity={0.7} />
          {percentage > 0 && (
            <Circle
              {...circleProps}
              stroke={percentage === 100 ? colors.success : colors.primary}
              strokeLinecap="round"
              strokeDasharray={[(circumference * percentage) / 100, circumference]}
            />
          )}
        </Svg>
      </View>
      <Text variant="section" allowFontScaling={false} className="absolute font-extrabold">
        {percentage}%
      </Text>
    </View>
  );
}
