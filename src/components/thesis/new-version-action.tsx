import Upload from 'lucide-react-native/icons/upload';
import { useState, type ReactNode } from 'react';

import { FileSourceSheet } from '@/components/files/file-source-sheet';
import { Button } from '@/components/ui/button';
import { ConfirmDialog } from '@/components/ui/confirm-dialog';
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
      {pickedFile && (
        <ConfirmDialog
          open
          title={`Upload as version ${item.version + 1}?`}
          message={
            item.status === 'accepted'
              ? 'This item is already accepted. With a new version it must be accepted again.'
              : 'Your guide reviews this version next. Earlier versions are kept.'
          }
          confirmLabel="Upload"
          onConfirm={() => startUpload(pickedFile)}
          onCancel={() => setPickedFile(null)}
        >
          <PickedFile file={pickedFile} />
        </ConfirmDialog>
      )}
    </>
  );
}
