/**
 * Generated from server/openapi.yaml by `npm run generate:api`. Do not edit.
 */
import type { QuarterDetail, ResidentOverview } from './api.schemas';

import { sendRequest } from '../client';

type SecondParameter<T extends (...args: never) => unknown> = Parameters<T>[1];

export const getResidentOverview = (
  residentId: string,
  options?: SecondParameter<typeof sendRequest<ResidentOverview>>,
) => {
  return sendRequest<ResidentOverview>(
    { url: `/api/residents/${residentId}`, method: 'GET' },
    options,
  );
};
export const getQuarterDetail = (
  residentId: string,
  year: number,
  quarter: number,
  options?: SecondParameter<typeof sendRequest<QuarterDetail>>,
) => {
  return sendRequest<QuarterDetail>(
    { url: `/api/residents/${residentId}/quarters/${year}/${quarter}`, method: 'GET' },
    options,
  );
};
export type GetResidentOverviewResult = NonNullable<
  Awaited<ReturnType<typeof getResidentOverview>>
>;
export type GetQuarterDetailResult = NonNullable<Awaited<ReturnType<typeof getQuarterDetail>>>;
