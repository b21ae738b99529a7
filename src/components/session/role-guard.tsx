import { router } from 'expo-router';
import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import type { PropsWithChildren, ReactNode } from 'react';

import { PlainScreen } from '@/components/navigation/plain-screen';
import { EmptyState } from '@/components/ui/empty-state';
import { useAccount } from '@/hooks/use-account';
import type { UserRole } from '@/lib/api/generated/api.schemas';

/** Renders `children` for the given `roles`, and a no-access screen for any other. */
export function RoleGuard({
  roles,
  children,
}: PropsWithChildren<{ roles: readonly UserRole[] }>): ReactNode {
  const account = useAccount();
  if (roles.includes(account.role)) return children;
  return (
    <PlainScreen contentClassName="justify-center">
      <EmptyState
        icon={LockKeyhole}
        tone="muted"
        title="You don’t have access to this"
        message={`This screen is for another role. You are signed in as ${account.full_name}.`}
        action={{ label: 'Go to my home screen', onPress: () => router.replace('/') }}
      />
    </PlainScreen>
  );
}
