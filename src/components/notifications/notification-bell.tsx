import { router } from 'expo-router';
import Bell from 'lucide-react-native/icons/bell';
import type { ReactNode } from 'react';

import { IconButton } from '@/components/ui/icon-button';
import { useUnreadCount } from '@/hooks/use-notifications';
import { formatNumber } from '@/lib/text';

/** The header button that shows the unread count and opens the inbox. */
export function NotificationBell(): ReactNode {
  const unreadCount = useUnreadCount();
  return (
    <IconButton
      icon={Bell}
      label={
        unreadCount > 0 ? `Notifications, ${formatNumber(unreadCount)} unread` : 'Notifications'
      }
      count={unreadCount}
      onPress={() => router.push('/notifications')}
    />
  );
}
