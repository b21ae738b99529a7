import type { ReactNode } from 'react';
import { z } from 'zod';

import {
  DESIGNATION_FIELD_PROPS,
  FULL_NAME_FIELD_PROPS,
  MOBILE_FIELD_PROPS,
} from '@/components/auth/field-props';
import { goBack } from '@/components/navigation/go-back';
import { StackScreen } from '@/components/navigation/stack-screen';
import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { ControlledTextField } from '@/components/ui/controlled-fields';
import { FormError } from '@/components/ui/form-error';
import { useDiscardGuard } from '@/components/ui/use-discard-guard';
import { useAccount } from '@/hooks/use-account';
import { useApiForm } from '@/hooks/use-api-form';
import { FACULTY_ROLES } from '@/lib/roles';
import { updateProfile } from '@/lib/session/account-query';
import { formatMobile } from '@/lib/text';
import { showSuccessToast } from '@/lib/toast';
import { createTitleSchema } from '@/lib/validation';

const schema = z.object({
  full_name: createTitleSchema('Enter your full name.'),
  mobile: createTitleSchema('Enter your mobile number.'),
  designation: createTitleSchema('Enter your designation.').optional(),
});

/** An invited or imported account can lack a mobile number, and need not add one. */
const optionalMobileSchema = schema.extend({
  mobile: z.string().trim(),
});

export default function EditDetailsScreen(): ReactNode {
  const { full_name, mobile, designation, role } = useAccount();
  const isFaculty = FACULTY_ROLES.includes(role);
  const form = useApiForm({
    schema: mobile ? schema : optionalMobileSchema,
    defaultValues: {
      full_name,
      mobile: formatMobile(mobile),
      designation: isFaculty ? designation : undefined,
    },
    onSubmit: async (values): Promise<void> => {
      await updateProfile({ ...values, mobile: values.mobile || undefined });
      showSuccessToast('Details saved');
      disableGuard();
      goBack();
    },
  });
  const { discardDialog, disableGuard } = useDiscardGuard(form.isDirty);

  return (
    <StackScreen
      title="Edit details"
      footer={<Button label="Save" loading={form.isSubmitting} onPress={form.submit} />}
    >
      <FormError form={form} />
      <ControlledTextField
        control={form.control}
        name="full_name"
        {...FULL_NAME_FIELD_PROPS}
        hint={role === 'admin' ? undefined : FULL_NAME_FIELD_PROPS.hint}
        onNext={() => form.setFocus(isFaculty ? 'designation' : 'mobile')}
      />
      {isFaculty && (
        <ControlledTextField
          control={form.control}
          name="designation"
          {...DESIGNATION_FIELD_PROPS}
          onNext={() => form.setFocus('mobile')}
        />
      )}
      <ControlledTextField
        control={form.control}
        name="mobile"
        {...MOBILE_FIELD_PROPS}
        optional={!mobile}
        returnKeyType="done"
        onSubmitEditing={form.submit}
      />
      {role !== 'admin' && <Banner message="Ask your college’s admin to change anything else." />}
      {discardDialog}
    </StackScreen>
  );
}
