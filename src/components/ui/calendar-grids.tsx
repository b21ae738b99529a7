import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { getMonthGrid, isWithinBounds, type DateBounds } from '@/lib/calendar';
import { mergeClassNames } from '@/lib/class-names';
import { formatDate, getToday } from '@/lib/dates';

import { Text } from './text';

const WEEKDAY_NAMES = ['Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat', 'Sun'];

interface GridProps {
  selectedDate: string | null | undefined;
  bounds: DateBounds;
  onSelect: (period: string) => void;
}

interface Cell {
  /** A `YYYY`, `YYYY-MM` or `YYYY-MM-DD` string. */
  period: string;
  text: string;
  label: string;
}

function CalendarCell({
  period,
  text,
  label,
  today,
  selectedDate,
  bounds,
  onSelect,
}: Cell & GridProps & { today: string }): ReactNode {
  const isSelected = selectedDate?.startsWith(period) ?? false;
  const isDisabled = !isWithinBounds(period, bounds);
  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-pressed={isSelected}
      accessibilityState={{ selected: isSelected }}
      disabled={isDisabled}
      onPress={() => onSelect(period)}
      className={mergeClassNames(
        'h-11 items-center justify-center rounded-field border border-transparent active:opacity-50',
        today.startsWith(period) && 'border-primary',
        isSelected && 'bg-primary',
        isDisabled && 'opacity-30',
      )}
    >
      <Text
        variant="rowTitle"
        tone={isSelected ? 'inverse' : 'default'}
        maxFontSizeMultiplier={1.5}
        className="font-semibold"
      >
        {text}
      </Text>
    </Pressable>
  );
}

/** The days of `month` under the weekday names. Today in India is outlined. */
export function DayGrid({ month, ...gridProps }: GridProps & { month: string }): ReactNode {
  const today = getToday();
  return (
    <View>
      <View aria-hidden className="h-7 flex-row">
        {WEEKDAY_NAMES.map((name) => (
          <Text
            key={name}
            variant="caption"
            maxFontSizeMultiplier={1.3}
            className="flex-1 text-center font-bold"
          >
            {name}
          </Text>
        ))}
      </View>
      {getMonthGrid(month).map((week) => (
        <View key={week[0]} className="h-11 flex-row">
          {week.map((date) => (
            <View key={date} className="flex-1">
              {date.startsWith(month) && (
                <CalendarCell
                  {...gridProps}
                  today={today}
                  period={date}
                  text={String(Number(date.slice(8)))}
                  label={formatDate(date)}
                />
              )}
            </View>
          ))}
        </View>
      ))}
    </View>
  );
}

/** Twelve months or years in three columns, as high as DayGrid. */
export function PeriodGrid({ cells, ...gridProps }: GridProps & { cells: Cell[] }): ReactNode {
  const today = getToday();
  return (
    <View className="flex-row flex-wrap">
      {cells.map((cell) => (
        <View key={cell.period} className="h-[73px] w-[33.3%] justify-center px-1">
          <CalendarCell {...gridProps} {...cell} today={today} />
        </View>
      ))}
    </View>
  );
}
