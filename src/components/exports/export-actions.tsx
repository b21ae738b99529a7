import FileDown from 'lucide-react-native/icons/file-down';
import Share2 from 'lucide-react-native/icons/share-2';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { TransferProgress } from '@/components/files/transfer-progress';
import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { OfflineNotice } from '@/components/ui/offline-notice';
import { useAccount } from '@/hooks/use-account';
import { usePdfExport } from '@/hooks/use-exports';
import { useOnline } from '@/hooks/use-online';
import type { ExportOptionsRequest } from '@/lib/api/generated/api.schemas';
import { describeFile } from '@/lib/files/local-file';
import { getTransferMessage } from '@/lib/files/transfer';

interface ExportActionsProps {
  residentName: string;
  options: ExportOptionsRequest;
}

export function ExportActions({ residentName, options }: ExportActionsProps): ReactNode {
  const { mutation, sharing, progress, cancelExport } = usePdfExport(residentName);
  const isOnline = useOnline();
  const isApproved = useAccount().approved_at !== null;
  const file = mutation.data;
  const error = mutation.error ?? sharing.error;

  if (!isApproved) {
    return <Banner message="You can export the PDF once your college has approved your profile." />;
  }
  if (mutation.isPending && progress > 0) {
    return <TransferProgress label="Downloading" progress={progress} onCancel={cancelExport} />;
  }
  if (mutation.isPending) {
    return (
      <View className="flex-row gap-2.5">
        <Button variant="secondary" label="Cancel" onPress={cancelExport} />
        <Button label="Building the logbook" loading className="flex-1" />
      </View>
    );
  }
  return (
    <>
      <OfflineNotice feature="Export" />
      {isOnline && error && <Banner tone="destructive" message={getTransferMessage(error)} />}
      {file && (
        <Banner
          tone="success"
          icon={Share2}
          message={`Last export: ${describeFile(file)}`}
          action={{ label: 'Share or save', onPress: () => sharing.mutate(file) }}
        />
      )}
      <Button
        label="Export PDF"
        icon={FileDown}
        disabled={!isOnline || options.sections?.length === 0}
        onPress={() => mutation.mutate(options)}
      />
    </>
  );
}
