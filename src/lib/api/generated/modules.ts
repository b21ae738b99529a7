/**
 * Generated from server/openapi.yaml by `npm run generate:api`. Do not edit.
 */
import type {
  ImportReport,
  ImportRequest,
  Module,
  ModuleFileImportRequest,
  ModuleItem,
  ModuleSummary,
  NewModuleItemRequest,
  PatchedModuleItemUpdateRequest,
} from './api.schemas';

import { sendRequest } from '../client';

type SecondParameter<T extends (...args: never) => unknown> = Parameters<T>[1];

export const listModules = (options?: SecondParameter<typeof sendRequest<ModuleSummary[]>>) => {
  return sendRequest<ModuleSummary[]>({ url: `/api/modules`, method: 'GET' }, options);
};
export const getModule = (
  specialtyId: string,
  options?: SecondParameter<typeof sendRequest<Module>>,
) => {
  return sendRequest<Module>({ url: `/api/modules/${specialtyId}`, method: 'GET' }, options);
};
export const importModuleDataset = (
  specialtyId: string,
  importRequest?: ImportRequest,
  options?: SecondParameter<typeof sendRequest<ImportReport>>,
) => {
  return sendRequest<ImportReport>(
    {
      url: `/api/modules/${specialtyId}/dataset-import`,
      method: 'POST',
      headers: { 'Content-Type': 'application/json' },
      data: importRequest,
    },
    options,
  );
};
export const exportModule = (
  specialtyId: string,
  options?: SecondParameter<typeof sendRequest<Blob>>,
) => {
  return sendRequest<Blob>(
    { url: `/api/modules/${specialtyId}/export`, method: 'GET', responseType: 'blob' },
    options,
  );
};
export const importModuleFile = (
  specialtyId: string,
  moduleFileImportRequest: ModuleFileImportRequest,
  options?: SecondParameter<typeof sendRequest<ImportReport>>,
) => {
  const formData = new FormData();
  if (moduleFileImportRequest.is_confirmed !== undefined) {
    formData.append(`is_confirmed`, moduleFileImportRequest.is_confirmed.toString());
  }
  formData.append(`file`, moduleFileImportRequest.file);
  if (moduleFileImportRequest.replaces_edits !== undefined) {
    formData.append(`replaces_edits`, moduleFileImportRequest.replaces_edits.toString());
  }

  return sendRequest<ImportReport>(
    {
      url: `/api/modules/${specialtyId}/file-import`,
      method: 'POST',
      headers: { 'Content-Type': 'multipart/form-data' },
      data: formData,
    },
    options,
  );
};
export const createModuleItem = (
  specialtyId: string,
  newModuleItemRequest: NewModuleItemRequest,
  options?: SecondParameter<typeof sendRequest<ModuleItem>>,
) => {
  return sendRequest<ModuleItem>(
    {
      url: `/api/modules/${specialtyId}/items`,
      method: 'POST',
      headers: { 'Content-Type': 'application/json' },
      data: newModuleItemRequest,
    },
    options,
  );
};
export const updateModuleItem = (
  specialtyId: string,
  itemId: string,
  patchedModuleItemUpdateRequest?: PatchedModuleItemUpdateRequest,
  options?: SecondParameter<typeof sendRequest<ModuleItem>>,
) => {
  return sendRequest<ModuleItem>(
    {
      url: `/api/modules/${specialtyId}/items/${itemId}`,
      method: 'PATCH',
      headers: { 'Content-Type': 'application/json' },
      data: patchedModuleItemUpdateRequest,
    },
    options,
  );
};
export const deleteModuleItem = (
  specialtyId: string,
  itemId: string,
  options?: SecondParameter<typeof sendRequest<void>>,
) => {
  return sendRequest<void>(
    { url: `/api/modules/${specialtyId}/items/${itemId}`, method: 'DELETE' },
    options,
  );
};
export type ListModulesResult = NonNullable<Awaited<ReturnType<typeof listModules>>>;
export type GetModuleResult = NonNullable<Awaited<ReturnType<typeof getModule>>>;
export type ImportModuleDatasetResult = NonNullable<
  Awaited<ReturnType<typeof importModuleDataset>>
>;
export type ExportModuleResult = NonNullable<Awaited<ReturnType<typeof exportModule>>>;
export type ImportModuleFileResult = NonNullable<Awaited<ReturnType<typeof importModuleFile>>>;
export type CreateModuleItemResult = NonNullable<Awaited<ReturnType<typeof createModuleItem>>>;
export type UpdateModuleItemResult = NonNullable<Awaited<ReturnType<typeof updateModuleItem>>>;
export type DeleteModuleItemResult = NonNullable<Awaited<ReturnType<typeof deleteModuleItem>>>;
