/**
 * Generated from server/openapi.yaml by `npm run generate:api`. Do not edit.
 */
import type { Dashboard, UnreadyResidents } from './api.schemas';

import { sendRequest } from '../client';

type SecondParameter<T extends (...args: never) => unknown> = Parameters<T>[1];

export const getDashboard = (options?: SecondParameter<typeof sendRequest<Dashboard>>) => {
  return sendRequest<Dashboard>({ url: `/api/dashboard`, method: 'GET' }, options);
};
/**
 * Final-year residents who are not ready. It counts competencies, so the dashboard omits it.
 */
export const getUnreadyResidents = (
  options?: SecondParameter<typeof sendRequest<UnreadyResidents>>,
) => {
  return sendRequest<UnreadyResidents>(
    { url: `/api/dashboard/unready-residents`, method: 'GET' },
    options,
  );
};
export type GetDashboardResult = NonNullable<Awaited<ReturnType<typeof getDashboard>>>;
export type GetUnreadyResidentsResult = NonNullable<
  Awaited<ReturnType<typeof getUnreadyResidents>>
>;
