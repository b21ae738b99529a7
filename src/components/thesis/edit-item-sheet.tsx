import type { ReactNode } from 'react';

import { ControlledSelectField, ControlledTextField } from '@/components/ui/controlled-fields';
import { FormSheet } from '@/components/ui/form-sheet';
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
    <FormSheet title="Edit item" form={form} submitLabel="Save" onClose={onClose}>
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
    </FormSheet>
  );
}
