/**
 * Generated from server/openapi.yaml by `npm run generate:api`. Do not edit.
 */
import type {
  AttachmentRequest,
  BulkVerificationRequest,
  BulkVerificationResult,
  DeleteAttachmentParams,
  DeleteEntryParams,
  Entry,
  EntryReopeningRequest,
  EntryReturnRequest,
  EntryVerificationRequest,
  ListEntriesParams,
  NewEntryRequest,
  PaginatedEntryList,
  PatchedEntryUpdateRequest,
  RecordMutationRequest,
  ThreadItem,
} from './api.schemas';

import { sendRequest } from '../client';

type SecondParameter<T extends (...args: never) => unknown> = Parameters<T>[1];

export const listEntries = (
  params?: ListEntriesParams,
  options?: SecondParameter<typeof sendRequest<PaginatedEntryList>>,
) => {
  return sendRequest<PaginatedEntryList>({ url: `/api/entries`, method: 'GET', params }, options);
};
export const createEntry = (
  newEntryRequest: NewEntryRequest,
  options?: SecondParameter<typeof sendRequest<Entry>>,
) => {
  return sendRequest<Entry>(
    {
      url: `/api/entries`,
      method: 'POST',
      headers: { 'Content-Type': 'application/json' },
      data: newEntryRequest,
    },
    options,
  );
};
export const getEntry = (entryId: string, options?: SecondParameter<typeof sendRequest<Entry>>) => {
  return sendRequest<Entry>({ url: `/api/entries/${entryId}`, method: 'GET' }, options);
};
export const updateEntry = (
  entryId: string,
  patchedEntryUpdateRequest?: PatchedEntryUpdateRequest,
  options?: SecondParameter<typeof sendRequest<Entry>>,
) => {
  return sendRequest<Entry>(
    {
      url: `/api/entries/${entryId}`,
      method: 'PATCH',
      headers: { 'Content-Type': 'application/json' },
      data: patchedEntryUpdateRequest,
    },
    options,
  );
};
export const deleteEntry = (
  entryId: string,
  params?: DeleteEntryParams,
  options?: SecondParameter<typeof sendRequest<void>>,
) => {
  return sendRequest<void>({ url: `/api/entries/${entryId}`, method: 'DELETE', params }, options);
};
export const downloadAttachment = (
  entryId: string,
  options?: SecondParameter<typeof sendRequest<Blob>>,
) => {
  return sendRequest<Blob>(
    { url: `/api/entries/${entryId}/attachment`, method: 'GET', responseType: 'blob' },
    options,
  );
};
export const uploadAttachment = (
  entryId: string,
  attachmentRequest: AttachmentRequest,
  options?: SecondParameter<typeof sendRequest<Entry>>,
) => {
  const formData = new FormData();
  if (attachmentRequest.mutation_id !== undefined) {
    formData.append(`mutation_id`, attachmentRequest.mutation_id);
  }
  if (attachmentRequest.revision !== undefined) {
    formData.append(`revision`, attachmentRequest.revision.toString());
  }
  formData.append(`file`, attachmentRequest.file);

  return sendRequest<Entry>(
    {
      url: `/api/entries/${entryId}/attachment`,
      method: 'POST',
      headers: { 'Content-Type': 'multipart/form-data' },
      data: formData,
    },
    options,
  );
};
export const deleteAttachment = (
  entryId: string,
  params?: DeleteAttachmentParams,
  options?: SecondParameter<typeof sendRequest<Entry>>,
) => {
  return sendRequest<Entry>(
    { url: `/api/entries/${entryId}/attachment`, method: 'DELETE', params },
    options,
  );
};
export const reopenEntry = (
  entryId: string,
  entryReopeningRequest: EntryReopeningRequest,
  options?: SecondParameter<typeof sendRequest<Entry>>,
) => {
  return sendRequest<Entry>(
    {
      url: `/api/entries/${entryId}/reopen`,
      method: 'POST',
      headers: { 'Content-Type': 'application/json' },
      data: entryReopeningRequest,
    },
    options,
  );
};
export const returnEntry = (
  entryId: string,
  entryReturnRequest: EntryReturnRequest,
  options?: SecondParameter<typeof sendRequest<Entry>>,
) => {
  return sendRequest<Entry>(
    {
      url: `/api/entries/${entryId}/return`,
      method: 'POST',
      headers: { 'Content-Type': 'application/json' },
      data: entryReturnRequest,
    },
    options,
  );
};
export const submitEntry = (
  entryId: string,
  recordMutationRequest?: RecordMutationRequest,
  options?: SecondParameter<typeof sendRequest<Entry>>,
) => {
  return sendRequest<Entry>(
    {
      url: `/api/entries/${entryId}/submit`,
      method: 'POST',
      headers: { 'Content-Type': 'application/json' },
      data: recordMutationRequest,
    },
    options,
  );
};
export const getEntryThread = (
  entryId: string,
  options?: SecondParameter<typeof sendRequest<ThreadItem[]>>,
) => {
  return sendRequest<ThreadItem[]>(
    { url: `/api/entries/${entryId}/thread`, method: 'GET' },
    options,
  );
};
export const verifyEntry = (
  entryId: string,
  entryVerificationRequest: EntryVerificationRequest,
  options?: SecondParameter<typeof sendRequest<Entry>>,
) => {
  return sendRequest<Entry>(
    {
      url: `/api/entries/${entryId}/verify`,
      method: 'POST',
      headers: { 'Content-Type': 'application/json' },
      data: entryVerificationRequest,
    },
    options,
  );
};
export const withdrawEntry = (
  entryId: string,
  recordMutationRequest?: RecordMutationRequest,
  options?: SecondParameter<typeof sendRequest<Entry>>,
) => {
  return sendRequest<Entry>(
    {
      url: `/api/entries/${entryId}/withdraw`,
      method: 'POST',
      headers: { 'Content-Type': 'application/json' },
      data: recordMutationRequest,
    },
    options,
  );
};
export const bulkVerifyEntries = (
  bulkVerificationRequest: BulkVerificationRequest,
  options?: SecondParameter<typeof sendRequest<BulkVerificationResult>>,
) => {
  return sendRequest<BulkVerificationResult>(
    {
      url: `/api/entries/bulk-verify`,
      method: 'POST',
      headers: { 'Content-Type': 'application/json' },
      data: bulkVerificationRequest,
    },
    options,
  );
};
export type ListEntriesResult = NonNullable<Awaited<ReturnType<typeof listEntries>>>;
export type CreateEntryResult = NonNullable<Awaited<ReturnType<typeof createEntry>>>;
export type GetEntryResult = NonNullable<Awaited<ReturnType<typeof getEntry>>>;
export type UpdateEntryResult = NonNullable<Awaited<ReturnType<typeof updateEntry>>>;
export type DeleteEntryResult = NonNullable<Awaited<ReturnType<typeof deleteEntry>>>;
export type DownloadAttachmentResult = NonNullable<Awaited<ReturnType<typeof downloadAttachment>>>;
export type UploadAttachmentResult = NonNullable<Awaited<ReturnType<typeof uploadAttachment>>>;
export type DeleteAttachmentResult = NonNullable<Awaited<ReturnType<typeof deleteAttachment>>>;
export type ReopenEntryResult = NonNullable<Awaited<ReturnType<typeof reopenEntry>>>;
export type ReturnEntryResult = NonNullable<Awaited<ReturnType<typeof returnEntry>>>;
export type SubmitEntryResult = NonNullable<Awaited<ReturnType<typeof submitEntry>>>;
export type GetEntryThreadResult = NonNullable<Awaited<ReturnType<typeof getEntryThread>>>;
export type VerifyEntryResult = NonNullable<Awaited<ReturnType<typeof verifyEntry>>>;
export type WithdrawEntryResult = NonNullable<Awaited<ReturnType<typeof withdrawEntry>>>;
export type BulkVerifyEntriesResult = NonNullable<Awaited<ReturnType<typeof bulkVerifyEntries>>>;
