import { isAxiosError, type AxiosResponse, type InternalAxiosRequestConfig } from 'axios';

import { httpClient } from '@/lib/api/client';
import { ApiError } from '@/lib/api/errors';
import { createAccessToken } from '@/lib/api/generated/auth';

import { endSession } from './session-actions';
import { useSessionStore, type Session } from './session-store';

declare module 'axios' {
  interface AxiosRequestConfig {
    /** Sends the request without the session's token, and does not refresh it after a 401. */
    skipsSession?: boolean;
    /** The session that the request was first sent with. */
    session?: Session;
    isRetry?: boolean;
  }
}

const pendingRefreshes = new Map<string, Promise<void>>();

function isCurrentSession({ refreshToken }: Session): boolean {
  return useSessionStore.getState().session?.refreshToken === refreshToken;
}

async function refreshSession(session: Session): Promise<void> {
  try {
    const { access } = await createAccessToken(
      { refresh: session.refreshToken },
      { skipsSession: true },
    );
    if (isCurrentSession(session)) {
      useSessionStore.setState({ session: { ...session, accessToken: access } });
    }
  } catch (error) {
    const isRevoked = error instanceof ApiError && error.status === 401;
    if (isRevoked && isCurrentSession(session)) await endSession('expired');
    throw error;
  } finally {
    pendingRefreshes.delete(session.refreshToken);
  }
}

export function attachAccessToken(config: InternalAxiosRequestConfig): InternalAxiosRequestConfig {
  const { session } = useSessionStore.getState();
  if (session && !config.skipsSession) {
    config.session = session;
    config.headers.Authorization = `Bearer ${session.accessToken}`;
  }
  return config;
}

/** Retries a request once after a 401. Concurrent requests share one refresh. */
export async function retryAfterRefresh(error: unknown): Promise<AxiosResponse> {
  const config = isAxiosError(error) && error.response?.status === 401 ? error.config : undefined;
  if (!config?.session || config.isRetry) throw error;

  const { session } = config;
  // A slow 401 can arrive after another request has already replaced the token.
  if (useSessionStore.getState().session?.accessToken === session.accessToken) {
    const pendingRefresh = pendingRefreshes.get(session.refreshToken) ?? refreshSession(session);
    pendingRefreshes.set(session.refreshToken, pendingRefresh);
    await pendingRefresh;
  }

  // A retry after another user has signed in would run as that user.
  if (!isCurrentSession(session)) throw error;
  return httpClient.request({ ...config, isRetry: true });
}
