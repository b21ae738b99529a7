import Bell from 'lucide-react-native/icons/bell';
import CheckCheck from 'lucide-react-native/icons/check-check';
import MailOpen from 'lucide-react-native/icons/mail-open';
import { useState, type ReactNode } from 'react';

import { StackListScreen } from '@/components/navigation/stack-screen';
import { FilterChips } from '@/components/ui/chip';
import { EmptyState } from '@/components/ui/empty-state';
import { IconButton } from '@/components/ui/icon-button';
import { QueryState } from '@/components/ui/query-state';
import {
  NOTIFICATIONS_KEY,
  useMarkAllRead,
  useMarkRead,
  useNotifications,
  useUnreadCount,
} from '@/hooks/use-notifications';
import type { Notification } from '@/lib/api/generated/api.schemas';
import { queryClient } from '@/lib/api/query-client';
import { showErrorToast, showSuccessToast } from '@/lib/toast';

import { NotificationRow } from './notification-row';
import { PushPrompt } from './push-prompt';
import { useNotificationLink } from './use-notification-link';

function showError(error: Error): void {
  showErrorToast('Not marked as read', error.message);
}

export function InboxScreen(): ReactNode {
  const [filter, setFilter] = useState<'all' | 'unread'>('all');
  const query = useNotifications(filter === 'unread');
  const unreadCount = useUnreadCount();
  const markRead = useMarkRead();
  const markAllRead = useMarkAllRead();
  const openLink = useNotificationLink();
  const notifications = query.data ?? [];
  const [newestNotification] = notifications;

  function openNotification({ id, read, path }: Notification): void {
    if (!read) markRead.mutate(id);
    openLink(path);
  }

  function markReadUntil(notification: Notification): void {
    markAllRead.mutate(notification, {
      onSuccess: () => showSuccessToast('All marked as read'),
      onError: showError,
    });
  }

  const emptyState =
    filter === 'unread' ? (
      <EmptyState
        icon={CheckCheck}
        tone="success"
        title="You’re all caught up"
        message="You have read every notification."
        action={{ label: 'Show all', onPress: () => setFilter('all') }}
      />
    ) : (
      <EmptyState
        icon={Bell}
        title="No notifications yet"
        message="Reminders and updates will appear here."
      />
    );

  return (
    <StackListScreen
      title="Notifications"
      actions={
        unreadCount > 0 &&
        newestNotification && (
          <IconButton
            icon={MailOpen}
            label="Mark all read"
            disabled={markAllRead.isPending}
            onPress={() => markReadUntil(newestNotification)}
          />
        )
      }
      header={
        <>
          {query.data && <PushPrompt />}
          <FilterChips
            label="Show"
            options={[
              { value: 'all', label: 'All' },
              { value: 'unread', label: 'Unread', count: unreadCount || undefined },
            ]}
            value={filter}
            onChange={setFilter}
          />
        </>
      }
      layout="grouped"
      items={notifications}
      getKey={(notification) => notification.id}
      renderItem={(notification) => (
        <NotificationRow
          notification={notification}
          onOpen={() => openNotification(notification)}
          onMarkRead={() => markRead.mutate(notification.id, { onError: showError })}
        />
      )}
      empty={<QueryState query={query}>{() => emptyState}</QueryState>}
      pagination={query}
      onRefresh={() => queryClient.invalidateQueries({ queryKey: NOTIFICATIONS_KEY })}
    />
  );
}
