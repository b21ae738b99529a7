import { useLocalSearchParams } from 'expo-router';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactNode } from 'react';

import { ModuleItemForm } from '@/components/modules/module-item-form';
import { goBack } from '@/components/navigation/go-back';
import { StackScreen } from '@/components/navigation/stack-screen';
import { EmptyState } from '@/components/ui/empty-state';
import { QueryState } from '@/components/ui/query-state';
import { FormSkeleton } from '@/components/ui/skeleton';
import { useModule } from '@/hooks/use-modules';

export default function EditModuleItemScreen(): ReactNode {
  const { specialtyId, itemId } = useLocalSearchParams<{ specialtyId: string; itemId: string }>();
  const query = useModule(specialtyId);
  const item = query.data?.items.find(({ id }) => id === itemId);

  if (item) return <ModuleItemForm specialtyId={specialtyId} item={item} />;
  return (
    <StackScreen title="Edit item" backButton="close">
      <QueryState query={query} skeleton={<FormSkeleton />}>
        {() => (
          <EmptyState
            icon={SearchX}
            tone="muted"
            title="This item is no longer in the module"
            action={{ label: 'Go back', onPress: goBack }}
          />
        )}
      </QueryState>
    </StackScreen>
  );
}
