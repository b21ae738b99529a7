import type { AxiosRequestConfig } from 'axios';

import type { FileImportRequest, ImportReport } from '@/lib/api/generated/api.schemas';
import { importModuleDataset, importModuleFile } from '@/lib/api/generated/modules';
import { importRoster } from '@/lib/api/generated/roster';
import { FileError, MEGABYTE, type LocalFile } from '@/lib/files/local-file';
import { uploadFile } from '@/lib/files/transfer';

const MAX_FILE_MEGABYTES = 5;
/** The server reports no progress while it processes up to 5,000 rows. */
const PROCESSING_TIMEOUT_MS = 60_000;

export interface ImportOperation {
  /** Identifies the input. A new key loads a new preview. */
  key: readonly (string | boolean)[];
  send: (isConfirmed: boolean) => Promise<ImportReport>;
}

async function uploadSpreadsheet(
  file: LocalFile,
  isConfirmed: boolean,
  request: (body: FileImportRequest, config: AxiosRequestConfig) => Promise<ImportReport>,
): Promise<ImportReport> {
  if (file.size > MAX_FILE_MEGABYTES * MEGABYTE) {
    throw new FileError(
      `File exceeds ${MAX_FILE_MEGABYTES} MB. Remove pictures and unused sheets, or split it.`,
    );
  }
  return uploadFile(
    file,
    (part, config) => request({ file: part, is_confirmed: isConfirmed }, config),
    { idleTimeoutMs: PROCESSING_TIMEOUT_MS },
  );
}

export function createRosterImport(file: LocalFile): ImportOperation {
  return {
    key: ['roster', file.uri],
    send: (isConfirmed) => uploadSpreadsheet(file, isConfirmed, importRoster),
  };
}

export function createModuleFileImport(
  specialtyId: string,
  file: LocalFile,
  replacesEdits: boolean,
): ImportOperation {
  return {
    key: [specialtyId, file.uri, replacesEdits],
    send: (isConfirmed) =>
      uploadSpreadsheet(file, isConfirmed, (body, config) =>
        importModuleFile(specialtyId, { ...body, replaces_edits: replacesEdits }, config),
      ),
  };
}

export function createModuleDatasetImport(specialtyId: string): ImportOperation {
  return {
    key: [specialtyId],
    send: (isConfirmed) => importModuleDataset(specialtyId, { is_confirmed: isConfirmed }),
  };
}
