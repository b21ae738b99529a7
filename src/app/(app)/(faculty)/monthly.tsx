import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { MonthsByMonth } from '@/components/months/months-by-month';
import { MonthsByResident } from '@/components/months/months-by-resident';
import { SegmentedControl } from '@/components/ui/segmented-control';

const VIEW_OPTIONS = [
  { value: 'month', label: 'By month' },
  { value: 'resident', label: 'By resident' },
];

export default function MonthlyTab(): ReactNode {
  const view = useLocalSearchParams().segment === 'resident' ? 'resident' : 'month';
  const MonthList = view === 'month' ? MonthsByMonth : MonthsByResident;
  return (
    <MonthList
      viewSwitch={
        <SegmentedControl
          label="View"
          options={VIEW_OPTIONS}
          value={view}
          onChange={(segment) => router.setParams({ segment })}
        />
      }
    />
  );
}
