import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { goBack } from '@/components/navigation/go-back';
import { ThesisItemScreen } from '@/components/thesis/thesis-item-screen';

export default function ThesisItemRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <ThesisItemScreen key={id} itemId={id} onDeleted={goBack} />;
}
