import type { ReactNode } from 'react';
import { Controller } from 'react-hook-form';
import { View } from 'react-native';

import { goBack } from '@/components/navigation/go-back';
import { StackScreen } from '@/components/navigation/stack-screen';
import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { CheckboxRow } from '@/components/ui/checkbox-row';
import { ControlledSelectField, ControlledTextField } from '@/components/ui/controlled-fields';
import { FormError } from '@/components/ui/form-error';
import { ListGroup } from '@/components/ui/list-group';
import { SectionHeader } from '@/components/ui/section-header';
import { Text } from '@/components/ui/text';
import { useDiscardGuard } from '@/components/ui/use-discard-guard';
import { useApiForm } from '@/hooks/use-api-form';
import type { ModuleItem } from '@/lib/api/generated/api.schemas';
import { createModuleItem, updateModuleItem } from '@/lib/api/generated/modules';
import {
  CATEGORIES,
  CATEGORY_LABELS,
  COUNT_LABELS,
  COUNT_NAMES,
  COUNT_SOURCE_DESCRIPTIONS,
} from '@/lib/competencies/labels';
import { getItemFormValues, itemFormSchema } from '@/lib/modules/item-form';
import { COUNT_SOURCE_TONES } from '@/lib/modules/items';
import { showSuccessToast } from '@/lib/toast';

import { DeleteItemButton } from './delete-item-button';

const SINGLE_LINE_LENGTH = 36;
const CATEGORY_OPTIONS = CATEGORIES.map((value) => ({
  value,
  label: CATEGORY_LABELS[value],
}));

interface ModuleItemFormProps {
  specialtyId: string;
  /** The item to edit. Without it the form adds one. */
  item?: ModuleItem;
}

export function ModuleItemForm({ specialtyId, item }: ModuleItemFormProps): ReactNode {
  const form = useApiForm({
    schema: itemFormSchema,
    defaultValues: getItemFormValues(item),
    onSubmit: async ({ code, ...values }) => {
      if (item) await updateModuleItem(specialtyId, item.id, values);
      else await createModuleItem(specialtyId, { code, ...values });
      showSuccessToast(item ? 'Item saved' : 'Item added');
      closeForm();
    },
  });
  const { control } = form;
  const { discardDialog, disableGuard } = useDiscardGuard(form.isDirty);

  function closeForm(): void {
    disableGuard();
    goBack();
  }

  return (
    <StackScreen
      title={item ? 'Edit item' : 'New item'}
      subtitle={item?.code}
      backButton="close"
      actions={
        item &&
        !item.has_entries && (
          <DeleteItemButton specialtyId={specialtyId} item={item} onDeleted={closeForm} />
        )
      }
      footer={
        <>
          <FormError form={form} />
          <Button label="Save item" loading={form.isSubmitting} onPress={form.submit} />
        </>
      }
    >
      <ControlledTextField
        control={control}
        name="title"
        label="Title"
        multiline={item && item.title.length > SINGLE_LINE_LENGTH}
        onNext={() => form.setFocus('required_observed')}
      />
      <ControlledSelectField
        control={control}
        name="category"
        label="Category"
        options={CATEGORY_OPTIONS}
      />
      <SectionHeader title="Required counts" />
      {item && (
        <Banner
          tone={COUNT_SOURCE_TONES[item.count_source]}
          message={COUNT_SOURCE_DESCRIPTIONS[item.count_source]}
        />
      )}
      <View className="flex-row flex-wrap gap-3">
        {COUNT_NAMES.map((name, index) => {
          const nextName = COUNT_NAMES.at(index + 1);
          return (
            <ControlledTextField
              key={name}
              control={control}
              name={`required_${name}`}
              label={COUNT_LABELS[name]}
              placeholder="0"
              inputMode="numeric"
              selectTextOnFocus
              onNext={nextName && (() => form.setFocus(`required_${nextName}`))}
              className="grow basis-2/5"
            />
          );
        })}
      </View>
      <Text variant="secondary">
        Only verified entries count. Use Sessions for seminars and teaching.
      </Text>
      {item ? (
        <ListGroup>
          <Controller
            control={control}
            name="is_active"
            render={({ field }) => (
              <CheckboxRow
                title="Active"
                subtitle="An inactive item no longer counts toward progress, and can’t be chosen for new entries."
                checked={field.value}
                onChange={field.onChange}
              />
            )}
          />
        </ListGroup>
      ) : (
        <ControlledTextField
          control={control}
          name="code"
          label="Code"
          optional
          hint="Leave it empty to get the next free code. It can’t be changed later."
          autoCapitalize="characters"
          autoCorrect={false}
        />
      )}
      {item?.has_entries && (
        <Text variant="secondary">
          Residents have linked entries to this item, so it can be made inactive but not deleted.
        </Text>
      )}
      {discardDialog}
    </StackScreen>
  );
}
