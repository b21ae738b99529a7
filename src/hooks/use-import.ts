import {
  useMutation,
  useQuery,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';

import type { ImportReport } from '@/lib/api/generated/api.schemas';
import type { ImportOperation } from '@/lib/imports/operations';

export interface ImportState {
  preview: UseQueryResult<ImportReport>;
  confirmation: UseMutationResult<ImportReport, Error, void>;
}

export function useImport({ key, send }: ImportOperation): ImportState {
  const preview = useQuery({
    queryKey: ['import-preview', ...key],
    queryFn: () => send(false),
    // A background refetch would upload the file again.
    staleTime: 'static',
    gcTime: 0,
    retry: false,
  });
  const confirmation = useMutation({ mutationFn: () => send(true) });
  return { preview, confirmation };
}
