/**
 * Generated from server/openapi.yaml by `npm run generate:api`. Do not edit.
 */
import type { FileImportRequest, ImportReport } from './api.schemas';

import { sendRequest } from '../client';

type SecondParameter<T extends (...args: never) => unknown> = Parameters<T>[1];

export const importRoster = (
  fileImportRequest: FileImportRequest,
  options?: SecondParameter<typeof sendRequest<ImportReport>>,
) => {
  const formData = new FormData();
  if (fileImportRequest.is_confirmed !== undefined) {
    formData.append(`is_confirmed`, fileImportRequest.is_confirmed.toString());
  }
  formData.append(`file`, fileImportRequest.file);

  return sendRequest<ImportReport>(
    {
      url: `/api/roster/import`,
      method: 'POST',
      headers: { 'Content-Type': 'multipart/form-data' },
      data: formData,
    },
    options,
  );
};
export const getRosterTemplate = (options?: SecondParameter<typeof sendRequest<Blob>>) => {
  return sendRequest<Blob>(
    { url: `/api/roster/template`, method: 'GET', responseType: 'blob' },
    options,
  );
};
export type ImportRosterResult = NonNullable<Awaited<ReturnType<typeof importRoster>>>;
export type GetRosterTemplateResult = NonNullable<Awaited<ReturnType<typeof getRosterTemplate>>>;
