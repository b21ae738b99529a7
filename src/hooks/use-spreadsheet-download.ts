import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import type { AxiosRequestConfig } from 'axios';

import { shareFile } from '@/lib/files/device-files';
import { XLSX_TYPE } from '@/lib/files/local-file';
import { BUILD_TIMEOUT_MS, downloadFile, getTransferMessage } from '@/lib/files/transfer';
import { showErrorToast } from '@/lib/toast';

/** Downloads the response of `request` as `<name>.xlsx` and opens the share sheet. */
export function useSpreadsheetDownload(
  name: string,
  request: (config: AxiosRequestConfig) => Promise<Blob>,
): UseMutationResult<void, Error, void> {
  return useMutation({
    mutationFn: async () => {
      const description = { name: `${name}.xlsx`, type: XLSX_TYPE };
      await shareFile(
        await downloadFile(description, request, { idleTimeoutMs: BUILD_TIMEOUT_MS }),
      );
    },
    onError: (error) => showErrorToast('Couldn’t get the file', getTransferMessage(error)),
  });
}
