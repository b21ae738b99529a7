/**
 * Generated from server/openapi.yaml by `npm run generate:api`. Do not edit.
 */
import type { Account, AccountClosure, AccountClosureRequest, ProfileRequest } from './api.schemas';

import { sendRequest } from '../client';

type SecondParameter<T extends (...args: never) => unknown> = Parameters<T>[1];

export const getAccount = (options?: SecondParameter<typeof sendRequest<Account>>) => {
  return sendRequest<Account>({ url: `/api/me`, method: 'GET' }, options);
};
export const closeAccount = (
  accountClosureRequest: AccountClosureRequest,
  options?: SecondParameter<typeof sendRequest<AccountClosure>>,
) => {
  return sendRequest<AccountClosure>(
    {
      url: `/api/me/close`,
      method: 'POST',
      headers: { 'Content-Type': 'application/json' },
      data: accountClosureRequest,
    },
    options,
  );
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
export type CloseAccountResult = NonNullable<Awaited<ReturnType<typeof closeAccount>>>;
export type SaveProfileResult = NonNullable<Awaited<ReturnType<typeof saveProfile>>>;
