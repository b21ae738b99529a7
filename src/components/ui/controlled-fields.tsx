import { useImperativeHandle, type ReactNode } from 'react';
import { useController, type Control, type FieldPath, type FieldValues } from 'react-hook-form';
import { Keyboard } from 'react-native';

import type { CalendarProps } from './calendar-sheet';
import { DateField } from './date-field';
import { FormField, type FormFieldProps } from './form-field';
import type { PickerFieldProps } from './picker-field';
import { SegmentedControl, type SegmentedControlProps } from './segmented-control';
import { SelectField } from './select-field';
import type { OptionsProps } from './select-sheet';
import { TextField, type TextFieldProps } from './text-field';

interface ControlledProps<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
}

function useChoiceField<Values extends FieldValues, Output>(
  props: ControlledProps<Values, Output>,
) {
  const {
    field: { ref, value, onChange },
    fieldState,
    formState,
  } = useController(props);
  // A failed submit focuses the first invalid field that has a `focus` method. Without this one,
  // a later text input would take the focus and scroll this field's error out of view.
  useImperativeHandle(ref, () => ({ focus: () => Keyboard.dismiss() }), []);
  return { value, onChange, error: fieldState.error?.message, submitCount: formState.submitCount };
}

/** A TextField bound to a string value of a react-hook-form form. */
export function ControlledTextField<Values extends FieldValues, Output>({
  control,
  name,
  ...props
}: ControlledProps<Values, Output> &
  Omit<TextFieldProps, 'value' | 'onChangeText' | 'onBlur' | 'ref'>): ReactNode {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
    formState,
  } = useController({ control, name });
  return (
    <TextField
      ref={ref}
      value={value ?? ''}
      onChangeText={onChange}
      onBlur={onBlur}
      error={fieldState.error?.message}
      submitCount={formState.submitCount}
      {...props}
    />
  );
}

/** A SelectField bound to a form. An `optional` one can be cleared to null. */
export function ControlledSelectField<Values extends FieldValues, Output>({
  control,
  name,
  ...props
}: ControlledProps<Values, Output> & PickerFieldProps & OptionsProps<string | number>): ReactNode {
  const field = useChoiceField({ control, name });
  return (
    <SelectField<string | number>
      {...field}
      onClear={props.optional ? () => field.onChange(null) : undefined}
      {...props}
    />
  );
}

/** A DateField bound to a form. An `optional` one can be cleared to null. */
export function ControlledDateField<Values extends FieldValues, Output>({
  control,
  name,
  ...props
}: ControlledProps<Values, Output> &
  PickerFieldProps &
  Partial<Omit<CalendarProps, 'value'>>): ReactNode {
  const field = useChoiceField({ control, name });
  return (
    <DateField
      {...field}
      onClear={props.optional ? () => field.onChange(null) : undefined}
      {...props}
    />
  );
}

/** A labelled SegmentedControl bound to a form. For a score, pass `options={SCORE_OPTIONS}`. */
export function ControlledSegmentedField<Values extends FieldValues, Output>({
  control,
  name,
  options,
  disabled,
  ...fieldProps
}: ControlledProps<Values, Output> &
  FormFieldProps &
  Pick<SegmentedControlProps<string | number>, 'options' | 'disabled'>): ReactNode {
  const { value, onChange, error, submitCount } = useChoiceField({ control, name });
  return (
    <FormField error={error} submitCount={submitCount} {...fieldProps}>
      <SegmentedControl<string | number>
        label={fieldProps.label}
        options={options}
        value={value}
        // A second press on the selected option clears an optional field.
        onChange={(pressed) => onChange(fieldProps.optional && pressed === value ? null : pressed)}
        invalid={Boolean(error)}
        disabled={disabled}
      />
    </FormField>
  );
}
