import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import type { Module, ModuleSummary } from '@/lib/api/generated/api.schemas';
import { getModule, listModules } from '@/lib/api/generated/modules';

import { useScreenQuery } from './use-screen-query';

export function useModules(): UseQueryResult<ModuleSummary[]> {
  return useScreenQuery({ queryKey: ['modules'], queryFn: () => listModules() });
}

export function useModule(specialtyId: string): UseQueryResult<Module> {
  return useQuery({ queryKey: ['modules', specialtyId], queryFn: () => getModule(specialtyId) });
}
