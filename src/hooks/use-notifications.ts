import {
  useMutation,
  useQuery,
  type UseInfiniteQueryResult,
  type UseMutationResult,
} from '@tanstack/react-query';

import type { Notification } from '@/lib/api/generated/api.schemas';
import {
  getUnreadCount,
  listNotifications,
  markAllNotificationsRead,
  updateNotification,
} from '@/lib/api/generated/notifications';
import { BADGE_POLL_INTERVAL_MS, invalidateOnIncrease } from '@/lib/polling';

import { usePagedQuery } from './use-paged-query';

export const NOTIFICATIONS_KEY = ['notifications'];

export function useUnreadCount(): number {
  const { data } = useQuery({
    queryKey: [...NOTIFICATIONS_KEY, 'unread-count'],
    queryFn: async ({ client, queryKey }) => {
      const { unread_count: unreadCount } = await getUnreadCount();
      invalidateOnIncrease(client.getQueryData<number>(queryKey), unreadCount);
      return unreadCount;
    },
    refetchInterval: BADGE_POLL_INTERVAL_MS,
  });
  return data ?? 0;
}

export function useNotifications(unread: boolean): UseInfiniteQueryResult<Notification[]> {
  return usePagedQuery([...NOTIFICATIONS_KEY, { unread }], (cursor) =>
    listNotifications({ unread, cursor }),
  );
}

export function useMarkRead(): UseMutationResult<Notification, Error, string> {
  return useMutation({ mutationFn: (id) => updateNotification(id, { read: true }) });
}

/** Takes the newest displayed notification, so that one which arrives meanwhile stays unread. */
export function useMarkAllRead(): UseMutationResult<void, Error, Notification> {
  return useMutation({
    mutationFn: (newest) => markAllNotificationsRead({ created_until: newest.created_at }),
  });
}
