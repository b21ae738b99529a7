import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import { useState, type ReactNode } from 'react';

import { ConfirmDialog } from '@/components/ui/confirm-dialog';
import { IconButton } from '@/components/ui/icon-button';
import { useSpreadsheetDownload } from '@/hooks/use-spreadsheet-download';
import { exportComplianceReport } from '@/lib/api/generated/exports';
import { getToday } from '@/lib/dates';

export function ComplianceReportButton(): ReactNode {
  const download = useSpreadsheetDownload(`Compliance ${getToday()}`, exportComplianceReport);
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const closeDialog = (): void => setIsDialogOpen(false);
  return (
    <>
      <IconButton
        icon={FileSpreadsheet}
        label="Compliance report"
        onPress={() => setIsDialogOpen(true)}
      />
      <ConfirmDialog
        open={isDialogOpen}
        title="Compliance report"
        message="A spreadsheet for inspections, with each resident’s weeks logged, sign-offs, appraisals, progress and exam readiness."
        confirmLabel="Download"
        loading={download.isPending}
        onConfirm={() => download.mutate(undefined, { onSettled: closeDialog })}
        onCancel={closeDialog}
      />
    </>
  );
}
