/**
 * Generated from server/openapi.yaml by `npm run generate:api`. Do not edit.
 */
import type {
  Appraisal,
  GetQuarterAppraisalsParams,
  GetResidentAppraisalsParams,
  ListAppraisalsParams,
  NewAppraisalRequest,
  PaginatedAppraisalList,
  PatchedAppraisalContentRequest,
  QuarterAppraisals,
  ResidentAppraisals,
} from './api.schemas';

import { sendRequest } from '../client';

type SecondParameter<T extends (...args: never) => unknown> = Parameters<T>[1];

export const listAppraisals = (
  params?: ListAppraisalsParams,
  options?: SecondParameter<typeof sendRequest<PaginatedAppraisalList>>,
) => {
  return sendRequest<PaginatedAppraisalList>(
    { url: `/api/appraisals`, method: 'GET', params },
    options,
  );
};
export const createAppraisal = (
  newAppraisalRequest: NewAppraisalRequest,
  options?: SecondParameter<typeof sendRequest<Appraisal>>,
) => {
  return sendRequest<Appraisal>(
    {
      url: `/api/appraisals`,
      method: 'POST',
      headers: { 'Content-Type': 'application/json' },
      data: newAppraisalRequest,
    },
    options,
  );
};
export const getAppraisal = (
  appraisalId: string,
  options?: SecondParameter<typeof sendRequest<Appraisal>>,
) => {
  return sendRequest<Appraisal>({ url: `/api/appraisals/${appraisalId}`, method: 'GET' }, options);
};
export const updateAppraisal = (
  appraisalId: string,
  patchedAppraisalContentRequest?: PatchedAppraisalContentRequest,
  options?: SecondParameter<typeof sendRequest<Appraisal>>,
) => {
  return sendRequest<Appraisal>(
    {
      url: `/api/appraisals/${appraisalId}`,
      method: 'PATCH',
      headers: { 'Content-Type': 'application/json' },
      data: patchedAppraisalContentRequest,
    },
    options,
  );
};
export const getQuarterAppraisals = (
  params?: GetQuarterAppraisalsParams,
  options?: SecondParameter<typeof sendRequest<QuarterAppraisals>>,
) => {
  return sendRequest<QuarterAppraisals>(
    { url: `/api/appraisals/by-quarter`, method: 'GET', params },
    options,
  );
};
export const getResidentAppraisals = (
  params?: GetResidentAppraisalsParams,
  options?: SecondParameter<typeof sendRequest<ResidentAppraisals>>,
) => {
  return sendRequest<ResidentAppraisals>(
    { url: `/api/appraisals/by-resident`, method: 'GET', params },
    options,
  );
};
export type ListAppraisalsResult = NonNullable<Awaited<ReturnType<typeof listAppraisals>>>;
export type CreateAppraisalResult = NonNullable<Awaited<ReturnType<typeof createAppraisal>>>;
export type GetAppraisalResult = NonNullable<Awaited<ReturnType<typeof getAppraisal>>>;
export type UpdateAppraisalResult = NonNullable<Awaited<ReturnType<typeof updateAppraisal>>>;
export type GetQuarterAppraisalsResult = NonNullable<
  Awaited<ReturnType<typeof getQuarterAppraisals>>
>;
export type GetResidentAppraisalsResult = NonNullable<
  Awaited<ReturnType<typeof getResidentAppraisals>>
>;
