import type { Account, ProfileRequest, SignUpRole } from '@/lib/api/generated/api.schemas';

import {
  createApiClient,
  PASSWORD,
  readLatestCode,
  serverClient,
  type TestCollege,
  type TestUser,
} from './test-server';

/** Signs up "Dr. Nisha Verma", who then waits for approval in `college.department`. */
async function createApplicant(
  college: TestCollege,
  role: SignUpRole,
  profile: Partial<ProfileRequest>,
): Promise<TestUser> {
  const email = college.admin.email.replace(/.*@/, 'nisha.verma@');
  const signUp = { email, mobile: '9876543210', password: PASSWORD, role };
  const { data: registration } = await serverClient.post('/api/auth/register', signUp);
  const code = await readLatestCode(email);
  await serverClient.post('/api/auth/verify-code', { ...registration, code });

  const { data: admin } = await (await createApiClient(college.admin)).get<Account>('/me');
  const api = await createApiClient({ id: '', email });
  const response = await api.put<Account>('/me/profile', {
    full_name: 'Dr. Nisha Verma',
    college_id: admin.college?.id,
    department_id: college.department.id,
    ...profile,
  });
  return response.data;
}

export function createFacultyApplicant(college: TestCollege): Promise<TestUser> {
  return createApplicant(college, 'faculty', { designation: 'Assistant Professor' });
}

/** The applicant has the course and batch of `college.resident`. */
export async function createResidentApplicant(college: TestCollege): Promise<TestUser> {
  const api = await createApiClient(college.resident);
  const { resident_profile: profile } = (await api.get<Account>('/me')).data;
  return createApplicant(college, 'resident', {
    specialty_id: profile?.specialty.id,
    batch_year: profile?.batch_year,
    admission_date: profile?.admission_date,
    registration_no: 'MMC/2025/00001',
  });
}
