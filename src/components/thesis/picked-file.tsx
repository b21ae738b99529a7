import { Image } from 'expo-image';
import FileText from 'lucide-react-native/icons/file-text';
import ImageIcon from 'lucide-react-native/icons/image';
import type { ReactNode } from 'react';

import { InsetCard } from '@/components/ui/card';
import { IconTile } from '@/components/ui/icon';
import { RowContent } from '@/components/ui/list-row';
import { describeFile, isImageType, type LocalFile } from '@/lib/files/local-file';

const PREVIEW_STYLE = { height: 140 };

/** Names the file that is about to be uploaded, and previews an image. */
export function PickedFile({ file, action }: { file: LocalFile; action?: ReactNode }): ReactNode {
  const isImage = isImageType(file.type);
  return (
    <InsetCard className="gap-3">
      <RowContent
        title={file.name}
        subtitle={describeFile(file)}
        leading={<IconTile icon={isImage ? ImageIcon : FileText} tone="academic" solid />}
        trailing={action}
      />
      {isImage && file.type !== 'image/heic' && (
        <Image
          source={{ uri: file.uri }}
          accessibilityLabel="Preview"
          contentFit="contain"
          cachePolicy="none"
          style={PREVIEW_STYLE}
        />
      )}
    </InsetCard>
  );
}
