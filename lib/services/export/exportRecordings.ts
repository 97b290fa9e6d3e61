import { Mutex } from 'async-mutex';

import type { ServiceDependencies } from '@/types/dependencies';
import type { ExportedFile } from '@/types/files';

import { yieldToUi } from '../yieldToUi';
import { ExportError } from './exportError';
import { planExport } from './planExport';
import type { ExportRequest, WriteResult } from './types';

interface RunOptions {
  signal?: AbortSignal;
  /** Receives a ratio that rises from 0 to 1. */
  onProgress?: (completedRatio: number) => void;
}

export interface ExportResult extends WriteResult {
  file: ExportedFile;
}

/** iOS translates its write errors and expo-print drops them, so free space identifies the cause. */
const FULL_DISK_BYTE_COUNT = 50_000_000;

/** A print cannot be interrupted, so a cancelled export must end before the next one starts. */
const exportMutex = new Mutex();

async function writeExport(
  dependencies: ServiceDependencies,
  request: ExportRequest,
  { signal, onProgress }: RunOptions,
): Promise<ExportResult> {
  async function reportProgress(completedRatio: number): Promise<void> {
    if (!signal?.aborted) onProgress?.(completedRatio);
    await yieldToUi();
    if (signal?.aborted) throw new ExportError('cancelled');
  }

  await reportProgress(0);
  const plan = await planExport(dependencies, request);
  if (!plan) throw new ExportError('noRecordings');

  const { fileName, fileType, writeFile } = plan;
  const writer = await dependencies.exportDirectory.createFile(fileName);
  try {
    const result = await writeFile({ dependencies, writer, reportProgress });
    return { ...result, file: { uri: writer.uri, fileName, mimeType: `application/${fileType}` } };
  } finally {
    await writer.close();
  }
}

/** Replaces any earlier export with one new file. A failure or a cancellation leaves no file. */
export function exportRecordings(
  dependencies: ServiceDependencies,
  request: ExportRequest,
  options: RunOptions = {},
): Promise<ExportResult> {
  const { exportDirectory } = dependencies;
  return exportMutex.runExclusive(async () => {
    await exportDirectory.removeAllFiles();
    try {
      return await writeExport(dependencies, request, options);
    } catch (error) {
      // Read before the partial file is removed, which frees space.
      const isDiskFull = exportDirectory.getAvailableByteCount() < FULL_DISK_BYTE_COUNT;
      await exportDirectory.removeAllFiles();
      if (isDiskFull && !(error instanceof ExportError)) throw new ExportError('diskFull', error);
      throw error;
    }
  });
}
