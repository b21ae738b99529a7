import type { UseFormReturn } from 'react-hook-form';

import type { Appraisal, ResidentQuarter } from '@/lib/api/generated/api.schemas';
import { createAppraisal, updateAppraisal } from '@/lib/api/generated/appraisals';
import { appraisalSchema, type AppraisalValues } from '@/lib/validation';

import { useApiForm, type FormSubmission } from './use-api-form';
import { useMutationIds } from './use-mutation-ids';

interface AppraisalFormOptions {
  row: ResidentQuarter;
  onSaved: (appraisal: Appraisal) => void;
}

/** Creates the quarter's appraisal or updates its draft, with the form's `status` value. */
export function useAppraisalForm({
  row,
  onSaved,
}: AppraisalFormOptions): UseFormReturn<AppraisalValues, unknown, AppraisalValues> &
  FormSubmission {
  const { resident, quarter, appraisal } = row;
  const getMutationId = useMutationIds();

  function saveAppraisal(values: AppraisalValues): Promise<Appraisal> {
    const content = { ...values, mutation_id: getMutationId(JSON.stringify(values)) };
    if (appraisal) return updateAppraisal(appraisal.id, content);
    return createAppraisal({
      ...content,
      resident_id: resident.id,
      year: quarter.year,
      quarter: quarter.number,
    });
  }

  return useApiForm({
    schema: appraisalSchema,
    defaultValues: {
      status: 'draft',
      knowledge: appraisal?.knowledge ?? null,
      skills: appraisal?.skills ?? null,
      attitude: appraisal?.attitude ?? null,
      communication: appraisal?.communication ?? null,
      aetcom_score: appraisal?.aetcom_score ?? null,
      remarks: appraisal?.remarks ?? '',
    },
    onSubmit: async (values) => onSaved(await saveAppraisal(values)),
  });
}
