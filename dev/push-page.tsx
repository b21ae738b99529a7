import { useMutation, useQuery } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import BellRing from 'lucide-react-native/icons/bell-ring';
import type { ReactNode } from 'react';

import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { ListGroup } from '@/components/ui/list-group';
import { ListRow, SettingsRow } from '@/components/ui/list-row';
import { QueryState } from '@/components/ui/query-state';
import { usePushPermission } from '@/hooks/use-push-permission';
import { sendRequest } from '@/lib/api/client';
import { formatElapsedTime } from '@/lib/dates';
import type { PushMessage } from '@/lib/push/push-gateway';
import { useSessionStore } from '@/lib/session/session-store';
import { formatCount } from '@/lib/text';
import { showErrorToast, showSuccessToast } from '@/lib/toast';

import { emitPushMessage } from './fake-push-gateway';

interface SentMessage extends PushMessage {
  recipient: string;
  sent_at: string;
}

function emitTestMessage(): Promise<void> {
  return emitPushMessage({
    id: randomUUID(),
    title: 'Test message',
    body: 'Tap to open the inbox.',
    path: '/notifications',
  });
}

export function PushPage(): ReactNode {
  const isSignedIn = useSessionStore((state) => state.session !== null);
  const canEmit = usePushPermission() === 'granted' && isSignedIn;
  const query = useQuery({
    queryKey: ['sent-push-messages'],
    queryFn: () => sendRequest<SentMessage[]>({ url: '/dev/push-messages' }),
    refetchInterval: 1000,
  });
  const reminderJob = useMutation({
    mutationFn: () =>
      sendRequest<{ sent_count: number }>({ method: 'POST', url: '/dev/reminder-job' }),
    onSuccess: ({ sent_count }) => showSuccessToast(`${formatCount(sent_count, 'reminder')} sent`),
    onError: (error) => showErrorToast(error.message),
  });

  return (
    <>
      {!canEmit && <Banner message="To emit, sign in and turn on Notifications in Profile." />}
      <ListGroup>
        <SettingsRow
          icon={BellRing}
          title="Emit a test message"
          disabled={!canEmit}
          onPress={emitTestMessage}
        />
        <SettingsRow
          icon={AlarmClock}
          tone="warning"
          title="Resend today’s reminders"
          disabled={reminderJob.isPending}
          onPress={() => reminderJob.mutate()}
        />
      </ListGroup>
      <QueryState query={query}>
        {(messages) =>
          messages.length === 0 ? (
            <EmptyState variant="plain" icon={BellRing} title="No push messages sent yet" />
          ) : (
            <ListGroup>
              {messages.map((message) => (
                <ListRow
                  key={message.sent_at}
                  title={message.title}
                  subtitle={`${message.recipient} · ${formatElapsedTime(message.sent_at)}`}
                  action={
                    <Button
                      variant="secondary"
                      size="small"
                      label="Emit"
                      disabled={!canEmit}
                      onPress={() => emitPushMessage(message)}
                    />
                  }
                />
              ))}
            </ListGroup>
          )
        }
      </QueryState>
    </>
  );
}
