import { keepPreviousData, type UseQueryResult } from '@tanstack/react-query';
import { useFocusEffect } from 'expo-router';
import { useCallback, useRef, useState } from 'react';

import { ExportError } from '@/lib/services/export/exportError';
import { exportRecordings, type ExportResult } from '@/lib/services/export/exportRecordings';
import { type ExportPreview, getExportPreview } from '@/lib/services/export/preview';
import type { ExportRequest } from '@/lib/services/export/types';
import { useExportProgress } from '@/lib/stores/exportProgress';
import type { ExportedFile } from '@/types/files';

import { queryKeys } from './queryKeys';
import { useServiceDependencies } from './useDependencies';
import { useServiceQuery } from './useService';

type ExportState =
  | { status: 'idle' }
  | { status: 'running' }
  | { status: 'damaged'; result: ExportResult }
  | { status: 'failed'; cause: 'diskFull' | 'create' | 'share' };

export interface ExportController {
  state: ExportState;
  /** Creates the file and opens the share sheet, unless the user must hear of damaged samples. */
  startExport(request: ExportRequest): Promise<void>;
  shareFile(file: ExportedFile): Promise<void>;
  cancelExport(): void;
}

const IDLE: ExportState = { status: 'idle' };

export function useExportPreview(request: ExportRequest): UseQueryResult<ExportPreview | null> {
  return useServiceQuery(
    queryKeys.exportPreview(request),
    (dependencies) => getExportPreview(dependencies, request),
    // A preview holds every selected summary, so the cache keeps none for earlier options.
    { placeholderData: keepPreviousData, gcTime: 0, structuralSharing: false },
  );
}

function reportProgress(completedRatio: number): void {
  useExportProgress.setState({ percent: Math.floor(100 * completedRatio) });
}

/** Runs one export at a time. Leaving the screen cancels it. */
export function useExport(): ExportController {
  const dependencies = useServiceDependencies();
  const [state, setState] = useState(IDLE);
  const abortController = useRef<AbortController>(null);

  const cancelExport = useCallback(() => {
    abortController.current?.abort();
    setState(IDLE);
  }, []);
  useFocusEffect(useCallback(() => cancelExport, [cancelExport]));

  async function shareFile(file: ExportedFile): Promise<void> {
    setState(IDLE);
    try {
      await dependencies.shareSheet.shareFile(file);
    } catch {
      setState({ status: 'failed', cause: 'share' });
    }
  }

  async function startExport(request: ExportRequest): Promise<void> {
    abortController.current?.abort();
    abortController.current = new AbortController();
    const { signal } = abortController.current;
    reportProgress(0);
    setState({ status: 'running' });
    try {
      const result = await exportRecordings(dependencies, request, {
        signal,
        onProgress: reportProgress,
      });
      if (signal.aborted) return;
      if (result.damagedCount > 0) setState({ status: 'damaged', result });
      else await shareFile(result.file);
    } catch (error) {
      if (signal.aborted) return;
      const isDiskFull = error instanceof ExportError && error.reason === 'diskFull';
      setState({ status: 'failed', cause: isDiskFull ? 'diskFull' : 'create' });
    }
  }

  return { state, startExport, shareFile, cancelExport };
}
