import { useMutation, useQuery, type UseMutationResult } from '@tanstack/react-query';

import { queryClient } from '@/lib/api/query-client';
import type { PushPermission } from '@/lib/push/push-gateway';
import { getPermission, requestPermission } from '@/lib/push/system-notifications';

const PERMISSION_KEY = ['push-permission'];

/** Reads the permission again whenever the app returns to the foreground, as from Settings. */
export function usePushPermission(): PushPermission | undefined {
  return useQuery({
    queryKey: PERMISSION_KEY,
    queryFn: getPermission,
    networkMode: 'always',
    refetchOnWindowFocus: 'always',
  }).data;
}

export function useRequestPushPermission(): UseMutationResult<PushPermission, Error, void> {
  return useMutation({
    meta: { isLocal: true },
    mutationFn: requestPermission,
    onSuccess: (permission) => queryClient.setQueryData(PERMISSION_KEY, permission),
  });
}
