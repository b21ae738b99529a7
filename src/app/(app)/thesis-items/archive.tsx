import Archive from 'lucide-react-native/icons/archive';
import type { ReactNode } from 'react';

import { StackScreen } from '@/components/navigation/stack-screen';
import { RoleGuard } from '@/components/session/role-guard';
import { ThesisItemBrowser } from '@/components/thesis/thesis-item-browser';
import { EmptyState } from '@/components/ui/empty-state';
import { useThesisItems } from '@/hooks/use-thesis-items';

function ArchivedItems(): ReactNode {
  const query = useThesisItems();
  return (
    <ThesisItemBrowser
      query={query}
      isListed={(item) => item.archived}
      empty={
        <EmptyState
          icon={Archive}
          tone="academic"
          title="Nothing archived yet"
          message="Once an item is accepted, open it and choose “Move to archive” to keep it here, read-only."
        />
      }
      renderScreen={(list) => (
        <StackScreen title="Archive" onRefresh={query.refetch}>
          {list}
        </StackScreen>
      )}
    />
  );
}

export default function ThesisArchiveScreen(): ReactNode {
  return (
    <RoleGuard roles={['resident']}>
      <ArchivedItems />
    </RoleGuard>
  );
}
