import type { Duration } from 'date-fns';
import { useEffect, type ReactNode } from 'react';
import { useWatch, type UseFormReturn } from 'react-hook-form';

import { Chip, ChipRow } from '@/components/ui/chip';
import { ControlledDateField } from '@/components/ui/controlled-fields';
import { getEndDate } from '@/lib/postings';
import type { PeriodValues } from '@/lib/validation';

import { formatDuration } from './period-labels';

const POSTING_DURATIONS = [
  { label: '1 month', duration: { months: 1 } },
  { label: '2 months', duration: { months: 2 } },
  { label: '3 months', duration: { months: 3 } },
];
const LEAVE_DURATIONS = [
  { label: '1 day', duration: { days: 1 } },
  { label: '1 week', duration: { weeks: 1 } },
  { label: '2 weeks', duration: { weeks: 2 } },
];

interface PeriodDateFieldsProps {
  form: UseFormReturn<PeriodValues>;
  admissionDate: string;
}

export function PeriodDateFields({ form, admissionDate }: PeriodDateFieldsProps): ReactNode {
  const { control, setValue, trigger } = form;
  const [kind, start_date, end_date] = useWatch({
    control,
    name: ['kind', 'start_date', 'end_date'],
  });
  const hasBothDates = start_date !== '' && end_date !== '';
  const durations = kind === 'leave' ? LEAVE_DURATIONS : POSTING_DURATIONS;
  const selectedDuration = durations.find(
    ({ duration }) => hasBothDates && getEndDate(start_date, duration) === end_date,
  )?.duration;

  function setEndDate(startDate: string, duration: Duration): void {
    setValue('end_date', getEndDate(startDate, duration), { shouldDirty: true });
  }

  function changeStartDate(startDate: string): void {
    if (selectedDuration) setEndDate(startDate, selectedDuration);
    setValue('start_date', startDate, { shouldDirty: true, shouldValidate: true });
  }

  // Either date can cause or fix the other's error, and an overlap is shown before Save.
  useEffect(() => {
    if (start_date && end_date) void trigger(['start_date', 'end_date']);
  }, [trigger, start_date, end_date]);

  return (
    <>
      <ControlledDateField
        control={control}
        name="start_date"
        label="Start date"
        minDate={admissionDate}
        onChange={changeStartDate}
      />
      <ControlledDateField
        control={control}
        name="end_date"
        label="End date"
        labelDetail={
          hasBothDates && start_date <= end_date
            ? formatDuration({ start_date, end_date })
            : undefined
        }
        minDate={start_date || admissionDate}
      />
      {start_date !== '' && (
        <ChipRow role="radiogroup" aria-label="Duration">
          {durations.map(({ label, duration }) => (
            <Chip
              key={label}
              label={label}
              selected={duration === selectedDuration}
              onPress={() => setEndDate(start_date, duration)}
            />
          ))}
        </ChipRow>
      )}
    </>
  );
}
