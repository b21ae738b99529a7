import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { goBack } from '@/components/navigation/go-back';
import { ReviewScreen } from '@/components/reviews/review-screen';
import { RoleGuard } from '@/components/session/role-guard';
import { reviewQueueFiltersSchema } from '@/lib/reviews/filters';
import { FACULTY_ROLES } from '@/lib/roles';

export default function ReviewRoute(): ReactNode {
  const params = useLocalSearchParams<{ id: string }>();
  return (
    <RoleGuard roles={FACULTY_ROLES}>
      <ReviewScreen
        entryId={params.id}
        filters={reviewQueueFiltersSchema.parse(params)}
        onOpenEntry={(id) => router.setParams({ id })}
        onFinish={goBack}
      />
    </RoleGuard>
  );
}
