import Calendar from 'lucide-react-native/icons/calendar';
import { useState, type ReactNode } from 'react';
import { useController, useFormContext } from 'react-hook-form';

import { CalendarSheet } from '@/components/ui/calendar-sheet';
import { Chip, ChipRow } from '@/components/ui/chip';
import { FormField } from '@/components/ui/form-field';
import { useResidentProfile } from '@/hooks/use-account';
import { useToday } from '@/hooks/use-today';
import { formatDay, formatShortDay, formatWeek, shiftDate } from '@/lib/dates';
import { getLoggableDates, type EntryValues } from '@/lib/entries/form-values';

/** Offers Today and Yesterday, or the days of `weekStart`, and a calendar for any other date. */
export function EntryDateField({ weekStart }: { weekStart?: string }): ReactNode {
  const { control } = useFormContext<EntryValues>();
  const {
    field: { value, onChange },
    fieldState,
    formState,
  } = useController({ control, name: 'activity_date' });
  const { admission_date } = useResidentProfile();
  const [isCalendarOpen, setIsCalendarOpen] = useState(false);
  const today = useToday();
  const dates = weekStart
    ? getLoggableDates(weekStart, admission_date)
    : [today, shiftDate(today, -1)];
  const isOtherDate = !dates.includes(value);

  return (
    <FormField
      label="Date"
      labelDetail={weekStart && `week of ${formatWeek(weekStart)}`}
      error={fieldState.error?.message}
      submitCount={formState.submitCount}
    >
      <ChipRow role="radiogroup" aria-label="Date">
        {dates.map((date) => (
          <Chip
            key={date}
            label={weekStart ? formatShortDay(date) : formatDay(date)}
            selected={date === value}
            onPress={() => onChange(date)}
          />
        ))}
        <Chip
          icon={Calendar}
          label={isOtherDate ? formatDay(value) : 'Pick a date'}
          selected={isOtherDate}
          onPress={() => setIsCalendarOpen(true)}
        />
      </ChipRow>
      <CalendarSheet
        open={isCalendarOpen}
        title="Date"
        value={value}
        minDate={admission_date}
        maxDate={today}
        onChange={onChange}
        onClose={() => setIsCalendarOpen(false)}
      />
    </FormField>
  );
}
