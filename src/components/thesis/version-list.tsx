import FileText from 'lucide-react-native/icons/file-text';
import ImageIcon from 'lucide-react-native/icons/image';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { ImageViewer } from '@/components/files/image-viewer';
import { TransferProgress } from '@/components/files/transfer-progress';
import { IconTile } from '@/components/ui/icon';
import { ListGroup } from '@/components/ui/list-group';
import { ListRow } from '@/components/ui/list-row';
import { Text } from '@/components/ui/text';
import { useFileOpener } from '@/hooks/use-file-opener';
import type { ThesisItem, ThesisVersion } from '@/lib/api/generated/api.schemas';
import { downloadThesisVersion } from '@/lib/api/generated/thesis-items';
import { formatTimestamp } from '@/lib/dates';
import { formatFileSize, isImageType } from '@/lib/files/local-file';

interface VersionListProps {
  item: ThesisItem;
  versions: ThesisVersion[];
  onOpen?: (versionNumber: number) => void;
}

export function VersionList({ item, versions, onOpen }: VersionListProps): ReactNode {
  const { download, image, openRemoteFile, cancelDownload, closeImage } = useFileOpener();

  function openVersion({ id, number, file_name: name, content_type: type }: ThesisVersion): void {
    onOpen?.(number);
    void openRemoteFile({
      id,
      name,
      type,
      request: (config) => downloadThesisVersion(item.id, number, config),
    });
  }

  return (
    <>
      <ListGroup>
        {versions.map((version) => (
          <View key={version.id}>
            <ListRow
              title={version.file_name}
              subtitle={`Version ${version.number} · ${formatFileSize(version.size)}\n${formatTimestamp(version.created_at)}`}
              leading={
                <IconTile
                  icon={isImageType(version.content_type) ? ImageIcon : FileText}
                  tone={version.number === item.version ? 'academic' : 'muted'}
                />
              }
              trailing={
                <Text variant="label" tone="primary">
                  Open
                </Text>
              }
              onPress={() => openVersion(version)}
            />
            {download?.id === version.id && (
              <View className="px-3.5 pb-3.5">
                <TransferProgress
                  label="Downloading"
                  progress={download.progress}
                  onCancel={cancelDownload}
                />
              </View>
            )}
          </View>
        ))}
      </ListGroup>
      {image && <ImageViewer file={image} onClose={closeImage} />}
    </>
  );
}
