import Upload from 'lucide-react-native/icons/upload';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { FileSourceSheet } from '@/components/files/file-source-sheet';
import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import type { ThesisItem } from '@/lib/api/generated/api.schemas';
import type { LocalFile } from '@/lib/files/local-file';
import { uploadVersion, useVersionUploads } from '@/lib/thesis/version-uploads';

import { PickedFile } from './picked-file';
import { VersionUploadStatus } from './version-upload-status';

/** Picks the next version and confirms it, because a single version cannot be deleted. */
export function NewVersionAction({ item }: { item: ThesisItem }): ReactNode {
  const upload = useVersionUploads((uploads) => uploads[item.id]);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const [pickedFile, setPickedFile] = useState<LocalFile | null>(null);
  if (upload) return <VersionUploadStatus item={item} upload={upload} />;

  function startUpload(file: LocalFile): void {
    setPickedFile(null);
    void uploadVersion(item.id, file);
  }

  // The confirmation is no dialog: iOS cannot present one while the source sheet is closing.
  if (pickedFile) {
    return (
      <>
        {item.status === 'accepted' && (
          <Banner tone="warning" message="With a new version, this must be accepted again." />
        )}
        <PickedFile file={pickedFile} />
        <View className="flex-row flex-wrap gap-2.5">
          <Button
            variant="secondary"
            label="Cancel"
            onPress={() => setPickedFile(null)}
            className="grow"
          />
          <Button
            icon={Upload}
            label={`Upload version ${item.version + 1}`}
            onPress={() => startUpload(pickedFile)}
            className="grow"
          />
        </View>
      </>
    );
  }

  return (
    <>
      <Button
        variant={item.status === 'revise' ? 'primary' : 'secondary'}
        icon={Upload}
        label="Upload new version"
        onPress={() => setIsSheetOpen(true)}
      />
      <FileSourceSheet
        open={isSheetOpen}
        title="Upload new version"
        pickerId={`thesis-version:${item.id}`}
        onPick={setPickedFile}
        onClose={() => setIsSheetOpen(false)}
      />
    </>
  );
}
