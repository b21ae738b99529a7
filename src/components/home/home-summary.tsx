import { router } from 'expo-router';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import Clock from 'lucide-react-native/icons/clock';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { FirstEntryState } from '@/components/entries/first-entry-state';
import { StatTile } from '@/components/ui/stat-tile';
import { MissingWeeksBanner } from '@/components/weeks/missing-weeks-banner';
import { useResidentProfile } from '@/hooks/use-account';
import type { ResidentDashboard } from '@/lib/api/generated/api.schemas';
import { formatDayAndMonth } from '@/lib/dates';
import { sumStatusCounts } from '@/lib/entries/status';
import { isMissingWeek } from '@/lib/entries/weeks';

import { DraftsAlert, ReturnedEntriesAlert } from './home-alerts';
import { WeekCard } from './week-card';

/** The week, the counts and the alerts that need action, or the invitation to a first entry. */
export function HomeSummary({ dashboard }: { dashboard: ResidentDashboard }): ReactNode {
  'use memo';
  const { status_counts: counts, next_verification_date: verificationDate } = dashboard;
  const { can_submit } = useResidentProfile();
  const missingWeeks = dashboard.weeks.filter(isMissingWeek).reverse();

  if (sumStatusCounts(counts) === 0) {
    return (
      <>
        <FirstEntryState />
        {can_submit && <MissingWeeksBanner weeks={missingWeeks} />}
      </>
    );
  }
  return (
    <>
      <WeekCard dayCounts={dashboard.day_counts} />
      <View className="flex-row gap-3">
        <StatTile
          icon={Clock}
          label="Unverified"
          value={counts.submitted}
          onPress={() => router.navigate('/logbook?status=submitted')}
        />
        <StatTile
          icon={CalendarCheck}
          tone="academic"
          label="Next verification"
          value={verificationDate ? formatDayAndMonth(verificationDate) : 'None'}
          onPress={() => router.push('/months')}
        />
      </View>
      {counts.returned > 0 && <ReturnedEntriesAlert entryCount={counts.returned} />}
      <MissingWeeksBanner weeks={missingWeeks} />
      <DraftsAlert entryCount={counts.draft} />
    </>
  );
}
