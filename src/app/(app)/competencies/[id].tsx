import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { CompetencyDetail } from '@/components/progress/competency-detail';

export default function CompetencyScreen(): ReactNode {
  const { id, residentId } = useLocalSearchParams<{ id: string; residentId?: string }>();
  return <CompetencyDetail competencyId={id} residentId={residentId} />;
}
