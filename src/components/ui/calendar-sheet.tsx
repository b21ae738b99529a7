import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { clampPeriod, shiftMonth, type DateBounds } from '@/lib/calendar';
import { formatMonth, getToday } from '@/lib/dates';

import { Button } from './button';
import { DayGrid, PeriodGrid } from './calendar-grids';
import { IconButton } from './icon-button';
import { Sheet } from './sheet';

const PAGE_STEPS = {
  days: { monthCount: 1, unit: 'month' },
  months: { monthCount: 12, unit: 'year' },
  years: { monthCount: 144, unit: 'years' },
};

const EARLIER_YEAR_COUNT = 7;

export interface CalendarProps extends Partial<DateBounds> {
  /** A `YYYY-MM-DD` date. Null and the empty string select none. */
  value: string | null | undefined;
  onChange: (date: string) => void;
}

function Calendar({
  value,
  onChange,
  minDate = '1950-01-01',
  maxDate = '2099-12-31',
}: CalendarProps): ReactNode {
  const bounds = { minDate, maxDate };
  const [view, setView] = useState<keyof typeof PAGE_STEPS>('days');
  const [month, setMonth] = useState(() => clampPeriod((value || getToday()).slice(0, 7), bounds));
  const year = month.slice(0, 4);
  const { monthCount, unit } = PAGE_STEPS[view];
  const previousMonth = clampPeriod(shiftMonth(month, -monthCount), bounds);
  const nextMonth = clampPeriod(shiftMonth(month, monthCount), bounds);

  const yearCells = Array.from({ length: 12 }, (_, index) => {
    const period = String(Number(year) - EARLIER_YEAR_COUNT + index);
    return { period, text: period, label: period };
  });
  const monthCells = Array.from({ length: 12 }, (_, index) => {
    const period = shiftMonth(`${year}-01`, index);
    const label = formatMonth(period);
    return { period, text: label.slice(0, 3), label };
  });

  function selectYear(selectedYear: string): void {
    setMonth(clampPeriod(selectedYear + month.slice(4), bounds));
    setView('months');
  }

  function selectMonth(selectedMonth: string): void {
    setMonth(selectedMonth);
    setView('days');
  }

  return (
    <>
      <View className="flex-row items-center">
        <View className="flex-1 items-start">
          {view === 'days' ? (
            <Button
              variant="secondary"
              size="small"
              icon={ChevronDown}
              label={formatMonth(month)}
              aria-label={`${formatMonth(month)}, change year`}
              onPress={() => setView('years')}
            />
          ) : (
            <Button
              variant="secondary"
              size="small"
              icon={ChevronUp}
              label={year}
              aria-label={`${year}, back to days`}
              onPress={() => setView('days')}
            />
          )}
        </View>
        <IconButton
          variant="plain"
          icon={ChevronLeft}
          label={`Previous ${unit}`}
          disabled={previousMonth === month}
          onPress={() => setMonth(previousMonth)}
        />
        <IconButton
          variant="plain"
          icon={ChevronRight}
          label={`Next ${unit}`}
          disabled={nextMonth === month}
          onPress={() => setMonth(nextMonth)}
        />
      </View>
      {view === 'days' && (
        <DayGrid month={month} selectedDate={value} bounds={bounds} onSelect={onChange} />
      )}
      {view === 'months' && (
        <PeriodGrid
          cells={monthCells}
          selectedDate={value}
          bounds={bounds}
          onSelect={selectMonth}
        />
      )}
      {view === 'years' && (
        <PeriodGrid cells={yearCells} selectedDate={value} bounds={bounds} onSelect={selectYear} />
      )}
    </>
  );
}

interface CalendarSheetProps extends CalendarProps {
  open: boolean;
  title: string;
  onClose: () => void;
}

/** A sheet that picks one date and closes. An empty `minDate` or `maxDate` sets no bound. */
export function CalendarSheet({
  value,
  onChange,
  minDate,
  maxDate,
  ...sheetProps
}: CalendarSheetProps): ReactNode {
  return (
    <Sheet {...sheetProps}>
      <Calendar
        value={value}
        minDate={minDate || undefined}
        maxDate={maxDate || undefined}
        onChange={(date) => {
          onChange(date);
          sheetProps.onClose();
        }}
      />
    </Sheet>
  );
}
