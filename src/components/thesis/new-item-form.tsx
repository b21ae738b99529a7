import Upload from 'lucide-react-native/icons/upload';
import { useEffect, type ReactNode } from 'react';
import { useController, useWatch } from 'react-hook-form';

import { TransferProgress } from '@/components/files/transfer-progress';
import { goBack } from '@/components/navigation/go-back';
import { StackScreen } from '@/components/navigation/stack-screen';
import { Button } from '@/components/ui/button';
import { ControlledSelectField, ControlledTextField } from '@/components/ui/controlled-fields';
import { FormError } from '@/components/ui/form-error';
import { OfflineNotice } from '@/components/ui/offline-notice';
import { useDiscardGuard } from '@/components/ui/use-discard-guard';
import { useApiForm } from '@/hooks/use-api-form';
import { useThesisItemUpload } from '@/hooks/use-thesis-item-upload';
import type { ThesisCategory } from '@/lib/api/generated/api.schemas';
import { CATEGORY_OPTIONS, getDefaultTitle } from '@/lib/thesis/categories';
import { newItemSchema } from '@/lib/thesis/form-schemas';
import { showSuccessToast } from '@/lib/toast';

import { FileField } from './file-field';

export function NewItemForm({ initialCategory }: { initialCategory?: ThesisCategory }): ReactNode {
  const { progress, uploadItem, cancelUpload } = useThesisItemUpload();
  const form = useApiForm({
    schema: newItemSchema,
    defaultValues: {
      category: initialCategory,
      title: getDefaultTitle(initialCategory),
      file: undefined,
    },
    onSubmit: async (values) => {
      if (await uploadItem(values)) leaveScreen();
    },
  });
  const { control, getValues, setValue, isSubmitting } = form;
  const { discardDialog, disableGuard } = useDiscardGuard(form.isDirty);
  const { field: fileField, fieldState: fileState } = useController({ control, name: 'file' });
  const category = useWatch({ control, name: 'category' });

  // The title follows the category until the user types their own.
  useEffect(() => {
    const title = getValues('title');
    const isDefaultTitle = CATEGORY_OPTIONS.some(({ value }) => getDefaultTitle(value) === title);
    const defaultTitle = getDefaultTitle(category);
    if (isDefaultTitle) setValue('title', defaultTitle, { shouldValidate: defaultTitle !== '' });
  }, [category, getValues, setValue]);

  function leaveScreen(): void {
    showSuccessToast('Uploaded for review');
    disableGuard();
    goBack();
  }

  return (
    <StackScreen
      title="Upload an item"
      backButton="close"
      footer={
        isSubmitting ? (
          <TransferProgress label="Uploading" progress={progress} onCancel={cancelUpload} />
        ) : (
          <>
            <FormError form={form} />
            <Button icon={Upload} label="Upload for review" onPress={form.submit} />
          </>
        )
      }
    >
      <OfflineNotice feature="Uploading" />
      <FileField
        file={fileField.value}
        error={fileState.error?.message}
        disabled={isSubmitting}
        onChange={fileField.onChange}
      />
      <ControlledSelectField
        control={control}
        name="category"
        label="Category"
        options={CATEGORY_OPTIONS}
        disabled={isSubmitting}
      />
      <ControlledTextField
        control={control}
        name="title"
        label="Title"
        hint="As it should appear in your printed logbook."
        returnKeyType="done"
        editable={!isSubmitting}
      />
      {discardDialog}
    </StackScreen>
  );
}
