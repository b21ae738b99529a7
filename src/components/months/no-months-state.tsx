import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import type { ReactNode } from 'react';

import { EmptyState } from '@/components/ui/empty-state';

export function NoMonthsState(): ReactNode {
  return (
    <EmptyState
      icon={CalendarCheck}
      title="No finished months yet"
      message="Each month of the course appears here on the 1st of the next."
    />
  );
}
