import type { TokenPair } from '@/lib/api/generated/api.schemas';
import { revokeSession } from '@/lib/api/generated/auth';
import { getAccount } from '@/lib/api/generated/me';
import { clearQueryCache, queryClient } from '@/lib/api/query-client';
import { clearDownloads } from '@/lib/files/device-files';
import { dismissAllNotifications } from '@/lib/push/system-notifications';

import { ACCOUNT_QUERY } from './account-query';
import { useSessionStore } from './session-store';

export async function startSession({ access, refresh }: TokenPair): Promise<void> {
  const account = await getAccount({
    skipsSession: true,
    headers: { Authorization: `Bearer ${access}` },
  });
  if (account.id !== useSessionStore.getState().session?.userId) await clearQueryCache();
  queryClient.setQueryData(ACCOUNT_QUERY.queryKey, account);
  useSessionStore.setState({
    session: { userId: account.id, accessToken: access, refreshToken: refresh },
    endReason: null,
  });
}

/** Removes the session and the cached data from this device. The offline queue stays. */
export async function endSession(endReason: 'signed_out' | 'expired'): Promise<void> {
  useSessionStore.setState({ session: null, endReason });
  await clearQueryCache();
  clearDownloads();
  await dismissAllNotifications();
}

export async function signOut(): Promise<void> {
  const { session } = useSessionStore.getState();
  await endSession('signed_out');
  // Sign-out also succeeds offline, because this device no longer has the tokens.
  if (session) await Promise.allSettled([revokeSession({ refresh: session.refreshToken })]);
}
