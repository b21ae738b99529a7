/**
 * Generated from server/openapi.yaml by `npm run generate:api`. Do not edit.
 */
import type {
  ExportOptionsRequest,
  ExportPreview,
  GetExportPreviewParams,
  ListExportsParams,
  PaginatedLogbookExportList,
} from './api.schemas';

import { sendRequest } from '../client';

type SecondParameter<T extends (...args: never) => unknown> = Parameters<T>[1];

/**
 * A view whose response takes seconds of CPU time, and so has a tighter rate limit.
 */
export const exportLogbook = (
  exportOptionsRequest?: ExportOptionsRequest,
  options?: SecondParameter<typeof sendRequest<Blob>>,
) => {
  return sendRequest<Blob>(
    {
      url: `/api/export`,
      method: 'POST',
      headers: { 'Content-Type': 'application/json' },
      data: exportOptionsRequest,
      responseType: 'blob',
    },
    options,
  );
};
export const listExports = (
  params?: ListExportsParams,
  options?: SecondParameter<typeof sendRequest<PaginatedLogbookExportList>>,
) => {
  return sendRequest<PaginatedLogbookExportList>(
    { url: `/api/exports`, method: 'GET', params },
    options,
  );
};
export const revokeExport = (
  exportId: string,
  options?: SecondParameter<typeof sendRequest<void>>,
) => {
  return sendRequest<void>({ url: `/api/exports/${exportId}/revoke`, method: 'POST' }, options);
};
/**
 * A view whose response takes seconds of CPU time, and so has a tighter rate limit.
 */
export const exportComplianceReport = (options?: SecondParameter<typeof sendRequest<Blob>>) => {
  return sendRequest<Blob>(
    { url: `/api/exports/compliance-report`, method: 'GET', responseType: 'blob' },
    options,
  );
};
export const getExportPreview = (
  params?: GetExportPreviewParams,
  options?: SecondParameter<typeof sendRequest<ExportPreview>>,
) => {
  return sendRequest<ExportPreview>(
    { url: `/api/exports/preview`, method: 'GET', params },
    options,
  );
};
/**
 * A view whose response takes seconds of CPU time, and so has a tighter rate limit.
 */
export const exportRecords = (options?: SecondParameter<typeof sendRequest<Blob>>) => {
  return sendRequest<Blob>(
    { url: `/api/exports/records`, method: 'GET', responseType: 'blob' },
    options,
  );
};
export type ExportLogbookResult = NonNullable<Awaited<ReturnType<typeof exportLogbook>>>;
export type ListExportsResult = NonNullable<Awaited<ReturnType<typeof listExports>>>;
export type RevokeExportResult = NonNullable<Awaited<ReturnType<typeof revokeExport>>>;
export type ExportComplianceReportResult = NonNullable<
  Awaited<ReturnType<typeof exportComplianceReport>>
>;
export type GetExportPreviewResult = NonNullable<Awaited<ReturnType<typeof getExportPreview>>>;
export type ExportRecordsResult = NonNullable<Awaited<ReturnType<typeof exportRecords>>>;
