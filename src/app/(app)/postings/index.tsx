import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { StackScreen } from '@/components/navigation/stack-screen';
import { PostingList } from '@/components/postings/posting-list';
import { UnsyncedBanner } from '@/components/sync/unsynced-banner';
import { usePeriods } from '@/hooks/use-periods';
import { useResidentName } from '@/hooks/use-residents';

export default function PostingsScreen(): ReactNode {
  const { residentId } = useLocalSearchParams<{ residentId?: string }>();
  const residentName = useResidentName(residentId);
  const { refetch } = usePeriods(residentId);
  return (
    <StackScreen title="Postings" subtitle={residentName} onRefresh={refetch}>
      {!residentId && <UnsyncedBanner />}
      <PostingList residentId={residentId} />
    </StackScreen>
  );
}
