import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';

import { EmptyState } from '@/components/ui/empty-state';
import { useAccount } from '@/hooks/use-account';

export function NoResidentsState(): ReactNode {
  const { role } = useAccount();
  return (
    <EmptyState
      icon={Users}
      title="No residents yet"
      message={
        role === 'hod'
          ? 'Your department’s residents appear here once the college admin approves them.'
          : 'Ask your college admin to link your residents to you.'
      }
    />
  );
}
