import type { LucideIcon } from 'lucide-react-native';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import ClipboardPen from 'lucide-react-native/icons/clipboard-pen';
import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import MailOpen from 'lucide-react-native/icons/mail-open';
import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import Undo2 from 'lucide-react-native/icons/undo-2';
import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { IconTile } from '@/components/ui/icon';
import { IconButton } from '@/components/ui/icon-button';
import { PRESSABLE_ROW_CLASS_NAME } from '@/components/ui/list-row';
import { Text } from '@/components/ui/text';
import type { Notification, NotificationKind } from '@/lib/api/generated/api.schemas';
import { formatElapsedTime } from '@/lib/dates';
import { formatNumber } from '@/lib/text';
import type { Tone } from '@/lib/theme/tones';

const MAX_DETAIL_LINES = 4;

const KIND_ICONS: Record<NotificationKind, { icon: LucideIcon; tone: Tone }> = {
  account: { icon: UserRound, tone: 'primary' },
  appraisal_due: { icon: ClipboardPen, tone: 'warning' },
  appraisal_submitted: { icon: ClipboardCheck, tone: 'success' },
  entry_returned: { icon: Undo2, tone: 'warning' },
  entry_verified: { icon: BadgeCheck, tone: 'success' },
  faculty_summary: { icon: ChartColumn, tone: 'primary' },
  feedback: { icon: MessageSquareText, tone: 'primary' },
  month_overdue: { icon: CalendarClock, tone: 'destructive' },
  month_verified: { icon: CalendarCheck, tone: 'success' },
  thesis: { icon: GraduationCap, tone: 'academic' },
  weekly_reminder: { icon: NotebookPen, tone: 'warning' },
};

/** A reminder has a line per resident; the screen that it opens lists them all. */
function truncateLines(lines: string[]): string[] {
  if (lines.length <= MAX_DETAIL_LINES) return lines;
  const visibleLines = lines.slice(0, MAX_DETAIL_LINES - 1);
  return [...visibleLines, `and ${formatNumber(lines.length - visibleLines.length)} more`];
}

interface NotificationRowProps {
  notification: Notification;
  onOpen: () => void;
  onMarkRead: () => void;
}

export function NotificationRow({
  notification: { kind, title, body, read, created_at },
  onOpen,
  onMarkRead,
}: NotificationRowProps): ReactNode {
  const [summary, ...details] = body.split('\n');
  const elapsedTime = formatElapsedTime(created_at);
  return (
    <View>
      <Pressable role="button" onPress={onOpen} className={PRESSABLE_ROW_CLASS_NAME}>
        <View className="flex-row gap-3 py-0.5">
          <IconTile {...KIND_ICONS[kind]} solid={!read} />
          <View className="flex-1 gap-1">
            <View className="pr-9">
              <Text variant="rowTitle">{title}</Text>
              <Text variant="caption" tone={read ? 'muted' : 'primary'}>
                {read ? elapsedTime : `Unread · ${elapsedTime}`}
              </Text>
            </View>
            <Text tone={read ? 'muted' : 'default'}>{summary}</Text>
            {details.length > 0 && (
              <View className="mt-0.5 border-l-2 border-border pl-2.5">
                <Text variant="secondary">{truncateLines(details).join('\n')}</Text>
              </View>
            )}
          </View>
        </View>
      </Pressable>
      {!read && (
        <View className="absolute right-1.5 top-2">
          <IconButton
            variant="plain"
            tone="primary"
            icon={MailOpen}
            label={`Mark as read: ${title}`}
            onPress={onMarkRead}
          />
        </View>
      )}
    </View>
  );
}
