import { serverClient, type TestCollege } from './test-server';

/** Makes last month pending for `college.resident` and for `colleagueCount` new residents. */
export async function createLastMonth({ resident }: TestCollege, colleagueCount = 0) {
  const path = `/dev/residents/${resident.id}/last-month?colleague_count=${colleagueCount}`;
  return (await serverClient.post<{ id: string; month: string }>(path)).data;
}
