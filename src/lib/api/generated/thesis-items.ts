/**
 * Generated from server/openapi.yaml by `npm run generate:api`. Do not edit.
 */
import type {
  ListThesisItemsParams,
  NewThesisItemRequest,
  NewThesisVersionRequest,
  PaginatedThesisItemList,
  PatchedThesisItemContentRequest,
  ThesisAcceptanceRequest,
  ThesisItem,
  ThesisItemDetail,
  ThesisRevisionRequest,
} from './api.schemas';

import { sendRequest } from '../client';

type SecondParameter<T extends (...args: never) => unknown> = Parameters<T>[1];

export const listThesisItems = (
  params?: ListThesisItemsParams,
  options?: SecondParameter<typeof sendRequest<PaginatedThesisItemList>>,
) => {
  return sendRequest<PaginatedThesisItemList>(
    { url: `/api/thesis-items`, method: 'GET', params },
    options,
  );
};
export const createThesisItem = (
  newThesisItemRequest: NewThesisItemRequest,
  options?: SecondParameter<typeof sendRequest<ThesisItem>>,
) => {
  const formData = new FormData();
  formData.append(`category`, newThesisItemRequest.category);
  formData.append(`title`, newThesisItemRequest.title);
  if (newThesisItemRequest.mutation_id !== undefined) {
    formData.append(`mutation_id`, newThesisItemRequest.mutation_id);
  }
  formData.append(`file`, newThesisItemRequest.file);

  return sendRequest<ThesisItem>(
    {
      url: `/api/thesis-items`,
      method: 'POST',
      headers: { 'Content-Type': 'multipart/form-data' },
      data: formData,
    },
    options,
  );
};
export const getThesisItem = (
  itemId: string,
  options?: SecondParameter<typeof sendRequest<ThesisItemDetail>>,
) => {
  return sendRequest<ThesisItemDetail>(
    { url: `/api/thesis-items/${itemId}`, method: 'GET' },
    options,
  );
};
export const updateThesisItem = (
  itemId: string,
  patchedThesisItemContentRequest?: PatchedThesisItemContentRequest,
  options?: SecondParameter<typeof sendRequest<ThesisItem>>,
) => {
  return sendRequest<ThesisItem>(
    {
      url: `/api/thesis-items/${itemId}`,
      method: 'PATCH',
      headers: { 'Content-Type': 'application/json' },
      data: patchedThesisItemContentRequest,
    },
    options,
  );
};
export const deleteThesisItem = (
  itemId: string,
  options?: SecondParameter<typeof sendRequest<void>>,
) => {
  return sendRequest<void>({ url: `/api/thesis-items/${itemId}`, method: 'DELETE' }, options);
};
export const acceptThesisItem = (
  itemId: string,
  thesisAcceptanceRequest: ThesisAcceptanceRequest,
  options?: SecondParameter<typeof sendRequest<ThesisItem>>,
) => {
  return sendRequest<ThesisItem>(
    {
      url: `/api/thesis-items/${itemId}/accept`,
      method: 'POST',
      headers: { 'Content-Type': 'application/json' },
      data: thesisAcceptanceRequest,
    },
    options,
  );
};
export const archiveThesisItem = (
  itemId: string,
  options?: SecondParameter<typeof sendRequest<ThesisItem>>,
) => {
  return sendRequest<ThesisItem>(
    { url: `/api/thesis-items/${itemId}/archive`, method: 'POST' },
    options,
  );
};
export const requestThesisRevision = (
  itemId: string,
  thesisRevisionRequest: ThesisRevisionRequest,
  options?: SecondParameter<typeof sendRequest<ThesisItem>>,
) => {
  return sendRequest<ThesisItem>(
    {
      url: `/api/thesis-items/${itemId}/revise`,
      method: 'POST',
      headers: { 'Content-Type': 'application/json' },
      data: thesisRevisionRequest,
    },
    options,
  );
};
export const createThesisVersion = (
  itemId: string,
  newThesisVersionRequest: NewThesisVersionRequest,
  options?: SecondParameter<typeof sendRequest<ThesisItem>>,
) => {
  const formData = new FormData();
  if (newThesisVersionRequest.mutation_id !== undefined) {
    formData.append(`mutation_id`, newThesisVersionRequest.mutation_id);
  }
  formData.append(`file`, newThesisVersionRequest.file);

  return sendRequest<ThesisItem>(
    {
      url: `/api/thesis-items/${itemId}/versions`,
      method: 'POST',
      headers: { 'Content-Type': 'multipart/form-data' },
      data: formData,
    },
    options,
  );
};
export const downloadThesisVersion = (
  itemId: string,
  number: number,
  options?: SecondParameter<typeof sendRequest<Blob>>,
) => {
  return sendRequest<Blob>(
    {
      url: `/api/thesis-items/${itemId}/versions/${number}/file`,
      method: 'GET',
      responseType: 'blob',
    },
    options,
  );
};
export type ListThesisItemsResult = NonNullable<Awaited<ReturnType<typeof listThesisItems>>>;
export type CreateThesisItemResult = NonNullable<Awaited<ReturnType<typeof createThesisItem>>>;
export type GetThesisItemResult = NonNullable<Awaited<ReturnType<typeof getThesisItem>>>;
export type UpdateThesisItemResult = NonNullable<Awaited<ReturnType<typeof updateThesisItem>>>;
export type DeleteThesisItemResult = NonNullable<Awaited<ReturnType<typeof deleteThesisItem>>>;
export type AcceptThesisItemResult = NonNullable<Awaited<ReturnType<typeof acceptThesisItem>>>;
export type ArchiveThesisItemResult = NonNullable<Awaited<ReturnType<typeof archiveThesisItem>>>;
export type RequestThesisRevisionResult = NonNullable<
  Awaited<ReturnType<typeof requestThesisRevision>>
>;
export type CreateThesisVersionResult = NonNullable<
  Awaited<ReturnType<typeof createThesisVersion>>
>;
export type DownloadThesisVersionResult = NonNullable<
  Awaited<ReturnType<typeof downloadThesisVersion>>
>;
