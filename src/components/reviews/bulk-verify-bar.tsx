import BadgeCheck from 'lucide-react-native/icons/badge-check';
import { useState, type ReactNode } from 'react';

import { Button } from '@/components/ui/button';
import { ConfirmDialog } from '@/components/ui/confirm-dialog';
import { FormField } from '@/components/ui/form-field';
import { OfflineNotice } from '@/components/ui/offline-notice';
import { ScorePicker } from '@/components/ui/segmented-control';
import { useOnline } from '@/hooks/use-online';
import { useBulkVerification } from '@/hooks/use-reviews';
import type {
  BulkVerificationResult,
  ChangedEntry,
  EntryRevisionRequest,
} from '@/lib/api/generated/api.schemas';
import { describeScore } from '@/lib/reviews/feedback';
import { formatCount } from '@/lib/text';
import { showSuccessToast } from '@/lib/toast';

function showResult({
  verified_count: entryCount,
  done_month_count: monthCount,
}: BulkVerificationResult): void {
  if (entryCount === 0) return;
  showSuccessToast(
    `${formatCount(entryCount, 'entry', 'entries')} verified`,
    monthCount > 0 ? `That completes ${formatCount(monthCount, 'month')}.` : undefined,
  );
}

interface BulkVerifyBarProps {
  entries: EntryRevisionRequest[];
  /** Receives the selected entries that were not verified, because they changed meanwhile. */
  onVerified: (changedEntries: ChangedEntry[]) => void;
}

/** The HOD's footer that verifies `entries` with one optional score. */
export function BulkVerifyBar({ entries, onVerified }: BulkVerifyBarProps): ReactNode {
  const isOnline = useOnline();
  const mutation = useBulkVerification();
  const [score, setScore] = useState<number | null>(null);
  const [isDialogOpen, setDialogOpen] = useState(false);
  const countText = formatCount(entries.length, 'entry', 'entries');

  function closeDialog(): void {
    setDialogOpen(false);
    mutation.reset();
  }

  function handleSuccess(result: BulkVerificationResult): void {
    closeDialog();
    setScore(null);
    showResult(result);
    onVerified(result.changed_entries);
  }

  return (
    <>
      <OfflineNotice feature="Verification" />
      <FormField
        label="Score"
        labelDetail={score ? describeScore(score) : undefined}
        optional={!score}
      >
        <ScorePicker
          label="Score for the selected entries"
          value={score}
          onChange={(pressed) => setScore(pressed === score ? null : pressed)}
        />
      </FormField>
      <Button
        icon={BadgeCheck}
        label={entries.length > 0 ? `Verify ${countText}` : 'Select entries to verify'}
        disabled={!isOnline || entries.length === 0}
        onPress={() => setDialogOpen(true)}
      />
      <ConfirmDialog
        open={isDialogOpen}
        title={`Verify ${countText}?`}
        message={`Each is locked under your name, ${score ? `with a score of ${score}` : 'without a score'}. Its history shows that it was verified in bulk.`}
        confirmLabel="Verify"
        loading={mutation.isPending}
        error={mutation.error?.message}
        onConfirm={() => mutation.mutate({ entries, score }, { onSuccess: handleSuccess })}
        onCancel={closeDialog}
      />
    </>
  );
}
