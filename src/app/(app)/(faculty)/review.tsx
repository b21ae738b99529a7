import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { EntryQueue } from '@/components/reviews/entry-queue';
import { ThesisQueue } from '@/components/reviews/thesis-queue';
import { reviewQueueFiltersSchema } from '@/lib/reviews/filters';

export default function ReviewTab(): ReactNode {
  const params = useLocalSearchParams();
  const filters = reviewQueueFiltersSchema.parse(params);
  if (params.segment === 'thesis') return <ThesisQueue filters={filters} />;
  // The key drops the bulk selection when a filter changes.
  return <EntryQueue key={JSON.stringify(filters)} filters={filters} />;
}
