import type { LucideIcon } from 'lucide-react-native';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import Clock from 'lucide-react-native/icons/clock';
import LockOpen from 'lucide-react-native/icons/lock-open';
import Signature from 'lucide-react-native/icons/signature';
import type { ReactNode } from 'react';

import { IconTile } from '@/components/ui/icon';
import { ListGroup } from '@/components/ui/list-group';
import { ListRow } from '@/components/ui/list-row';
import { SectionHeader } from '@/components/ui/section-header';
import type { MonthAction, MonthDetail, MonthEvent } from '@/lib/api/generated/api.schemas';
import { formatTimestamp } from '@/lib/dates';

const EVENT_ICONS: Record<MonthAction, LucideIcon> = {
  verified: BadgeCheck,
  guide_signed_off: Signature,
  reopened: LockOpen,
};

function describeEvent(event: MonthEvent, residentId: string): string {
  if (event.action === 'verified') return `${event.actor_name} verified`;
  if (event.action === 'guide_signed_off') return `${event.actor_name} signed as guide`;
  return event.actor_id === residentId
    ? 'Reopened by a late entry'
    : `${event.actor_name} reopened an entry`;
}

interface SignatureRowProps {
  roleLabel: string;
  name: string;
  signedAt: string | null;
}

function SignatureRow({ roleLabel, name, signedAt }: SignatureRowProps): ReactNode {
  if (!signedAt)
    return (
      <ListRow
        title={roleLabel}
        subtitle="Not signed yet"
        leading={<IconTile icon={Clock} tone="muted" />}
      />
    );
  return (
    <ListRow
      title={`${roleLabel}: ${name}`}
      subtitle={`Signed ${formatTimestamp(signedAt)}`}
      leading={<IconTile icon={Signature} tone="success" />}
    />
  );
}

/** The month's two signatures. Its history adds to them, and is shown, only after a reopening. */
export function MonthSignatures({
  detail: { verification: month, history },
}: {
  detail: MonthDetail;
}): ReactNode {
  return (
    <>
      <SectionHeader title="Sign-offs" />
      <ListGroup>
        <SignatureRow
          roleLabel="Guide"
          name={month.guide_name}
          signedAt={month.guide_signed_off_at}
        />
        <SignatureRow
          roleLabel="Head of department"
          name={month.hod_name}
          signedAt={month.done_at}
        />
      </ListGroup>
      {history.some((event) => event.action === 'reopened') && (
        <>
          <SectionHeader title="History" />
          <ListGroup>
            {history.map((event) => (
              <ListRow
                key={event.id}
                title={describeEvent(event, month.resident_id)}
                subtitle={formatTimestamp(event.created_at)}
                leading={
                  <IconTile
                    icon={EVENT_ICONS[event.action]}
                    tone={event.action === 'reopened' ? 'warning' : 'muted'}
                  />
                }
              />
            ))}
          </ListGroup>
        </>
      )}
    </>
  );
}
