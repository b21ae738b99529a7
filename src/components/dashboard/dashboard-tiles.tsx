import { router } from 'expo-router';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import ClipboardPen from 'lucide-react-native/icons/clipboard-pen';
import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import ListChecks from 'lucide-react-native/icons/list-checks';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { StatTile } from '@/components/ui/stat-tile';
import type { ResidentStanding } from '@/lib/api/generated/api.schemas';

export function DashboardTiles({
  standings,
}: {
  standings: readonly ResidentStanding[];
}): ReactNode {
  function getTotal(getCount: (standing: ResidentStanding) => number): number {
    return standings.reduce((sum, standing) => sum + getCount(standing), 0);
  }

  return (
    <>
      <View className="flex-row gap-3">
        <StatTile
          icon={ListChecks}
          label="To review"
          value={getTotal((standing) => standing.pending_entry_count)}
          onPress={() => router.navigate('/review')}
        />
        <StatTile
          icon={CalendarClock}
          tone="destructive"
          label="Monthly overdue"
          value={getTotal((standing) => standing.overdue_months.length)}
          onPress={() => router.navigate('/monthly')}
        />
      </View>
      <View className="flex-row gap-3">
        <StatTile
          icon={ClipboardPen}
          tone="warning"
          label="Appraisals due"
          value={getTotal((standing) => standing.due_quarters.length)}
          onPress={() => router.navigate('/appraisals')}
        />
        <StatTile
          icon={GraduationCap}
          tone="academic"
          label="Thesis items"
          value={getTotal((standing) => standing.pending_thesis_count)}
          onPress={() => router.navigate('/review?segment=thesis')}
        />
      </View>
    </>
  );
}
