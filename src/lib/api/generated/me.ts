/**
 * Generated from server/openapi.yaml by `npm run generate:api`. Do not edit.
 */
import type { Account, ProfileRequest } from './api.schemas';

import { sendRequest } from '../client';

type SecondParameter<T extends (...args: never) => unknown> = Parameters<T>[1];

export const getAccount = (options?: SecondParameter<typeof sendRequest<Account>>) => {
  return sendRequest<Account>({ url: `/api/me`, method: 'GET' }, options);
};
export const saveProfile = (
  profileRequest: ProfileRequest,
  options?: SecondParameter<typeof sendRequest<Account>>,
) => {
  return sendRequest<Account>(
    {
      url: `/api/me/profile`,
      method: 'PUT',
      headers: { 'Content-Type': 'application/json' },
      data: profileRequest,
    },
    options,
  );
};
export type GetAccountResult = NonNullable<Awaited<ReturnType<typeof getAccount>>>;
export type SaveProfileResult = NonNullable<Awaited<ReturnType<typeof saveProfile>>>;
