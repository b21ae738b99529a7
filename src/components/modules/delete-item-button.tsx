import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactNode } from 'react';

import { IconButton } from '@/components/ui/icon-button';
import { RequestDialog } from '@/components/ui/request-dialog';
import type { ModuleItem } from '@/lib/api/generated/api.schemas';
import { deleteModuleItem } from '@/lib/api/generated/modules';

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

  return (
    <>
      <IconButton
        icon={Trash}
        tone="destructive"
        label="Delete item"
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <RequestDialog
          destructive
          title="Delete this item?"
          message={`“${item.title}” leaves this module. Importing the curriculum again won’t bring it back.`}
          confirmLabel="Delete"
          successMessage="Item deleted"
          onSubmit={() => deleteModuleItem(specialtyId, item.id)}
          onSuccess={onDeleted}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
