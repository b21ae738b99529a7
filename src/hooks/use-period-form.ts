import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';

import type { PeriodKind } from '@/lib/postings';
import { isRejectedCreation } from '@/lib/sync/overlay';
import { createPeriodHeader } from '@/lib/sync/period-writes';
import type { LocalPeriod, PeriodContent } from '@/lib/sync/types';
import { createPeriodSchema, type PeriodValues } from '@/lib/validation';

import { useAccount } from './use-account';
import { usePeriods, usePeriodWrites } from './use-periods';
import { useSaveOnce } from './use-save-once';

const BLANK_VALUES = {
  district: '',
  facility: '',
  supervisor_name: '',
  unit: '',
  start_date: '',
  end_date: '',
  notes: '',
};

interface PeriodFormState {
  form: UseFormReturn<PeriodValues>;
  saveError: string | null;
  saveForm: (onSaved: () => void) => Promise<void>;
}

function buildContent({
  kind,
  unit,
  district,
  facility,
  supervisor_name,
  ...sharedFields
}: PeriodValues): PeriodContent {
  return kind === 'drp'
    ? { ...sharedFields, district, facility, supervisor_name }
    : { ...sharedFields, kind, unit };
}

/** `basePeriod` is the edited record as it was when the form opened. The form saves at most once. */
export function usePeriodForm(kind: PeriodKind, basePeriod?: LocalPeriod): PeriodFormState {
  const account = useAccount();
  const { savePeriod } = usePeriodWrites();
  const [header] = useState(() => basePeriod ?? createPeriodHeader(account.id));
  const { saveError, saveOnce } = useSaveOnce();

  const otherPostings = (usePeriods().data ?? []).flatMap((period) =>
    'kind' in period || period.id === header.id || isRejectedCreation(period) ? [] : [period],
  );
  const form = useForm<PeriodValues>({
    resolver: zodResolver(createPeriodSchema(otherPostings)),
    defaultValues: { ...BLANK_VALUES, ...basePeriod, kind },
  });

  function saveValues(values: PeriodValues, onSaved: () => void): Promise<void> {
    return saveOnce(async () => {
      await savePeriod(header, buildContent(values));
      onSaved();
    });
  }

  return {
    form,
    saveError,
    saveForm: (onSaved) => form.handleSubmit((values) => saveValues(values, onSaved))(),
  };
}
