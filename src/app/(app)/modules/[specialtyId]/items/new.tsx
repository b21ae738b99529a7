import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { ModuleItemForm } from '@/components/modules/module-item-form';

export default function NewModuleItemScreen(): ReactNode {
  const { specialtyId } = useLocalSearchParams<{ specialtyId: string }>();
  return <ModuleItemForm specialtyId={specialtyId} />;
}
