import { useQuery } from '@tanstack/react-query';
import { router, usePathname } from 'expo-router';
import { useEffect } from 'react';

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

/** Opens the screen of a tapped notification, and marks its inbox item as read. */
export function useNotificationTaps(): void {
  const { mutate: markRead } = useMarkRead();
  // After a cold start "/" redirects to the home tab, which would replace the opened screen.
  const isRedirecting = usePathname() === '/';
  useEffect(() => {
    if (isRedirecting) return;
    return addTapListener(({ id, path }) => {
      markRead(id);
      router.push(path);
    });
  }, [isRedirecting, markRead]);
}
