import {
  keepPreviousData,
  useMutation,
  useQuery,
  type UseInfiniteQueryResult,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useEffect, useRef, useState } from 'react';

import type {
  ExportOptionsRequest,
  ExportPreview,
  GetExportPreviewParams,
  LogbookExport,
} from '@/lib/api/generated/api.schemas';
import { exportLogbook, getExportPreview, listExports } from '@/lib/api/generated/exports';
import { getToday } from '@/lib/dates';
import { shareFile } from '@/lib/files/device-files';
import type { LocalFile } from '@/lib/files/local-file';
import { PDF_TYPE } from '@/lib/files/prepare-upload';
import { BUILD_TIMEOUT_MS, downloadFile } from '@/lib/files/transfer';
import { showSuccessToast } from '@/lib/toast';

import { usePagedQuery } from './use-paged-query';

export function useExportPreview(params: GetExportPreviewParams): UseQueryResult<ExportPreview> {
  return useQuery({
    queryKey: ['export-preview', params],
    queryFn: () => getExportPreview(params),
    placeholderData: keepPreviousData,
  });
}

export function useExports(residentId?: string): UseInfiniteQueryResult<LogbookExport[]> {
  return usePagedQuery(['exports', residentId], (cursor) =>
    listExports({ resident_id: residentId, cursor }),
  );
}

export interface PdfExport {
  mutation: UseMutationResult<LocalFile, Error, ExportOptionsRequest>;
  sharing: UseMutationResult<void, Error, LocalFile>;
  /** The downloaded fraction, from 0 to 1. It is 0 while the server builds the file. */
  progress: number;
  cancelExport: () => void;
}

/** Downloads the logbook of `residentName` as a PDF, then opens the share sheet. */
export function usePdfExport(residentName: string): PdfExport {
  const [progress, setProgress] = useState(0);
  const controller = useRef<AbortController | null>(null);
  useEffect(() => () => controller.current?.abort(), []);

  const sharing = useMutation({ mutationFn: shareFile, meta: { isLocal: true } });
  const mutation = useMutation({
    mutationFn: (options: ExportOptionsRequest) => {
      controller.current = new AbortController();
      setProgress(0);
      return downloadFile(
        { name: `Logbook ${residentName} ${getToday()}.pdf`, type: PDF_TYPE },
        (config) => exportLogbook(options, config),
        {
          signal: controller.current.signal,
          onProgress: setProgress,
          idleTimeoutMs: BUILD_TIMEOUT_MS,
        },
      );
    },
    onSuccess: (file) => {
      showSuccessToast('Logbook exported');
      sharing.mutate(file);
    },
  });

  function cancelExport(): void {
    controller.current?.abort();
    mutation.reset();
  }

  return { mutation, sharing, progress, cancelExport };
}
