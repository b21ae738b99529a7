import { router } from 'expo-router';
import ListFilter from 'lucide-react-native/icons/list-filter';
import type { ReactNode } from 'react';

import { TabScreen } from '@/components/navigation/tab-screen';
import { NotificationBell } from '@/components/notifications/notification-bell';
import { ThesisReviewList } from '@/components/thesis/thesis-review-list';
import { ThesisSplitView } from '@/components/thesis/thesis-split-view';
import { Banner } from '@/components/ui/banner';
import { useThesisReviewQueue } from '@/hooks/use-thesis-items';
import { invalidateAllQueries } from '@/lib/api/query-client';
import type { ReviewQueueFilters } from '@/lib/reviews/filters';

import { QueueSwitch } from './queue-switch';

const SHOW_ALL_ACTION = {
  label: 'Show all',
  onPress: () => router.setParams({ residentId: undefined }),
};

export function ThesisQueue({ filters }: { filters: ReviewQueueFilters }): ReactNode {
  const { data: items = [] } = useThesisReviewQueue(filters.residentId);
  return (
    <ThesisSplitView hasItems={items.length > 0}>
      {(selection) => (
        <TabScreen
          title="Review"
          eyebrow="Thesis and research"
          actions={<NotificationBell />}
          onRefresh={invalidateAllQueries}
        >
          <QueueSwitch segment="thesis" filters={filters} />
          {filters.residentId !== undefined && (
            <Banner icon={ListFilter} message="Showing one resident" action={SHOW_ALL_ACTION} />
          )}
          <ThesisReviewList residentId={filters.residentId} {...selection} />
        </TabScreen>
      )}
    </ThesisSplitView>
  );
}
