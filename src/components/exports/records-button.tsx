import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import type { ReactNode } from 'react';

import { Button } from '@/components/ui/button';
import { useSpreadsheetDownload } from '@/hooks/use-spreadsheet-download';
import { exportRecords } from '@/lib/api/generated/exports';
import { getToday } from '@/lib/dates';

export function RecordsButton(): ReactNode {
  const download = useSpreadsheetDownload(`Logbook records ${getToday()}`, exportRecords);
  return (
    <Button
      variant="secondary"
      icon={FileSpreadsheet}
      label="All my records as a spreadsheet"
      loading={download.isPending}
      onPress={() => download.mutate()}
    />
  );
}
