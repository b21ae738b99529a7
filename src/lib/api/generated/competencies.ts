/**
 * Generated from server/openapi.yaml by `npm run generate:api`. Do not edit.
 */
import type { ListCompetenciesParams, ModuleProgress } from './api.schemas';

import { sendRequest } from '../client';

type SecondParameter<T extends (...args: never) => unknown> = Parameters<T>[1];

export const listCompetencies = (
  params?: ListCompetenciesParams,
  options?: SecondParameter<typeof sendRequest<ModuleProgress>>,
) => {
  return sendRequest<ModuleProgress>({ url: `/api/competencies`, method: 'GET', params }, options);
};
export type ListCompetenciesResult = NonNullable<Awaited<ReturnType<typeof listCompetencies>>>;
