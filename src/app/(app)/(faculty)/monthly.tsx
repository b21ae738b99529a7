import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { MonthsByMonth } from '@/components/months/months-by-month';
import { MonthsByResident } from '@/components/months/months-by-resident';

export default function MonthlyTab(): ReactNode {
  return useLocalSearchParams().segment === 'resident' ? <MonthsByResident /> : <MonthsByMonth />;
}
