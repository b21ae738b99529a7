import { useLocalSearchParams } from 'expo-router';
import Hourglass from 'lucide-react-native/icons/hourglass';
import type { ReactNode } from 'react';

import { StackScreen } from '@/components/navigation/stack-screen';
import { RoleGuard } from '@/components/session/role-guard';
import { NewItemForm } from '@/components/thesis/new-item-form';
import { EmptyState } from '@/components/ui/empty-state';
import { useAccount } from '@/hooks/use-account';
import { ThesisCategory } from '@/lib/api/generated/api.schemas';

export default function NewThesisItemScreen(): ReactNode {
  const { status } = useAccount();
  const { category } = useLocalSearchParams<{ category?: string }>();
  const initialCategory = Object.values(ThesisCategory).find((value) => value === category);
  return (
    <RoleGuard roles={['resident']}>
      {status === 'active' ? (
        <NewItemForm initialCategory={initialCategory} />
      ) : (
        <StackScreen title="Upload an item" backButton="close">
          <EmptyState
            icon={Hourglass}
            tone="warning"
            title="Awaiting faculty link."
            message="You can upload documents once your college admin has approved your profile."
          />
        </StackScreen>
      )}
    </RoleGuard>
  );
}
