import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { StackListScreen } from '@/components/navigation/stack-screen';
import { CompetencyList } from '@/components/progress/competency-list';
import { useResidentName } from '@/hooks/use-residents';

export default function CompetenciesScreen(): ReactNode {
  const { residentId } = useLocalSearchParams<{ residentId?: string }>();
  const residentName = useResidentName(residentId);
  return (
    <CompetencyList
      residentId={residentId}
      renderScreen={(listProps) => (
        <StackListScreen title="Competencies" subtitle={residentName} {...listProps} />
      )}
    />
  );
}
