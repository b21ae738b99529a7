import Archive from 'lucide-react-native/icons/archive';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactNode } from 'react';

import { ListGroup } from '@/components/ui/list-group';
import { SettingsRow } from '@/components/ui/list-row';
import { RequestDialog } from '@/components/ui/request-dialog';
import { SectionHeader } from '@/components/ui/section-header';
import type { ThesisItem } from '@/lib/api/generated/api.schemas';
import { archiveThesisItem, deleteThesisItem } from '@/lib/api/generated/thesis-items';
import { useVersionUploads } from '@/lib/thesis/version-uploads';

import { EditItemSheet } from './edit-item-sheet';

interface ItemManagementProps {
  item: ThesisItem;
  onDeleted: () => void;
}

/** The resident's controls to edit, archive and delete an item that is not archived. */
export function ItemManagement({ item, onDeleted }: ItemManagementProps): ReactNode {
  const [openDialog, setOpenDialog] = useState<'edit' | 'archive' | 'delete' | null>(null);
  const hasUpload = useVersionUploads((uploads) => uploads[item.id] !== undefined);
  const closeDialog = (): void => setOpenDialog(null);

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
      {openDialog === 'archive' && (
        <RequestDialog
          title="Archive this item?"
          message="It keeps its versions and feedback and still counts for exam readiness, but can never be changed or deleted."
          confirmLabel="Archive"
          successMessage="Moved to the archive"
          onSubmit={() => archiveThesisItem(item.id)}
          onClose={closeDialog}
        />
      )}
      {openDialog === 'delete' && (
        <RequestDialog
          destructive
          title={item.status === 'accepted' ? 'Delete this accepted item?' : 'Delete this item?'}
          message="Every version and all feedback are deleted with it. This can’t be undone."
          confirmLabel="Delete"
          successMessage="Item deleted"
          onSubmit={() => deleteThesisItem(item.id)}
          onSuccess={onDeleted}
          onClose={closeDialog}
        />
      )}
    </>
  );
}
