import type { ReactNode } from 'react';

import { goBack } from '@/components/navigation/go-back';
import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import type { ImportState } from '@/hooks/use-import';
import type { ImportReport } from '@/lib/api/generated/api.schemas';
import { getTransferMessage } from '@/lib/files/transfer';
import { countRows } from '@/lib/imports/report';
import { formatCount } from '@/lib/text';
import { showSuccessToast } from '@/lib/toast';

import type { ImportWording } from './import-summary';

interface ImportFooterProps extends Pick<ImportState, 'confirmation'> {
  report: ImportReport;
  wording: ImportWording;
}

export function ImportFooter({ report, wording, confirmation }: ImportFooterProps): ReactNode {
  const changeCount = countRows(report, 'added', 'updated');
  if (confirmation.isSuccess) return <Button label="Done" onPress={goBack} />;
  if (changeCount === 0) {
    return (
      <>
        <Banner tone="muted" message="There is nothing new to import." />
        <Button variant="secondary" label="Done" onPress={goBack} />
      </>
    );
  }
  return (
    <>
      {confirmation.error && (
        <Banner tone="destructive" message={getTransferMessage(confirmation.error)} />
      )}
      <Button
        label={`Import ${formatCount(changeCount, ...wording.nouns)}`}
        loading={confirmation.isPending}
        onPress={() =>
          confirmation.mutate(undefined, { onSuccess: () => showSuccessToast('Import complete') })
        }
      />
    </>
  );
}
