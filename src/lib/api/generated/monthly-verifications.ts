/**
 * Generated from server/openapi.yaml by `npm run generate:api`. Do not edit.
 */
import type {
  GetMonthSummaryParams,
  ListMonthsParams,
  MonthDetail,
  MonthSignOffRequest,
  MonthSignOffResult,
  MonthSummary,
  PaginatedMonthList,
} from './api.schemas';

import { sendRequest } from '../client';

type SecondParameter<T extends (...args: never) => unknown> = Parameters<T>[1];

export const listMonths = (
  params?: ListMonthsParams,
  options?: SecondParameter<typeof sendRequest<PaginatedMonthList>>,
) => {
  return sendRequest<PaginatedMonthList>(
    { url: `/api/monthly-verifications`, method: 'GET', params },
    options,
  );
};
export const getMonthDetail = (
  monthId: string,
  options?: SecondParameter<typeof sendRequest<MonthDetail>>,
) => {
  return sendRequest<MonthDetail>(
    { url: `/api/monthly-verifications/${monthId}`, method: 'GET' },
    options,
  );
};
export const signOffMonths = (
  monthSignOffRequest: MonthSignOffRequest,
  options?: SecondParameter<typeof sendRequest<MonthSignOffResult>>,
) => {
  return sendRequest<MonthSignOffResult>(
    {
      url: `/api/monthly-verifications/sign-off`,
      method: 'POST',
      headers: { 'Content-Type': 'application/json' },
      data: monthSignOffRequest,
    },
    options,
  );
};
export const getMonthSummary = (
  params?: GetMonthSummaryParams,
  options?: SecondParameter<typeof sendRequest<MonthSummary>>,
) => {
  return sendRequest<MonthSummary>(
    { url: `/api/monthly-verifications/summary`, method: 'GET', params },
    options,
  );
};
export type ListMonthsResult = NonNullable<Awaited<ReturnType<typeof listMonths>>>;
export type GetMonthDetailResult = NonNullable<Awaited<ReturnType<typeof getMonthDetail>>>;
export type SignOffMonthsResult = NonNullable<Awaited<ReturnType<typeof signOffMonths>>>;
export type GetMonthSummaryResult = NonNullable<Awaited<ReturnType<typeof getMonthSummary>>>;
