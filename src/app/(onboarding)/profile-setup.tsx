import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { AffiliationFields } from '@/components/account/affiliation-fields';
import {
  getProfileSetupValues,
  profileSetupSchema,
} from '@/components/account/profile-setup-values';
import { DESIGNATION_FIELD_PROPS, FULL_NAME_FIELD_PROPS } from '@/components/auth/field-props';
import { StackScreen } from '@/components/navigation/stack-screen';
import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { ControlledDateField, ControlledTextField } from '@/components/ui/controlled-fields';
import { FormError } from '@/components/ui/form-error';
import { Text } from '@/components/ui/text';
import { useDiscardGuard } from '@/components/ui/use-discard-guard';
import { useAccount } from '@/hooks/use-account';
import { useApiForm } from '@/hooks/use-api-form';
import { getToday } from '@/lib/dates';
import { HOME_PATHS } from '@/lib/roles';
import { updateProfile } from '@/lib/session/account-query';
import { signOut } from '@/lib/session/session-actions';
import { showSuccessToast } from '@/lib/toast';

export default function ProfileSetupScreen(): ReactNode {
  const account = useAccount();
  const hasProfile = account.college !== null;
  const form = useApiForm({
    schema: profileSetupSchema,
    defaultValues: getProfileSetupValues(account),
    onSubmit: async ({ isResident, ...profile }): Promise<void> => {
      await updateProfile(profile);
      showSuccessToast('Profile sent for approval');
      disableGuard();
      router.dismissTo(HOME_PATHS[isResident ? 'resident' : 'guide']);
    },
  });
  const { control } = form;
  const { discardDialog, disableGuard } = useDiscardGuard(form.isDirty && hasProfile);

  return (
    <StackScreen
      title={hasProfile ? 'Edit your profile' : 'Set up your profile'}
      backButton={hasProfile ? 'back' : 'none'}
      actions={!hasProfile && <Button variant="link" label="Sign out" onPress={signOut} />}
      footer={
        <>
          <FormError form={form} />
          <Button label="Save profile" loading={form.isSubmitting} onPress={form.submit} />
        </>
      }
    >
      {account.decline_reason ? (
        <Banner tone="warning" message={`Your college’s admin wrote: ${account.decline_reason}`} />
      ) : (
        <Text tone="muted">Your college’s admin checks these details before approving you.</Text>
      )}
      <ControlledTextField control={control} name="full_name" {...FULL_NAME_FIELD_PROPS} />
      <AffiliationFields form={form} />
      {account.role === 'resident' ? (
        <>
          <ControlledTextField
            control={control}
            name="batch_year"
            label="Batch year"
            hint="2023 or later."
            inputMode="numeric"
            maxLength={4}
          />
          <ControlledDateField
            control={control}
            name="admission_date"
            label="Admission date"
            maxDate={getToday()}
          />
          <ControlledTextField
            control={control}
            name="registration_no"
            label="Registration number"
            autoCapitalize="characters"
            autoCorrect={false}
          />
        </>
      ) : (
        <ControlledTextField control={control} name="designation" {...DESIGNATION_FIELD_PROPS} />
      )}
      {discardDialog}
    </StackScreen>
  );
}
