import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { ModuleDetail } from '@/components/modules/module-detail';

export default function ModuleScreen(): ReactNode {
  const { specialtyId } = useLocalSearchParams<{ specialtyId: string }>();
  return <ModuleDetail specialtyId={specialtyId} />;
}
