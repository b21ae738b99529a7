import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { TransferProgress } from '@/components/files/transfer-progress';
import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import type { ThesisItem } from '@/lib/api/generated/api.schemas';
import {
  cancelVersionUpload,
  uploadVersion,
  type VersionUpload,
} from '@/lib/thesis/version-uploads';

interface VersionUploadStatusProps {
  item: ThesisItem;
  upload: VersionUpload;
}

export function VersionUploadStatus({ item, upload }: VersionUploadStatusProps): ReactNode {
  const cancelUpload = (): void => cancelVersionUpload(item.id);
  if (!upload.failure) {
    const label = `Uploading version ${item.version + 1}`;
    return <TransferProgress label={label} progress={upload.progress} onCancel={cancelUpload} />;
  }
  return (
    <View className="gap-2.5">
      <Banner tone="destructive" message={upload.failure.message} />
      <View className="flex-row flex-wrap gap-2.5">
        <Button
          variant="secondary"
          size="small"
          label="Dismiss"
          onPress={cancelUpload}
          className="grow"
        />
        {upload.failure.canRetry && (
          <Button
            size="small"
            icon={RefreshCw}
            label="Retry upload"
            onPress={() => uploadVersion(item.id, upload.file, upload.mutationId)}
            className="grow"
          />
        )}
      </View>
    </View>
  );
}
