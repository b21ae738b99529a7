import Archive from 'lucide-react-native/icons/archive';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactNode } from 'react';

import { ConfirmDialog } from '@/components/ui/confirm-dialog';
import { ListGroup } from '@/components/ui/list-group';
import { SettingsRow } from '@/components/ui/list-row';
import { SectionHeader } from '@/components/ui/section-header';
import { useThesisArchival, useThesisDeletion } from '@/hooks/use-thesis-items';
import type { ThesisItem } from '@/lib/api/generated/api.schemas';
import { useVersionUploads } from '@/lib/thesis/version-uploads';
import { showSuccessToast } from '@/lib/toast';

import { EditItemSheet } from './edit-item-sheet';

interface ItemManagementProps {
  item: ThesisItem;
  onDeleted: () => void;
}

/** The resident's controls to edit, archive and delete an item that is not archived. */
export function ItemManagement({ item, onDeleted }: ItemManagementProps): ReactNode {
  const [openDialog, setOpenDialog] = useState<'edit' | 'archive' | 'delete' | null>(null);
  const hasUpload = useVersionUploads((uploads) => uploads[item.id] !== undefined);
  const archival = useThesisArchival(item.id);
  const deletion = useThesisDeletion(item.id);

  function closeDialog(): void {
    setOpenDialog(null);
    archival.reset();
    deletion.reset();
  }

  function handleArchived(): void {
    closeDialog();
    showSuccessToast('Moved to the archive');
  }

  function handleDeleted(): void {
    closeDialog();
    showSuccessToast('Item deleted');
    onDeleted();
  }

  return (
    <>
      <SectionHeader title="Manage" />
      <ListGroup>
        {item.status === 'accepted' ? (
          <SettingsRow
            icon={Archive}
            tone="academic"
            title="Move to archive"
            disabled={hasUpload}
            onPress={() => setOpenDialog('archive')}
          />
        ) : (
          <SettingsRow
            icon={Pencil}
            title="Edit title or category"
            onPress={() => setOpenDialog('edit')}
          />
        )}
        <SettingsRow
          icon={Trash}
          tone="destructive"
          title="Delete item"
          disabled={hasUpload}
          onPress={() => setOpenDialog('delete')}
        />
      </ListGroup>
      {openDialog === 'edit' && <EditItemSheet item={item} onClose={closeDialog} />}
      <ConfirmDialog
        open={openDialog === 'archive'}
        title="Archive this item?"
        message="It keeps its versions and feedback and still counts for exam readiness, but can never be changed or deleted."
        confirmLabel="Archive"
        loading={archival.isPending}
        error={archival.error?.message}
        onConfirm={() => archival.mutate(undefined, { onSuccess: handleArchived })}
        onCancel={closeDialog}
      />
      <ConfirmDialog
        destructive
        open={openDialog === 'delete'}
        title={item.status === 'accepted' ? 'Delete this accepted item?' : 'Delete this item?'}
        message="Every version and all feedback are deleted with it. This can’t be undone."
        confirmLabel="Delete"
        loading={deletion.isPending}
        error={deletion.error?.message}
        onConfirm={() => deletion.mutate(undefined, { onSuccess: handleDeleted })}
        onCancel={closeDialog}
      />
    </>
  );
}
