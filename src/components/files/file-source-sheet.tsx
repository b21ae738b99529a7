import { openSettings } from 'expo-linking';
import Camera from 'lucide-react-native/icons/camera';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import Images from 'lucide-react-native/icons/images';
import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';

import { Banner } from '@/components/ui/banner';
import { ListGroup } from '@/components/ui/list-group';
import { SettingsRow } from '@/components/ui/list-row';
import { Sheet } from '@/components/ui/sheet';
import { FileError, type LocalFile } from '@/lib/files/local-file';
import {
  CameraPermissionError,
  pickUpload,
  recoverPendingPhoto,
  type FileSource,
} from '@/lib/files/pick-file';
import { UPLOAD_FORMATS_HINT } from '@/lib/files/prepare-upload';
import { showErrorToast } from '@/lib/toast';

const SOURCES = [
  { source: 'documents', icon: FolderOpen, title: 'Choose a file' },
  { source: 'photos', icon: Images, title: 'Choose a photo' },
  { source: 'camera', icon: Camera, title: 'Take a photo' },
] as const;

function getPickerMessage(error: unknown): string {
  return error instanceof FileError ? error.message : 'That file couldn’t be read. Try again.';
}

interface FileSourceSheetProps {
  open: boolean;
  title: string;
  /** Names the field, so that it gets its photo back after Android restarts the app. */
  pickerId: string;
  onPick: (file: LocalFile) => void;
  onClose: () => void;
}

/** Picks a file that is ready to upload. Keep it mounted while closed, to recover a photo. */
export function FileSourceSheet({
  open,
  title,
  pickerId,
  onPick,
  onClose,
}: FileSourceSheetProps): ReactNode {
  const [activeSource, setActiveSource] = useState<FileSource | null>(null);
  const [error, setError] = useState<unknown>(null);

  const handleRecoveredPhoto = useEffectEvent(onPick);
  useEffect(() => {
    recoverPendingPhoto(pickerId).then(
      (photo) => photo && handleRecoveredPhoto(photo),
      (recoveryError: unknown) => showErrorToast(getPickerMessage(recoveryError)),
    );
  }, [pickerId]);

  function closeSheet(): void {
    setError(null);
    onClose();
  }

  function requestClose(): void {
    // Otherwise the form could be submitted without the file that is being prepared.
    if (activeSource === null) closeSheet();
  }

  // The sheet stays open under the picker: iOS presents nothing while a modal is closing.
  async function pickFrom(source: FileSource): Promise<void> {
    setError(null);
    setActiveSource(source);
    try {
      const file = await pickUpload(source, pickerId);
      if (file) {
        closeSheet();
        onPick(file);
      }
    } catch (pickerError) {
      setError(pickerError);
    }
    setActiveSource(null);
  }

  return (
    <Sheet open={open} title={title} subtitle={UPLOAD_FORMATS_HINT} onClose={requestClose}>
      {error !== null && (
        <Banner
          tone="destructive"
          message={getPickerMessage(error)}
          action={
            error instanceof CameraPermissionError
              ? { label: 'Open Settings', onPress: () => void openSettings() }
              : undefined
          }
        />
      )}
      <ListGroup>
        {SOURCES.map(({ source, ...row }) => (
          <SettingsRow
            key={source}
            {...row}
            value={source === activeSource ? 'Preparing…' : undefined}
            disabled={activeSource !== null}
            onPress={() => void pickFrom(source)}
          />
        ))}
      </ListGroup>
    </Sheet>
  );
}
