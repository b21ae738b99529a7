import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import type { ReactNode } from 'react';

import { Button } from '@/components/ui/button';
import { useSpreadsheetDownload } from '@/hooks/use-spreadsheet-download';
import { exportComplianceReport, exportRecords } from '@/lib/api/generated/exports';
import { getToday } from '@/lib/dates';

interface SpreadsheetButtonProps {
  label: string;
  fileName: string;
  request: typeof exportRecords;
}

function SpreadsheetButton({ label, fileName, request }: SpreadsheetButtonProps): ReactNode {
  const download = useSpreadsheetDownload(`${fileName} ${getToday()}`, request);
  return (
    <Button
      variant="secondary"
      icon={FileSpreadsheet}
      label={label}
      loading={download.isPending}
      onPress={() => download.mutate()}
    />
  );
}

export function RecordsButton(): ReactNode {
  return (
    <SpreadsheetButton
      label="All my records as a spreadsheet"
      fileName="Logbook records"
      request={exportRecords}
    />
  );
}

export function ComplianceReportButton(): ReactNode {
  return (
    <SpreadsheetButton
      label="Download compliance report"
      fileName="Compliance report"
      request={exportComplianceReport}
    />
  );
}
