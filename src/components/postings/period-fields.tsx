import type { ReactNode } from 'react';

import { ListGroup } from '@/components/ui/list-group';
import { DetailRow } from '@/components/ui/list-row';
import { Text } from '@/components/ui/text';
import { formatDate } from '@/lib/dates';
import type { Period } from '@/lib/sync/types';

/** The filled fields of a DRP posting, rotation or period of leave. */
export function PeriodFields({ period }: { period: Period }): ReactNode {
  const posting = 'kind' in period ? null : period;
  return (
    <ListGroup>
      {posting && <DetailRow label="District" value={posting.district} />}
      <DetailRow label="Start date" value={formatDate(period.start_date)} />
      <DetailRow label="End date" value={formatDate(period.end_date)} />
      {posting?.supervisor_name ? (
        <DetailRow label="Supervisor" value={posting.supervisor_name} />
      ) : null}
      {period.notes ? (
        <Text selectable className="px-3.5 py-3">
          {period.notes}
        </Text>
      ) : null}
    </ListGroup>
  );
}
