/**
 * Generated from server/openapi.yaml by `npm run generate:api`. Do not edit.
 */
import type { Specialty } from './api.schemas';

import { sendRequest } from '../client';

type SecondParameter<T extends (...args: never) => unknown> = Parameters<T>[1];

export const listSpecialties = (options?: SecondParameter<typeof sendRequest<Specialty[]>>) => {
  return sendRequest<Specialty[]>({ url: `/api/specialties`, method: 'GET' }, options);
};
export type ListSpecialtiesResult = NonNullable<Awaited<ReturnType<typeof listSpecialties>>>;
