/**
 * Generated from server/openapi.yaml by `npm run generate:api`. Do not edit.
 */
import type { Dashboard } from './api.schemas';

import { sendRequest } from '../client';

type SecondParameter<T extends (...args: never) => unknown> = Parameters<T>[1];

export const getDashboard = (options?: SecondParameter<typeof sendRequest<Dashboard>>) => {
  return sendRequest<Dashboard>({ url: `/api/dashboard`, method: 'GET' }, options);
};
export type GetDashboardResult = NonNullable<Awaited<ReturnType<typeof getDashboard>>>;
