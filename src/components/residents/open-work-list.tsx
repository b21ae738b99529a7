import { router } from 'expo-router';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import ClipboardPen from 'lucide-react-native/icons/clipboard-pen';
import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import ListChecks from 'lucide-react-native/icons/list-checks';
import type { ReactNode } from 'react';

import { openTab } from '@/components/navigation/open-tab';
import { ListGroup } from '@/components/ui/list-group';
import { SettingsRow } from '@/components/ui/list-row';
import type { ResidentStanding } from '@/lib/api/generated/api.schemas';
import { getAppraisalPath } from '@/lib/appraisals/quarters';
import { formatMonth } from '@/lib/dates';
import { listOpenWork } from '@/lib/residents/standing';
import { formatCount } from '@/lib/text';

function describeBacklog(oldestName: string, itemCount: number): string {
  return itemCount > 1 ? `${oldestName} and ${itemCount - 1} more` : oldestName;
}

/** Links to the work that faculty have open for a resident. A backlog opens at its oldest item. */
export function OpenWorkList({ standing }: { standing: ResidentStanding }): ReactNode {
  if (listOpenWork(standing).length === 0) return null;
  const { resident, overdue_months: months, due_quarters: quarters } = standing;
  const [oldestMonth] = months;
  const [oldestQuarter] = quarters;
  const queuePath = `/review?residentId=${resident.id}`;
  return (
    <ListGroup>
      {oldestMonth && (
        <SettingsRow
          icon={CalendarClock}
          tone="destructive"
          title="Sign-off overdue"
          subtitle={describeBacklog(formatMonth(oldestMonth.month), months.length)}
          onPress={() => router.push(`/months/${oldestMonth.id}`)}
        />
      )}
      {standing.pending_entry_count > 0 && (
        <SettingsRow
          icon={ListChecks}
          title={`${formatCount(standing.pending_entry_count, 'entry', 'entries')} to review`}
          onPress={() => openTab(queuePath)}
        />
      )}
      {oldestQuarter && (
        <SettingsRow
          icon={ClipboardPen}
          tone="warning"
          title="Appraisal due"
          subtitle={describeBacklog(oldestQuarter.display_name, quarters.length)}
          onPress={() => router.push(getAppraisalPath(resident.id, oldestQuarter))}
        />
      )}
      {standing.pending_thesis_count > 0 && (
        <SettingsRow
          icon={GraduationCap}
          tone="academic"
          title={`${formatCount(standing.pending_thesis_count, 'thesis item')} to review`}
          onPress={() => openTab(`${queuePath}&segment=thesis`)}
        />
      )}
    </ListGroup>
  );
}
