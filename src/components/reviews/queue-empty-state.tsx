import { router } from 'expo-router';
import CheckCheck from 'lucide-react-native/icons/check-check';
import type { ReactNode } from 'react';

import { openTab } from '@/components/navigation/open-tab';
import { EmptyState } from '@/components/ui/empty-state';
import type { ReviewQueueFilters } from '@/lib/reviews/filters';

const FILTERED_STATE = {
  message: 'No waiting entry matches these filters.',
  action: {
    label: 'Clear filters',
    onPress: () => router.setParams({ residentId: undefined, type: undefined, month: undefined }),
  },
};
const UNFILTERED_STATE = {
  message: 'Entries appear here when your residents submit them.',
  action: { label: 'Check monthly sign-offs', onPress: () => openTab('/monthly') },
};

export function QueueEmptyState({ residentId, type, month }: ReviewQueueFilters): ReactNode {
  const state = residentId || type || month ? FILTERED_STATE : UNFILTERED_STATE;
  return <EmptyState icon={CheckCheck} tone="success" title="Nothing to review." {...state} />;
}
