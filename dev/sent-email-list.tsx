import { useQuery } from '@tanstack/react-query';
import Mail from 'lucide-react-native/icons/mail';
import type { ReactNode } from 'react';

import { EmptyState } from '@/components/ui/empty-state';
import { ListGroup } from '@/components/ui/list-group';
import { ListRow } from '@/components/ui/list-row';
import { QueryState } from '@/components/ui/query-state';
import { Text } from '@/components/ui/text';
import { sendRequest } from '@/lib/api/client';
import { formatElapsedTime } from '@/lib/dates';

interface SentEmail {
  recipient: string;
  subject: string;
  body: string;
  sent_at: string;
}

export function SentEmailList(): ReactNode {
  const query = useQuery({
    queryKey: ['sent-emails'],
    queryFn: () => sendRequest<SentEmail[]>({ url: '/dev/emails' }),
    refetchInterval: 1000,
  });
  if (query.data?.length === 0) {
    return <EmptyState variant="plain" icon={Mail} title="No emails sent yet" />;
  }
  return (
    <QueryState query={query}>
      {(emails) => (
        <ListGroup>
          {emails.map((email) => (
            <ListRow
              key={email.sent_at}
              title={email.subject}
              subtitle={`${email.recipient} · ${formatElapsedTime(email.sent_at)}`}
            >
              <Text selectable>{email.body}</Text>
            </ListRow>
          ))}
        </ListGroup>
      )}
    </QueryState>
  );
}
