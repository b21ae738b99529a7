import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState, type ReactNode } from 'react';

import { PickerField, type PickerFieldProps } from './picker-field';
import {
  MultiSelectSheet,
  SelectSheet,
  type MultiSelectionProps,
  type SingleSelectionProps,
} from './select-sheet';

/** A field that picks one option from a sheet. */
export function SelectField<Value extends string | number>({
  options,
  emptyMessage,
  value,
  onChange,
  ...fieldProps
}: PickerFieldProps & SingleSelectionProps<Value>): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  const selectedOption = options.find((option) => option.value === value);
  return (
    <PickerField
      {...fieldProps}
      icon={ChevronDown}
      valueText={selectedOption?.label}
      onOpen={() => setIsOpen(true)}
    >
      <SelectSheet
        open={isOpen}
        title={fieldProps.label}
        options={options}
        emptyMessage={emptyMessage}
        value={value}
        onChange={onChange}
        onClose={() => setIsOpen(false)}
      />
    </PickerField>
  );
}

/** A field that picks any number of options from a sheet. */
export function MultiSelectField<Value extends string | number>({
  options,
  emptyMessage,
  value,
  onChange,
  ...fieldProps
}: PickerFieldProps & MultiSelectionProps<Value>): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  const selectedOptions = options.filter((option) => value.includes(option.value));
  return (
    <PickerField
      {...fieldProps}
      icon={ChevronDown}
      valueText={selectedOptions.map((option) => option.label).join(', ')}
      onOpen={() => setIsOpen(true)}
    >
      <MultiSelectSheet
        open={isOpen}
        title={fieldProps.label}
        options={options}
        emptyMessage={emptyMessage}
        value={value}
        onChange={onChange}
        onClose={() => setIsOpen(false)}
      />
    </PickerField>
  );
}
