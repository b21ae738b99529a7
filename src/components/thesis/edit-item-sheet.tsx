import type { ReactNode } from 'react';

import { Button } from '@/components/ui/button';
import { ControlledSelectField, ControlledTextField } from '@/components/ui/controlled-fields';
import { FormError } from '@/components/ui/form-error';
import { Sheet } from '@/components/ui/sheet';
import { useApiForm } from '@/hooks/use-api-form';
import type { ThesisItem } from '@/lib/api/generated/api.schemas';
import { updateThesisItem } from '@/lib/api/generated/thesis-items';
import { CATEGORY_OPTIONS } from '@/lib/thesis/categories';
import { itemDetailsSchema } from '@/lib/thesis/form-schemas';
import { showSuccessToast } from '@/lib/toast';

interface EditItemSheetProps {
  item: ThesisItem;
  onClose: () => void;
}

export function EditItemSheet({ item, onClose }: EditItemSheetProps): ReactNode {
  const form = useApiForm({
    schema: itemDetailsSchema,
    defaultValues: { category: item.category, title: item.title },
    onSubmit: async (details) => {
      await updateThesisItem(item.id, details);
      showSuccessToast('Changes saved');
      onClose();
    },
  });
  return (
    <Sheet
      open
      title="Edit item"
      dirty={form.formState.isDirty}
      onClose={onClose}
      footer={<Button label="Save" loading={form.isSubmitting} onPress={form.submit} />}
    >
      <ControlledSelectField
        control={form.control}
        name="category"
        label="Category"
        options={CATEGORY_OPTIONS}
      />
      <ControlledTextField
        control={form.control}
        name="title"
        label="Title"
        returnKeyType="done"
        onSubmitEditing={form.submit}
      />
      <FormError form={form} />
    </Sheet>
  );
}
