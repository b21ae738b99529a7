import { useQuery } from '@tanstack/react-query';
import { Redirect, useUnstableGlobalHref } from 'expo-router';
import { useEffect, useState, type PropsWithChildren, type ReactNode } from 'react';

import { PlainScreen } from '@/components/navigation/plain-screen';
import { Button } from '@/components/ui/button';
import { QueryState } from '@/components/ui/query-state';
import { AccountContext } from '@/hooks/use-account';
import type { Account } from '@/lib/api/generated/api.schemas';
import { ACCOUNT_QUERY } from '@/lib/session/account-query';
import { signOut } from '@/lib/session/session-actions';
import { useSessionStore } from '@/lib/session/session-store';

const APPROVAL_POLL_INTERVAL_MS = 30_000;

function isAwaitingAdmin(account: Account | undefined): boolean {
  return account?.status === 'pending_link' || account?.resident_profile?.can_submit === false;
}

function AccountProvider({ children }: PropsWithChildren): ReactNode {
  const query = useQuery({
    ...ACCOUNT_QUERY,
    refetchInterval: ({ state }) => isAwaitingAdmin(state.data) && APPROVAL_POLL_INTERVAL_MS,
  });
  if (query.data) return <AccountContext value={query.data}>{children}</AccountContext>;
  return (
    <PlainScreen contentClassName="justify-center">
      <QueryState query={query}>{() => null}</QueryState>
      {(query.isError || query.isPaused) && (
        <Button variant="ghost" label="Sign out" onPress={signOut} />
      )}
    </PlainScreen>
  );
}

function SignInRedirect({ hadSession }: { hadSession: boolean }): ReactNode {
  const [path] = useState(useUnstableGlobalHref());
  useEffect(() => {
    // A link is reopened after sign-in, but the screen that a user signed out from is not.
    useSessionStore.setState(({ endReason }) => ({
      requestedPath: endReason === 'signed_out' && hadSession ? '/' : path,
    }));
  }, [path, hadSession]);
  return <Redirect href="/sign-in" />;
}

/** Provides the signed-in account. Without a session it goes to sign-in, and back afterwards. */
export function SessionGuard({ children }: PropsWithChildren): ReactNode {
  const userId = useSessionStore((state) => state.session?.userId);
  const [hadSession] = useState(userId !== undefined);
  if (!userId) return <SignInRedirect hadSession={hadSession} />;
  return <AccountProvider key={userId}>{children}</AccountProvider>;
}
