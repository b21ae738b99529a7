import { memo, type ReactNode } from 'react';
import { FormProvider, type UseFormReturn } from 'react-hook-form';

import type { EntryValues } from '@/lib/entries/form-values';
import type { LocalEntry } from '@/lib/sync/types';

import { ActivityFields } from './activity-fields';
import { DetailFields } from './detail-fields';
import { EntryDateField } from './entry-date-field';
import type { ModuleProps } from './use-competency-link';

interface EntryFormFieldsProps extends ModuleProps {
  form: UseFormReturn<EntryValues>;
  entry?: LocalEntry;
  weekStart?: string;
}

/**
 * Memoised, because a new `formState` in the context would render every field. The context's
 * `formState` is therefore stale: a field reads its state through `control`.
 */
export const EntryFormFields = memo(function EntryFormFields({
  form,
  entry,
  weekStart,
  ...moduleProps
}: EntryFormFieldsProps): ReactNode {
  return (
    <FormProvider {...form}>
      <ActivityFields {...moduleProps} />
      <EntryDateField weekStart={weekStart} />
      <DetailFields entry={entry} />
    </FormProvider>
  );
});
