import type { ReactNode } from 'react';

import { Banner } from '@/components/ui/banner';
import { ChipRowSkeleton } from '@/components/ui/skeleton';
import { useCompetencies } from '@/hooks/use-competencies';

/** Stands in for the suggestions until the resident's module has loaded. */
export function ModuleStatus(): ReactNode {
  const { data, isFetching, refetch } = useCompetencies();
  if (data) return null;
  if (isFetching) return <ChipRowSkeleton rowCount={3} />;
  return (
    <Banner
      tone="warning"
      message="Your competencies didn’t load. An entry without one won’t add to your progress."
      action={{ label: 'Retry', onPress: () => refetch() }}
    />
  );
}
