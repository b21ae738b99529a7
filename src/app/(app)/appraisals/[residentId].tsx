import { Redirect, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { z } from 'zod';

import { AppraisalScreen } from '@/components/appraisals/appraisal-screen';
import { RoleGuard } from '@/components/session/role-guard';
import { quarterParamsSchema } from '@/lib/appraisals/quarters';
import { FACULTY_ROLES } from '@/lib/roles';

const paramsSchema = quarterParamsSchema.extend({ residentId: z.uuid() });

export default function AppraisalRoute(): ReactNode {
  const { data: params } = paramsSchema.safeParse(useLocalSearchParams());
  if (!params) return <Redirect href="/appraisals" />;
  return (
    <RoleGuard roles={FACULTY_ROLES}>
      <AppraisalScreen
        key={JSON.stringify(params)}
        residentId={params.residentId}
        quarter={{ year: params.year, number: params.quarter }}
      />
    </RoleGuard>
  );
}
