/**
 * Generated from server/openapi.yaml by `npm run generate:api`. Do not edit.
 */
import type {
  DeleteDrpPostingParams,
  DrpPosting,
  ListDrpPostingsParams,
  NewDrpPostingRequest,
  PatchedDrpPostingUpdateRequest,
} from './api.schemas';

import { sendRequest } from '../client';

type SecondParameter<T extends (...args: never) => unknown> = Parameters<T>[1];

/**
 * A resident's DRP postings, latest first.
 */
export const listDrpPostings = (
  params?: ListDrpPostingsParams,
  options?: SecondParameter<typeof sendRequest<DrpPosting[]>>,
) => {
  return sendRequest<DrpPosting[]>({ url: `/api/drp-postings`, method: 'GET', params }, options);
};
/**
 * A resident's DRP postings, latest first.
 */
export const createDrpPosting = (
  newDrpPostingRequest: NewDrpPostingRequest,
  options?: SecondParameter<typeof sendRequest<DrpPosting>>,
) => {
  return sendRequest<DrpPosting>(
    {
      url: `/api/drp-postings`,
      method: 'POST',
      headers: { 'Content-Type': 'application/json' },
      data: newDrpPostingRequest,
    },
    options,
  );
};
/**
 * One DRP posting.
 */
export const getDrpPosting = (
  periodId: string,
  options?: SecondParameter<typeof sendRequest<DrpPosting>>,
) => {
  return sendRequest<DrpPosting>({ url: `/api/drp-postings/${periodId}`, method: 'GET' }, options);
};
/**
 * One DRP posting.
 */
export const updateDrpPosting = (
  periodId: string,
  patchedDrpPostingUpdateRequest?: PatchedDrpPostingUpdateRequest,
  options?: SecondParameter<typeof sendRequest<DrpPosting>>,
) => {
  return sendRequest<DrpPosting>(
    {
      url: `/api/drp-postings/${periodId}`,
      method: 'PATCH',
      headers: { 'Content-Type': 'application/json' },
      data: patchedDrpPostingUpdateRequest,
    },
    options,
  );
};
/**
 * One DRP posting.
 */
export const deleteDrpPosting = (
  periodId: string,
  params?: DeleteDrpPostingParams,
  options?: SecondParameter<typeof sendRequest<void>>,
) => {
  return sendRequest<void>(
    { url: `/api/drp-postings/${periodId}`, method: 'DELETE', params },
    options,
  );
};
export type ListDrpPostingsResult = NonNullable<Awaited<ReturnType<typeof listDrpPostings>>>;
export type CreateDrpPostingResult = NonNullable<Awaited<ReturnType<typeof createDrpPosting>>>;
export type GetDrpPostingResult = NonNullable<Awaited<ReturnType<typeof getDrpPosting>>>;
export type UpdateDrpPostingResult = NonNullable<Awaited<ReturnType<typeof updateDrpPosting>>>;
export type DeleteDrpPostingResult = NonNullable<Awaited<ReturnType<typeof deleteDrpPosting>>>;
