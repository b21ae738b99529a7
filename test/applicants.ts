import type { Account } from '@/lib/api/generated/api.schemas';

import {
  createApiClient,
  PASSWORD,
  readLatestCode,
  serverClient,
  type TestCollege,
  type TestUser,
} from './test-server';

/** Signs up "Dr. Nisha Verma", who then waits for approval in `college.department`. */
export async function createFacultyApplicant(college: TestCollege): Promise<TestUser> {
  const email = college.admin.email.replace(/.*@/, 'nisha.verma@');
  const signUp = { email, mobile: '9876543210', password: PASSWORD, role: 'faculty' };
  const { data: registration } = await serverClient.post('/api/auth/register', signUp);
  const code = await readLatestCode(email);
  await serverClient.post('/api/auth/verify-code', { ...registration, code });

  const { data: admin } = await (await createApiClient(college.admin)).get<Account>('/me');
  const api = await createApiClient({ id: '', email });
  const response = await api.put<Account>('/me/profile', {
    full_name: 'Dr. Nisha Verma',
    designation: 'Assistant Professor',
    college_id: admin.college?.id,
    department_id: college.department.id,
  });
  return response.data;
}
