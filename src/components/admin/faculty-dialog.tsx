import type { ReactNode } from 'react';
import { z } from 'zod';

import { ConfirmDialog } from '@/components/ui/confirm-dialog';
import { ControlledSelectField } from '@/components/ui/controlled-fields';
import { useApiForm } from '@/hooks/use-api-form';
import { useDepartmentDetail } from '@/hooks/use-college';
import { showSuccessToast } from '@/lib/toast';
import { createChoiceSchema } from '@/lib/validation';

import { getFacultyOptions } from './options';

const schema = z.object({ faculty_id: createChoiceSchema('Choose a faculty member.') });

interface FacultyDialogProps {
  title: string;
  message: string;
  fieldLabel: string;
  confirmLabel: string;
  successMessage: string;
  departmentId: string;
  excludedId?: string;
  onSubmit: (facultyId: string) => Promise<unknown>;
  onClose: () => void;
}

/** Confirms an action that needs a faculty member of one department. It is open while mounted. */
export function FacultyDialog({
  fieldLabel,
  successMessage,
  departmentId,
  excludedId,
  onSubmit,
  onClose,
  ...dialogProps
}: FacultyDialogProps): ReactNode {
  const departmentQuery = useDepartmentDetail(departmentId);
  const form = useApiForm({
    schema,
    defaultValues: { faculty_id: '' },
    onSubmit: async ({ faculty_id }) => {
      await onSubmit(faculty_id);
      showSuccessToast(successMessage);
      onClose();
    },
  });

  return (
    <ConfirmDialog
      {...dialogProps}
      open
      loading={form.isSubmitting}
      error={form.error?.message}
      onConfirm={form.submit}
      onCancel={onClose}
    >
      <ControlledSelectField
        control={form.control}
        name="faculty_id"
        label={fieldLabel}
        {...getFacultyOptions(departmentQuery, [excludedId])}
      />
    </ConfirmDialog>
  );
}
