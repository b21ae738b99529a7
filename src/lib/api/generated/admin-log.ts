/**
 * Generated from server/openapi.yaml by `npm run generate:api`. Do not edit.
 */
import type { ListAdminLogParams, PaginatedAdminLogEntryList } from './api.schemas';

import { sendRequest } from '../client';

type SecondParameter<T extends (...args: never) => unknown> = Parameters<T>[1];

export const listAdminLog = (
  params?: ListAdminLogParams,
  options?: SecondParameter<typeof sendRequest<PaginatedAdminLogEntryList>>,
) => {
  return sendRequest<PaginatedAdminLogEntryList>(
    { url: `/api/admin-log`, method: 'GET', params },
    options,
  );
};
export type ListAdminLogResult = NonNullable<Awaited<ReturnType<typeof listAdminLog>>>;
