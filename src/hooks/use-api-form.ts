import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import { useRef } from 'react';
import {
  useForm,
  useFormState,
  type DefaultValues,
  type FieldPath,
  type FieldValues,
  type UseFormReturn,
} from 'react-hook-form';
import type { z } from 'zod';

import { ApiError } from '@/lib/api/errors';

interface ApiFormOptions<Values extends FieldValues, Output> {
  schema: z.ZodType<Output, Values>;
  defaultValues: DefaultValues<Values>;
  onSubmit: (values: Output) => Promise<void>;
}

export interface FormSubmission {
  submit: () => Promise<void>;
  isDirty: boolean;
  isSubmitting: boolean;
  /** The last failure, unless it is already shown beside a field. */
  error: Error | null;
}

/** A form that `onSubmit` sends to the API. The server's field errors appear beside their fields. */
export function useApiForm<Values extends FieldValues, Output>({
  schema,
  defaultValues,
  onSubmit,
}: ApiFormOptions<Values, Output>): UseFormReturn<Values, unknown, Output> & FormSubmission {
  const form = useForm<Values, unknown, Output>({ resolver: zodResolver(schema), defaultValues });
  const { isDirty } = useFormState({ control: form.control });
  // A second tap can arrive before the button renders as disabled.
  const isRequestPending = useRef(false);

  function isFieldName(name: string): name is FieldPath<Values> {
    return name in form.getValues();
  }

  function getFieldErrors(error: Error | null): { name: FieldPath<Values>; message: string }[] {
    const fields = error instanceof ApiError ? Object.entries(error.fields) : [];
    return fields.flatMap(([name, message]) => (isFieldName(name) ? [{ name, message }] : []));
  }

  const mutation = useMutation({
    mutationFn: onSubmit,
    onError: (error) => {
      getFieldErrors(error).forEach(({ name, message }, index) => {
        form.setError(name, { message }, { shouldFocus: index === 0 });
      });
    },
    onSettled: () => {
      isRequestPending.current = false;
    },
  });

  function sendValues(values: Output): void {
    if (isRequestPending.current) return;
    isRequestPending.current = true;
    mutation.mutate(values);
  }

  return {
    ...form,
    submit: () => form.handleSubmit(sendValues)(),
    isDirty,
    isSubmitting: mutation.isPending,
    error: getFieldErrors(mutation.error).length > 0 ? null : mutation.error,
  };
}
