import Paperclip from 'lucide-react-native/icons/paperclip';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { FileSourceSheet } from '@/components/files/file-source-sheet';
import { Button } from '@/components/ui/button';
import { Chip, ChipRow } from '@/components/ui/chip';
import { FormField } from '@/components/ui/form-field';
import { useEntryAttachment } from '@/hooks/use-attachment';
import { useSyncEngine } from '@/hooks/use-sync';
import type { Entry } from '@/lib/api/generated/api.schemas';
import type { LocalFile } from '@/lib/files/local-file';
import { releaseFiles, storeAttachment } from '@/lib/sync/attachment-files';
import type { AttachmentChange } from '@/lib/sync/types';

import { AttachmentCard } from './attachment-card';

interface AttachmentFieldProps {
  /** The entry being edited. A `value` of `keep` leaves its attachment as it is. */
  entry?: Entry;
  value: AttachmentChange;
  onChange: (change: AttachmentChange) => void;
}

/** Picks a photo or PDF and stores it on the device at once, so that it survives a restart. */
export function AttachmentField({ entry, value, onChange }: AttachmentFieldProps): ReactNode {
  const { queue } = useSyncEngine();
  const savedAttachment = useEntryAttachment(entry);
  const [isSheetOpen, setSheetOpen] = useState(false);
  const [errorMessage, setErrorMessage] = useState<string>();
  const pickedFile = typeof value === 'object' ? value : null;
  const attachment = value === 'keep' ? savedAttachment : pickedFile;

  function changeAttachment(change: AttachmentChange): void {
    setErrorMessage(undefined);
    onChange(change);
    if (pickedFile) releaseFiles([pickedFile.id], queue.items);
  }

  function storePickedFile(file: LocalFile): void {
    storeAttachment(queue.userId, file).then(changeAttachment, (error: Error) =>
      setErrorMessage(error.message),
    );
  }

  return (
    <FormField
      label="Attachment"
      optional
      hint="Leave out the patient’s name, face and hospital number."
      error={errorMessage}
    >
      {attachment ? (
        <AttachmentCard attachment={attachment}>
          <View className="flex-row flex-wrap justify-between px-1">
            <Button
              variant="ghost"
              size="small"
              icon={RefreshCw}
              label="Replace"
              accessibilityLabel="Replace attachment"
              onPress={() => setSheetOpen(true)}
            />
            <Button
              variant="ghost"
              size="small"
              tone="destructive"
              icon={X}
              label="Remove"
              accessibilityLabel="Remove attachment"
              onPress={() => changeAttachment(savedAttachment ? 'remove' : 'keep')}
            />
          </View>
        </AttachmentCard>
      ) : (
        <ChipRow>
          <Chip icon={Paperclip} label="Add a photo or PDF" onPress={() => setSheetOpen(true)} />
        </ChipRow>
      )}
      <FileSourceSheet
        open={isSheetOpen}
        title="Add an attachment"
        pickerId={`attachment:${queue.userId}:${entry?.id ?? 'new'}`}
        onPick={storePickedFile}
        onClose={() => setSheetOpen(false)}
      />
    </FormField>
  );
}
