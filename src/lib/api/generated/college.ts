/**
 * Generated from server/openapi.yaml by `npm run generate:api`. Do not edit.
 */
import type { College, CollegeOverview, PrivacyContactRequest } from './api.schemas';

import { sendRequest } from '../client';

type SecondParameter<T extends (...args: never) => unknown> = Parameters<T>[1];

export const getCollegeOverview = (
  options?: SecondParameter<typeof sendRequest<CollegeOverview>>,
) => {
  return sendRequest<CollegeOverview>({ url: `/api/college/overview`, method: 'GET' }, options);
};
export const setPrivacyContact = (
  privacyContactRequest: PrivacyContactRequest,
  options?: SecondParameter<typeof sendRequest<College>>,
) => {
  return sendRequest<College>(
    {
      url: `/api/college/privacy-contact`,
      method: 'PUT',
      headers: { 'Content-Type': 'application/json' },
      data: privacyContactRequest,
    },
    options,
  );
};
export type GetCollegeOverviewResult = NonNullable<Awaited<ReturnType<typeof getCollegeOverview>>>;
export type SetPrivacyContactResult = NonNullable<Awaited<ReturnType<typeof setPrivacyContact>>>;
