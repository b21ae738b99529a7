import { Image } from 'expo-image';
import FileText from 'lucide-react-native/icons/file-text';
import ImageIcon from 'lucide-react-native/icons/image';
import Maximize2 from 'lucide-react-native/icons/maximize-2';
import { useState, type ReactNode } from 'react';

import { ImageViewer } from '@/components/files/image-viewer';
import { Icon, IconTile } from '@/components/ui/icon';
import { ListGroup } from '@/components/ui/list-group';
import { ListRow } from '@/components/ui/list-row';
import { Skeleton } from '@/components/ui/skeleton';
import { useAttachmentFile, type Attachment } from '@/hooks/use-attachment';
import { useOnline } from '@/hooks/use-online';
import { openFile } from '@/lib/files/device-files';
import { describeFile, isImageType } from '@/lib/files/local-file';
import { getTransferMessage } from '@/lib/files/transfer';
import { showErrorToast } from '@/lib/toast';

const PREVIEW_STYLE = { height: 176, borderRadius: 14 };

interface AttachmentCardProps {
  attachment: Attachment;
  /** A second row, for the form's buttons. */
  children?: ReactNode;
}

/** Names a file and previews an image. Pressing it opens the file on the whole screen. */
export function AttachmentCard({ attachment, children }: AttachmentCardProps): ReactNode {
  const { data: file, isFetching, isError, refetch } = useAttachmentFile(attachment);
  const [isViewerOpen, setViewerOpen] = useState(false);
  const [undecodableUri, setUndecodableUri] = useState<string>();
  const needsConnection = !useOnline() && !file && 'entryId' in attachment;
  const isImage = isImageType(attachment.type);

  // Some devices cannot decode HEIC. The server converts it to JPG.
  const isUndecodable = file !== undefined && file.uri === undecodableUri;

  function getSubtitle(): string {
    if (needsConnection) return 'Needs a connection to open';
    if (isUndecodable) return 'No preview on this device';
    if (isFetching) return 'Loading…';
    return isError ? 'Couldn’t load it. Tap to retry.' : describeFile(attachment);
  }

  async function openAttachment(): Promise<void> {
    if (needsConnection) return showErrorToast('This file needs a connection to open.');
    try {
      const loadedFile = file ?? (await refetch({ throwOnError: true })).data;
      if (isImage) setViewerOpen(true);
      else if (loadedFile) await openFile(loadedFile);
    } catch (error) {
      showErrorToast('Couldn’t open the file', getTransferMessage(error));
    }
  }

  return (
    <>
      <ListGroup>
        <ListRow
          title={attachment.name}
          subtitle={getSubtitle()}
          leading={<IconTile icon={isImage ? ImageIcon : FileText} />}
          trailing={!isUndecodable && <Icon icon={Maximize2} tone="muted" size={18} />}
          disabled={isFetching && !isImage}
          onPress={isUndecodable ? undefined : openAttachment}
        >
          {isImage && file && !isUndecodable && (
            <Image
              source={{ uri: file.uri }}
              accessibilityLabel=""
              onError={() => setUndecodableUri(file.uri)}
              cachePolicy="none"
              contentFit="contain"
              style={PREVIEW_STYLE}
            />
          )}
          {isImage && isFetching && !needsConnection && <Skeleton className="h-44 rounded-field" />}
        </ListRow>
        {children}
      </ListGroup>
      {isViewerOpen && file && <ImageViewer file={file} onClose={() => setViewerOpen(false)} />}
    </>
  );
}
