import type { LucideIcon } from 'lucide-react-native';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import Ban from 'lucide-react-native/icons/ban';
import LockOpen from 'lucide-react-native/icons/lock-open';
import Send from 'lucide-react-native/icons/send';
import Undo2 from 'lucide-react-native/icons/undo-2';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';

import { Banner } from '@/components/ui/banner';
import { Card } from '@/components/ui/card';
import { IconTile } from '@/components/ui/icon';
import { RowContent } from '@/components/ui/list-row';
import { QueryState } from '@/components/ui/query-state';
import { SectionHeader } from '@/components/ui/section-header';
import { ListSkeleton } from '@/components/ui/skeleton';
import { Text } from '@/components/ui/text';
import { useAccount } from '@/hooks/use-account';
import { useEntryThread } from '@/hooks/use-entry-thread';
import type { EntryAction, ThreadItem } from '@/lib/api/generated/api.schemas';
import { formatTimestamp } from '@/lib/dates';
import type { Tone } from '@/lib/theme/tones';

import { FeedbackCard } from './feedback-card';

const TRANSITIONS: Record<EntryAction, { verb: string; icon: LucideIcon; tone: Tone }> = {
  submitted: { verb: 'submitted', icon: Send, tone: 'primary' },
  resubmitted: { verb: 'resubmitted', icon: Send, tone: 'primary' },
  withdrawn: { verb: 'withdrew the entry', icon: Ban, tone: 'muted' },
  verified: { verb: 'verified', icon: BadgeCheck, tone: 'success' },
  bulk_verified: { verb: 'verified in bulk', icon: BadgeCheck, tone: 'success' },
  returned: { verb: 'returned', icon: Undo2, tone: 'warning' },
  reopened: { verb: 'reopened', icon: LockOpen, tone: 'warning' },
};
const RESIDENT_ACTIONS: readonly EntryAction[] = ['submitted', 'resubmitted', 'withdrawn'];

function ThreadCard({ item }: { item: ThreadItem }): ReactNode {
  const { role } = useAccount();
  if (!item.action) return item.feedback && <FeedbackCard feedback={item.feedback} />;

  const { verb, icon, tone } = TRANSITIONS[item.action];
  if (item.feedback) return <FeedbackCard feedback={item.feedback} verb={verb} tone={tone} />;

  const isOwnAction = role === 'resident' && RESIDENT_ACTIONS.includes(item.action);
  return (
    <Card className="gap-2.5 py-3">
      <RowContent
        showsFullTitle
        title={`${isOwnAction ? 'You' : item.actor_name} ${verb}`}
        subtitle={formatTimestamp(item.created_at)}
        leading={<IconTile icon={icon} tone={tone} />}
      />
      {item.reason ? <Text selectable>{item.reason}</Text> : null}
    </Card>
  );
}

/** An entry's feedback and transitions, newest first, under their heading. */
export function EntryThread({ entryId }: { entryId: string }): ReactNode {
  const query = useEntryThread(entryId);
  if (query.data?.length === 0) return null;
  return (
    <>
      <SectionHeader title="Feedback and history" />
      {query.isPaused && !query.data ? (
        <Banner tone="muted" icon={WifiOff} message="Feedback appears when you are back online." />
      ) : (
        <QueryState query={query} skeleton={<ListSkeleton rowCount={1} />}>
          {(items) => [...items].reverse().map((item) => <ThreadCard key={item.id} item={item} />)}
        </QueryState>
      )}
    </>
  );
}
