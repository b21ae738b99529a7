import { queryOptions } from '@tanstack/react-query';

import type { ProfileRequest } from '@/lib/api/generated/api.schemas';
import { getAccount, saveProfile } from '@/lib/api/generated/me';
import { OFFLINE_QUERY_OPTIONS, queryClient } from '@/lib/api/query-client';

export const ACCOUNT_QUERY = queryOptions({
  ...OFFLINE_QUERY_OPTIONS,
  queryKey: ['account'],
  queryFn: () => getAccount(),
});

export async function updateProfile(profile: ProfileRequest): Promise<void> {
  queryClient.setQueryData(ACCOUNT_QUERY.queryKey, await saveProfile(profile));
}
