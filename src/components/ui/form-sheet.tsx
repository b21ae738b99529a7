import type { ReactNode } from 'react';
import { z } from 'zod';

import { useApiForm, type FormSubmission } from '@/hooks/use-api-form';
import { showSuccessToast } from '@/lib/toast';

import { Button } from './button';
import { ControlledTextField } from './controlled-fields';
import { FormError } from './form-error';
import { Sheet } from './sheet';
import type { TextFieldProps } from './text-field';

interface CommonProps {
  title: string;
  subtitle?: string;
  submitLabel: string;
  onClose: () => void;
}

interface FormSheetProps extends CommonProps {
  form: FormSubmission;
  children: ReactNode;
}

/** A short form in a sheet. It is open while mounted, so each opening starts a new form. */
export function FormSheet({ form, submitLabel, ...sheetProps }: FormSheetProps): ReactNode {
  return (
    <Sheet
      {...sheetProps}
      open
      dirty={form.isDirty}
      footer={
        <>
          <FormError form={form} />
          <Button label={submitLabel} loading={form.isSubmitting} onPress={form.submit} />
        </>
      }
    />
  );
}

interface TextFormSheetProps extends CommonProps {
  /** The API's name of the field, so that a server error appears beside it. */
  name: string;
  schema: z.ZodString;
  defaultValue?: string;
  fieldProps: TextFieldProps;
  successMessage: string;
  onSubmit: (text: string) => Promise<unknown>;
}

/** A FormSheet with one text field. */
export function TextFormSheet({
  name,
  schema,
  defaultValue = '',
  fieldProps,
  successMessage,
  onSubmit,
  ...sheetProps
}: TextFormSheetProps): ReactNode {
  const form = useApiForm({
    schema: z.record(z.string(), schema),
    defaultValues: { [name]: defaultValue },
    onSubmit: async (values) => {
      await onSubmit(values[name] ?? '');
      showSuccessToast(successMessage);
      sheetProps.onClose();
    },
  });
  return (
    <FormSheet {...sheetProps} form={form}>
      <ControlledTextField
        control={form.control}
        name={name}
        autoFocus
        onSubmitEditing={fieldProps.multiline ? undefined : form.submit}
        {...fieldProps}
      />
    </FormSheet>
  );
}
