/**
 * Generated from server/openapi.yaml by `npm run generate:api`. Do not edit.
 */
import type { Health } from './api.schemas';

import { sendRequest } from '../client';

type SecondParameter<T extends (...args: never) => unknown> = Parameters<T>[1];

/**
 * Answers 200 when the server can reach its database.
 */
export const getHealth = (options?: SecondParameter<typeof sendRequest<Health>>) => {
  return sendRequest<Health>({ url: `/api/health`, method: 'GET' }, options);
};
export type GetHealthResult = NonNullable<Awaited<ReturnType<typeof getHealth>>>;
