import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { MonthScreen } from '@/components/months/month-screen';

export default function MonthRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <MonthScreen key={id} monthId={id} />;
}
