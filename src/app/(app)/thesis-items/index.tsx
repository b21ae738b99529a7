import { Redirect, useLocalSearchParams } from 'expo-router';
import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import type { ReactNode } from 'react';

import { StackScreen } from '@/components/navigation/stack-screen';
import { ThesisItemBrowser } from '@/components/thesis/thesis-item-browser';
import { EmptyState } from '@/components/ui/empty-state';
import { useResidentName } from '@/hooks/use-residents';
import { useThesisItems } from '@/hooks/use-thesis-items';

function ResidentItems({ residentId }: { residentId: string }): ReactNode {
  const query = useThesisItems(residentId);
  const residentName = useResidentName(residentId);
  return (
    <ThesisItemBrowser
      query={query}
      empty={
        <EmptyState
          icon={GraduationCap}
          tone="academic"
          title="No documents yet"
          message="What this resident uploads appears here and in your Review tab."
        />
      }
      renderScreen={(list) => (
        <StackScreen title="Thesis & research" subtitle={residentName} onRefresh={query.refetch}>
          {list}
        </StackScreen>
      )}
    />
  );
}

export default function ResidentThesisScreen(): ReactNode {
  const { residentId } = useLocalSearchParams<{ residentId?: string }>();
  return residentId ? <ResidentItems residentId={residentId} /> : <Redirect href="/thesis" />;
}
