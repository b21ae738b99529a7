import type { TokenPair } from '@/lib/api/generated/api.schemas';
import { revokeSession } from '@/lib/api/generated/auth';
import { getAccount } from '@/lib/api/generated/me';
import { clearQueryCache, queryClient } from '@/lib/api/query-client';
import { clearDownloads } from '@/lib/files/device-files';
import { dismissAllNotifications } from '@/lib/push/system-notifications';
import { clearFeedbackDrafts } from '@/lib/reviews/drafts';

import { ACCOUNT_QUERY } from './account-query';
import { useSessionStore } from './session-store';

async function clearUserData(): Promise<void> {
  clearFeedbackDrafts();
  await clearQueryCache();
  clearDownloads();
}

export async function startSession({ user_id: userId, access, refresh }: TokenPair): Promise<void> {
  // The tokens may have consumed a one-time code, so a failure here must not discard them.
  const [account] = await Promise.allSettled([
    getAccount({ skipsSession: true, headers: { Authorization: `Bearer ${access}` } }),
  ]);
  if (userId !== useSessionStore.getState().session?.userId) await clearUserData();
  if (account.status === 'fulfilled')
    queryClient.setQueryData(ACCOUNT_QUERY.queryKey, account.value);
  useSessionStore.setState(({ endReason, previousUserId, requestedPath }) => ({
    session: { userId, accessToken: access, refreshToken: refresh },
    endReason: null,
    requestedPath: endReason === 'expired' && previousUserId !== userId ? '/' : requestedPath,
  }));
}

/** Removes the session and the cached data from this device. The offline queue stays. */
export async function endSession(endReason: 'signed_out' | 'expired'): Promise<void> {
  useSessionStore.setState(({ session }) => ({
    session: null,
    endReason,
    previousUserId: session?.userId ?? null,
  }));
  await clearUserData();
  await dismissAllNotifications();
}

export async function signOut(): Promise<void> {
  const { session } = useSessionStore.getState();
  await endSession('signed_out');
  // Sign-out also succeeds offline, because this device no longer has the tokens.
  if (session) await Promise.allSettled([revokeSession({ refresh: session.refreshToken })]);
}
