import { router } from 'expo-router';
import type { ReactNode } from 'react';

import type { ListBodyProps } from '@/components/navigation/list-body';
import { TabListScreen } from '@/components/navigation/tab-screen';
import { NotificationBell } from '@/components/notifications/notification-bell';
import { SegmentedControl } from '@/components/ui/segmented-control';

const VIEW_OPTIONS = [
  { value: 'month', label: 'By month' },
  { value: 'resident', label: 'By resident' },
];

/** The list of the Monthly tab, below the switch between its two views. */
export function MonthlyListScreen<Item>({
  view,
  header,
  ...screenProps
}: ListBodyProps<Item> & { view: 'month' | 'resident'; footer?: ReactNode }): ReactNode {
  return (
    <TabListScreen
      {...screenProps}
      title="Monthly"
      eyebrow="Verification and sign-off"
      actions={<NotificationBell />}
      layout="grouped"
      header={
        <>
          <SegmentedControl
            label="View"
            options={VIEW_OPTIONS}
            value={view}
            onChange={(segment) => router.setParams({ segment })}
          />
          {header}
        </>
      }
    />
  );
}
