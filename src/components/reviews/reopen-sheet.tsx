import type { ReactNode } from 'react';
import { z } from 'zod';

import { ControlledTextField } from '@/components/ui/controlled-fields';
import { FormSheet } from '@/components/ui/form-sheet';
import { Text } from '@/components/ui/text';
import { useApiForm } from '@/hooks/use-api-form';
import { useMutationIds } from '@/hooks/use-mutation-ids';
import type { Entry } from '@/lib/api/generated/api.schemas';
import { reopenEntry } from '@/lib/api/generated/entries';
import { formatMonth } from '@/lib/dates';
import { showSuccessToast } from '@/lib/toast';
import { longTextSchema } from '@/lib/validation';

const schema = z.object({ reason: longTextSchema });

export function ReopenSheet({ entry, onClose }: { entry: Entry; onClose: () => void }): ReactNode {
  const getMutationId = useMutationIds();
  const form = useApiForm({
    schema,
    defaultValues: { reason: '' },
    onSubmit: async ({ reason }) => {
      await reopenEntry(entry.id, {
        revision: entry.revision,
        reason,
        mutation_id: getMutationId(reason),
      });
      onClose();
      showSuccessToast('Entry reopened');
    },
  });
  return (
    <FormSheet
      title="Reopen this entry?"
      subtitle={entry.title}
      form={form}
      submitLabel="Reopen entry"
      onClose={onClose}
    >
      <Text tone="muted">
        It goes back to {entry.resident_name} and stops counting until it is verified again. Any
        sign-off of {formatMonth(entry.activity_date)} is cleared.
      </Text>
      <ControlledTextField
        control={form.control}
        name="reason"
        label="Reason"
        placeholder="What needs to be corrected"
        multiline
        autoFocus
      />
    </FormSheet>
  );
}
