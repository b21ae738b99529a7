import FileUp from 'lucide-react-native/icons/file-up';
import { useState, type ReactNode } from 'react';
import { Keyboard, Pressable } from 'react-native';

import { FileSourceSheet } from '@/components/files/file-source-sheet';
import { Button } from '@/components/ui/button';
import { FormField } from '@/components/ui/form-field';
import { IconTile } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { useAccount } from '@/hooks/use-account';
import { mergeClassNames } from '@/lib/class-names';
import type { LocalFile } from '@/lib/files/local-file';
import { UPLOAD_FORMATS_HINT } from '@/lib/files/prepare-upload';

import { PickedFile } from './picked-file';

interface FileFieldProps {
  file: LocalFile | undefined;
  error?: string;
  disabled: boolean;
  onChange: (file: LocalFile) => void;
}

export function FileField({ file, error, disabled, onChange }: FileFieldProps): ReactNode {
  const account = useAccount();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function openSheet(): void {
    Keyboard.dismiss();
    setIsSheetOpen(true);
  }

  return (
    <FormField label="File" error={error}>
      {file ? (
        <PickedFile
          file={file}
          action={
            <Button
              variant="link"
              size="small"
              label="Replace"
              disabled={disabled}
              onPress={openSheet}
            />
          }
        />
      ) : (
        <Pressable
          role="button"
          onPress={openSheet}
          className={mergeClassNames(
            'items-center gap-0.5 rounded-card border-[1.5px] border-dashed bg-card px-4 py-6 active:opacity-70',
            error ? 'border-destructive' : 'border-primary/50',
          )}
        >
          <IconTile icon={FileUp} size="large" />
          <Text variant="rowTitle" tone="primary" className="pt-2 text-center">
            Add a file or photo
          </Text>
          <Text variant="secondary" className="text-center">
            {UPLOAD_FORMATS_HINT}
          </Text>
        </Pressable>
      )}
      <FileSourceSheet
        open={isSheetOpen}
        title="Add a file or photo"
        pickerId={`thesis-item:${account.id}`}
        onPick={onChange}
        onClose={() => setIsSheetOpen(false)}
      />
    </FormField>
  );
}
