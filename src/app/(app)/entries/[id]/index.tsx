import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { EntryDetail } from '@/components/entries/entry-detail';
import { goBack } from '@/components/navigation/go-back';

export default function EntryScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <EntryDetail entryId={id} onRemoved={goBack} />;
}
