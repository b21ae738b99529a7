import { useQuery } from '@tanstack/react-query';
import { usePathname } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';

import { deleteDeviceToken } from '@/lib/api/generated/device-token';
import { queryClient } from '@/lib/api/query-client';
import { useAppServices } from '@/lib/app-services';
import { getDeviceToken } from '@/lib/push/device-token';
import type { PushMessage } from '@/lib/push/push-gateway';
import { addTapListener, showNotification } from '@/lib/push/system-notifications';
import { useSessionStore } from '@/lib/session/session-store';

import { useMarkRead } from './use-notifications';
import { usePushPermission } from './use-push-permission';

/** Keeps this device registered exactly while it has permission. */
export function useDeviceRegistration(): void {
  const { pushGateway } = useAppServices();
  const permission = usePushPermission();
  // A password change starts a new session, which has no device yet.
  const refreshToken = useSessionStore((state) => state.session?.refreshToken);

  // A query runs once per key, waits for a connection and retries with backoff.
  useQuery({
    queryKey: ['device-registration', refreshToken, permission],
    queryFn: async () => {
      if (permission === 'granted') await pushGateway.register(await getDeviceToken());
      else await deleteDeviceToken();
      return null;
    },
    enabled: refreshToken !== undefined && (permission === 'granted' || permission === 'denied'),
    staleTime: 'static',
    gcTime: 0,
    retry: true,
  });
}

function handleMessage(message: PushMessage): Promise<void> {
  // A message reports a change on the server, which the open screen may display.
  void queryClient.invalidateQueries({}, { cancelRefetch: false });
  return showNotification(message);
}

export function usePushMessageDisplay(): void {
  const { pushGateway } = useAppServices();
  const isGranted = usePushPermission() === 'granted';
  useEffect(() => {
    if (isGranted) return pushGateway.onMessage(handleMessage);
  }, [isGranted, pushGateway]);
}

/** Passes the path of a tapped notification to `onOpen`, and marks its inbox item as read. */
export function useNotificationTaps(onOpen: (path: string) => void): void {
  const { mutate: markRead } = useMarkRead();
  const handleTap = useEffectEvent((id: string, path: string) => {
    markRead(id);
    onOpen(path);
  });
  // After a cold start "/" redirects to the home tab, which would replace the opened screen.
  const isRedirecting = usePathname() === '/';
  useEffect(() => {
    if (isRedirecting) return;
    return addTapListener(({ id, path }) => handleTap(id, path));
  }, [isRedirecting]);
}
