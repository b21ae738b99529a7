import { onlineManager } from '@tanstack/react-query';
import { type ErrorBoundaryProps } from 'expo-router';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useEffect, type ReactNode } from 'react';

import { SignOutRow } from '@/components/account/sign-out-row';
import { EmptyState } from '@/components/ui/empty-state';
import { ListGroup } from '@/components/ui/list-group';
import { UiProvider } from '@/components/ui/ui-provider';
import { clearQueryCache } from '@/lib/api/query-client';
import { useSessionStore } from '@/lib/session/session-store';

import { PlainScreen } from './plain-screen';

/**
 * Replaces the root layout after a render error, so it needs its own UiProvider. The navigation
 * state unmounts with that layout, so `retry` starts at "/". Sign-out escapes a failing home screen.
 */
export function RenderErrorScreen({ retry }: ErrorBoundaryProps): ReactNode {
  const isSignedIn = useSessionStore((state) => state.session !== null);

  // After a sign-out, the restored layout redirects to sign-in.
  useEffect(
    () =>
      useSessionStore.subscribe(({ session }) => {
        if (!session) void retry();
      }),
    [retry],
  );

  async function openHomeScreen(): Promise<void> {
    // A cached response may be the cause. Offline, the cache is the only source of data.
    if (onlineManager.isOnline()) await clearQueryCache();
    await retry();
  }

  return (
    <UiProvider>
      <PlainScreen contentClassName="justify-center">
        <EmptyState
          icon={TriangleAlert}
          tone="destructive"
          title="Something went wrong"
          message="This screen couldn’t be shown. Everything you have saved is safe."
          action={{ label: 'Go to my home screen', onPress: openHomeScreen }}
        />
        {isSignedIn && (
          <ListGroup>
            <SignOutRow unsyncedCount={null} />
          </ListGroup>
        )}
      </PlainScreen>
    </UiProvider>
  );
}
