import type { NewAppraisalRequest, QuarterAppraisals } from '@/lib/api/generated/api.schemas';
import type { QuarterKey } from '@/lib/appraisals/quarters';

import { createApiClient, type TestCollege } from './test-server';

/** Returns the begun quarters of the sample course, latest first. The second is always due. */
export async function listCourseQuarters(college: TestCollege) {
  const api = await createApiClient(college.hod);
  const { data } = await api.get<QuarterAppraisals>('/appraisals/by-quarter');
  return data.options.map(({ quarter }) => quarter);
}

/** Creates an appraisal of `college.resident`; by default a submitted one with every score 3. */
export async function createTestAppraisal(
  college: TestCollege,
  { year, number }: QuarterKey,
  values: Partial<NewAppraisalRequest> = {},
) {
  const api = await createApiClient(college.hod);
  await api.post('/appraisals', {
    resident_id: college.resident.id,
    year,
    quarter: number,
    knowledge: 3,
    skills: 3,
    attitude: 3,
    communication: 3,
    aetcom_score: 3,
    status: 'submitted',
    ...values,
  });
}
