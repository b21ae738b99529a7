import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactNode } from 'react';

import { ConfirmDialog } from '@/components/ui/confirm-dialog';
import { IconButton } from '@/components/ui/icon-button';
import { useDeleteModuleItem } from '@/hooks/use-modules';
import type { ModuleItem } from '@/lib/api/generated/api.schemas';

interface DeleteItemButtonProps {
  specialtyId: string;
  item: ModuleItem;
  onDeleted: () => void;
}

export function DeleteItemButton({
  specialtyId,
  item,
  onDeleted,
}: DeleteItemButtonProps): ReactNode {
  const [isConfirming, setIsConfirming] = useState(false);
  const deletion = useDeleteModuleItem(specialtyId);

  function closeDialog(): void {
    setIsConfirming(false);
    deletion.reset();
  }

  return (
    <>
      <IconButton
        icon={Trash}
        tone="destructive"
        label="Delete item"
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmDialog
        open={isConfirming && !deletion.isSuccess}
        destructive
        title="Delete this item?"
        message={`“${item.title}” leaves this module. Importing the curriculum again won’t bring it back.`}
        confirmLabel="Delete"
        loading={deletion.isPending}
        error={deletion.error?.message}
        onConfirm={() => deletion.mutate(item.id, { onSuccess: onDeleted })}
        onCancel={closeDialog}
      />
    </>
  );
}
