/** Arranges data on the temporary server that Jest and Playwright start. */
import axios from 'axios';

import type { Entry, NewEntryRequest, TokenPair } from '@/lib/api/generated/api.schemas';
import { getToday } from '@/lib/dates';

import demoAccounts from '../dev/demo-accounts.json';

export const API_URL = `http://127.0.0.1:${process.env.API_PORT}`;
export const PASSWORD = demoAccounts.password;

export interface TestUser {
  id: string;
  email: string;
}

/** Mirrors `SampleCollege` in server/dev/sample_college.py. */
export interface TestCollege {
  department: { id: string };
  other_department: { id: string };
  admin: TestUser;
  hod: TestUser;
  guide: TestUser;
  co_guide: TestUser;
  unlinked_guide: TestUser;
  other_department_hod: TestUser;
  resident: TestUser;
  unlinked_resident: TestUser;
  competency: { id: string };
}

export const serverClient = axios.create({ baseURL: API_URL, adapter: 'http', proxy: false });

export async function createCollege() {
  return (await serverClient.post<TestCollege>('/dev/colleges')).data;
}

/** The college's name ends with the first label of its accounts' email domain. */
export function getCollegeName({ admin }: TestCollege) {
  return `Sample Medical College ${admin.email.split('@')[1].split('.')[0]}`;
}

export async function createTokens({ email }: TestUser) {
  return (await serverClient.post<TokenPair>('/api/auth/login', { email, password: PASSWORD }))
    .data;
}

/** Returns an axios instance that calls `/api` as `user`. */
export async function createApiClient(user: TestUser) {
  const { access } = await createTokens(user);
  return serverClient.create({
    baseURL: `${API_URL}/api`,
    headers: { Authorization: `Bearer ${access}` },
  });
}

/** Creates an entry of `college.resident`; by default a submitted "Open appendicectomy". */
export async function createTestEntry(college: TestCollege, values: Partial<NewEntryRequest> = {}) {
  const api = await createApiClient(college.resident);
  const response = await api.post<Entry>('/entries', {
    type: 'procedure',
    role: 'performed',
    competency_id: college.competency.id,
    activity_date: getToday(),
    status: 'submitted',
    ...values,
  });
  return response.data;
}

export async function verifyTestEntry(college: TestCollege, { id, revision }: Entry) {
  const api = await createApiClient(college.guide);
  await api.post(`/entries/${id}/verify`, { revision, score: 4 });
}

export async function readLatestEmail(recipient: string): Promise<string> {
  return (await serverClient.get('/dev/emails', { params: { recipient } })).data[0].body;
}

export async function readLatestCode(recipient: string) {
  return String((await readLatestEmail(recipient)).match(/\b\d{6}\b/));
}
