import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import type { ReactNode } from 'react';

import { ScoreChart } from '@/components/charts/score-chart';
import { Card } from '@/components/ui/card';
import { EmptyState } from '@/components/ui/empty-state';
import { SectionHeader } from '@/components/ui/section-header';
import { Text } from '@/components/ui/text';
import { CourseWeeks } from '@/components/weeks/course-weeks';
import { useThemeColors } from '@/hooks/use-theme';
import type { ResidentOverview } from '@/lib/api/generated/api.schemas';
import { formatDate } from '@/lib/dates';
import { countEntries } from '@/lib/residents/standing';

import { ActivityChart, toMonthColumn } from './activity-chart';
import { MissingWeekList } from './missing-week-list';

export function ResidentActivity({ overview }: { overview: ResidentOverview }): ReactNode {
  const colors = useThemeColors();
  const { activity, weeks, profile } = overview;
  if (activity.length === 0) {
    return (
      <EmptyState
        icon={CalendarClock}
        title="The course hasn’t begun"
        message={`Activity appears here from ${formatDate(profile.admission_date)}.`}
      />
    );
  }
  const scores = activity.map((month) => month.mean_score);
  return (
    <>
      <SectionHeader title="Entries by month" />
      <Card className="gap-2">
        {countEntries(overview) > 0 ? (
          <ActivityChart activity={activity} />
        ) : (
          <Text tone="muted">No entries submitted yet.</Text>
        )}
      </Card>
      <SectionHeader title="Weeks" />
      <Card>
        <CourseWeeks weeks={weeks} />
        <MissingWeekList weeks={weeks} />
      </Card>
      <SectionHeader title="Score trend" />
      <Card className="gap-2">
        {overview.mean_score === null ? (
          <Text tone="muted">
            The trend starts with the first entry that is verified with a score.
          </Text>
        ) : (
          <ScoreChart
            columns={activity.map(toMonthColumn)}
            series={[{ label: 'Mean score of verified entries', color: colors.primary, scores }]}
          />
        )}
      </Card>
    </>
  );
}
