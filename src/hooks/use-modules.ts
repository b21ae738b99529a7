import {
  useMutation,
  useQuery,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';

import type { Module, ModuleSummary } from '@/lib/api/generated/api.schemas';
import { deleteModuleItem, getModule, listModules } from '@/lib/api/generated/modules';

export function useModules(): UseQueryResult<ModuleSummary[]> {
  return useQuery({ queryKey: ['modules'], queryFn: () => listModules() });
}

export function useModule(specialtyId: string): UseQueryResult<Module> {
  return useQuery({ queryKey: ['modules', specialtyId], queryFn: () => getModule(specialtyId) });
}

export function useDeleteModuleItem(specialtyId: string): UseMutationResult<void, Error, string> {
  return useMutation({ mutationFn: (itemId) => deleteModuleItem(specialtyId, itemId) });
}
