import { useEffect, useState, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { View } from 'react-native';

import { goBack } from '@/components/navigation/go-back';
import { StackScreen } from '@/components/navigation/stack-screen';
import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { ConfirmDialog } from '@/components/ui/confirm-dialog';
import { ControlledSegmentedField, ControlledTextField } from '@/components/ui/controlled-fields';
import { FormError } from '@/components/ui/form-error';
import { SCORE_OPTIONS } from '@/components/ui/segmented-control';
import { Text } from '@/components/ui/text';
import { useDiscardGuard } from '@/components/ui/use-discard-guard';
import { useAppraisalForm } from '@/hooks/use-appraisal-form';
import { ApiError } from '@/lib/api/errors';
import type { QuarterDetail } from '@/lib/api/generated/api.schemas';
import { describeEarlierQuarter, formatQuarter } from '@/lib/appraisals/quarters';
import { SCORE_LABELS, SCORE_NAMES, type AppraisalScores } from '@/lib/appraisals/scores';
import { showSuccessToast } from '@/lib/toast';

import { AppraisalBadge } from './appraisal-badge';
import { QuarterFigures } from './quarter-figures';
import { ScoreList } from './score-list';

interface AppraisalFormProps {
  detail: QuarterDetail;
  /** Reloads `detail` after the server reports an appraisal that the form did not know. */
  onDuplicate: () => unknown;
}

export function AppraisalForm({ detail, onDuplicate }: AppraisalFormProps): ReactNode {
  const { resident_quarter: row, previous_appraisal: previous } = detail;
  const [unconfirmedScores, setUnconfirmedScores] = useState<AppraisalScores | null>(null);
  const form = useAppraisalForm({
    row,
    onSaved: (appraisal) => {
      const message = appraisal.status === 'draft' ? 'Draft saved' : 'Appraisal submitted';
      showSuccessToast(message, row.resident.full_name);
      disableGuard();
      goBack();
    },
  });
  const { discardDialog, disableGuard } = useDiscardGuard(form.isDirty);
  const status = useWatch({ control: form.control, name: 'status' });
  const isDuplicate = form.error instanceof ApiError && form.error.code === 'duplicate_appraisal';

  useEffect(() => {
    if (isDuplicate) onDuplicate();
  }, [isDuplicate, onDuplicate]);

  async function saveDraft(): Promise<void> {
    form.setValue('status', 'draft');
    await form.submit();
  }

  async function requestConfirmation(): Promise<void> {
    form.setValue('status', 'submitted');
    await form.handleSubmit((values) => setUnconfirmedScores(values))();
  }

  async function submitAppraisal(): Promise<void> {
    setUnconfirmedScores(null);
    await form.submit();
  }

  return (
    <StackScreen
      title="Quarterly appraisal"
      actions={<AppraisalBadge row={row} />}
      footer={
        <>
          <FormError form={form} />
          {isDuplicate && row.appraisal?.status === 'draft' && (
            <Banner message="Saving again replaces that draft with what you see here." />
          )}
          <View className="flex-row flex-wrap gap-2.5">
            <Button
              variant="secondary"
              label="Save draft"
              loading={form.isSubmitting && status === 'draft'}
              disabled={form.isSubmitting}
              onPress={saveDraft}
              className="grow"
            />
            <Button
              label="Submit appraisal"
              loading={form.isSubmitting && status === 'submitted'}
              disabled={form.isSubmitting}
              onPress={requestConfirmation}
              className="grow-[4]"
            />
          </View>
        </>
      }
    >
      <QuarterFigures detail={detail} />
      <Text variant="secondary">1 is well below expectation, 3 meets it and 5 is outstanding.</Text>
      {SCORE_NAMES.map((name) => (
        <ControlledSegmentedField
          key={name}
          control={form.control}
          name={name}
          label={SCORE_LABELS[name]}
          labelDetail={
            previous
              ? `${describeEarlierQuarter(previous, row.quarter)}: ${previous[name]}`
              : undefined
          }
          options={SCORE_OPTIONS}
        />
      ))}
      <ControlledTextField
        control={form.control}
        name="remarks"
        label="Remarks"
        hint="The resident and their guides see the appraisal once you submit it."
        optional
        multiline
      />
      <ConfirmDialog
        open={unconfirmedScores !== null}
        title={`Submit the ${formatQuarter(row.quarter)} appraisal?`}
        message={`${row.resident.full_name} will see it at once. You can’t change it afterwards.`}
        confirmLabel="Submit"
        onConfirm={submitAppraisal}
        onCancel={() => setUnconfirmedScores(null)}
      >
        {unconfirmedScores && <ScoreList scores={unconfirmedScores} />}
      </ConfirmDialog>
      {discardDialog}
    </StackScreen>
  );
}
