import type { ReactNode } from 'react';

import { Logbook } from '@/components/logbook/logbook';
import { useResidentDashboard } from '@/hooks/use-resident-dashboard';

export default function LogbookScreen(): ReactNode {
  const { data } = useResidentDashboard();
  return <Logbook dashboard={data} />;
}
