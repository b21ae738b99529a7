import type { Notification } from '@/lib/api/generated/api.schemas';

import {
  createApiClient,
  createTestEntry,
  serverClient,
  verifyTestEntry,
  type TestCollege,
  type TestUser,
} from './test-server';

/** Runs the reminder job with a month of `college.resident` that is pending for 7 days. */
export async function sendOverdueReminder({ resident }: TestCollege) {
  const url = `/dev/residents/${resident.id}/overdue-reminder`;
  return (await serverClient.post<{ id: string; month: string }>(url)).data;
}

/** Sends "Entry verified" to `college.resident`. */
export async function sendVerificationAlert(college: TestCollege) {
  await verifyTestEntry(college, await createTestEntry(college));
}

export async function listInbox(user: TestUser) {
  const api = await createApiClient(user);
  return (await api.get<{ results: Notification[] }>('/notifications')).data.results;
}

export async function findEmailLink({ email: recipient }: TestUser, subject: string) {
  const response = await serverClient.get<{ subject: string; body: string }[]>('/dev/emails', {
    params: { recipient },
  });
  return response.data.find((email) => email.subject === subject)?.body.match(/http\S+/)?.[0];
}
