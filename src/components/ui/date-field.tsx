import CalendarDays from 'lucide-react-native/icons/calendar-days';
import { useState, type ReactNode } from 'react';

import { formatDate } from '@/lib/dates';

import { CalendarSheet, type CalendarProps } from './calendar-sheet';
import { PickerField, type PickerFieldProps } from './picker-field';

/** A field that picks a `YYYY-MM-DD` date from a calendar. */
export function DateField({
  value,
  onChange,
  minDate,
  maxDate,
  ...fieldProps
}: PickerFieldProps & CalendarProps): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <PickerField
      placeholder="Pick a date"
      {...fieldProps}
      icon={CalendarDays}
      valueText={value ? formatDate(value) : undefined}
      onOpen={() => setIsOpen(true)}
    >
      <CalendarSheet
        open={isOpen}
        title={fieldProps.label}
        value={value}
        minDate={minDate}
        maxDate={maxDate}
        onChange={onChange}
        onClose={() => setIsOpen(false)}
      />
    </PickerField>
  );
}
