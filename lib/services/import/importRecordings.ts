import { sort } from 'd3-array';

import { selectKnownExternalIds } from '@/lib/db/recordings';
import type { ServiceDependencies } from '@/types/dependencies';
import type { Source } from '@/types/recording';

import { notifyFlaggedRecordings } from '../notifications';
import { withingsFeed } from '../withings/withingsFeed';
import { yieldToUi } from '../yieldToUi';
import type { EcgFeed, ImportTrigger, PendingEcg } from './ecgFeed';
import { healthStoreFeed } from './healthStoreFeed';
import { importEcg } from './importEcg';

const FEEDS: EcgFeed[] = [healthStoreFeed, withingsFeed];

export interface ImportProgress {
  source: Source;
  completedCount: number;
  totalCount: number;
}

export interface ImportResult {
  importedIds: string[];
  /** Recordings that could not be downloaded or stored. The next import tries them again. */
  failedCount: number;
  /** Sources that could not be listed to their end. */
  failedSources: Source[];
}

interface ImportOptions {
  trigger?: ImportTrigger;
  onProgress?: (progress: ImportProgress) => void;
}

async function importFeed(
  dependencies: ServiceDependencies,
  { source, readEcgs }: EcgFeed,
  { trigger = 'refresh', onProgress }: ImportOptions,
): Promise<ImportResult> {
  const result: ImportResult = { importedIds: [], failedCount: 0, failedSources: [] };
  let completedCount = 0;

  async function importPage(
    ecgs: PendingEcg[],
    remainingCount = 0,
  ): Promise<{ failedCount: number }> {
    const totalCount = completedCount + ecgs.length + remainingCount;
    let failedCount = 0;
    for (const ecg of sort(ecgs, ({ header }) => -header.startedAt)) {
      try {
        const recordingId = await importEcg(dependencies, source, ecg);
        if (recordingId) result.importedIds.push(recordingId);
      } catch {
        failedCount++;
      }
      completedCount++;
      onProgress?.({ source, completedCount, totalCount });
      await yieldToUi();
    }
    result.failedCount += failedCount;
    return { failedCount };
  }

  try {
    const knownIds = await dependencies.database.runQuery((sql) =>
      selectKnownExternalIds(sql, source),
    );
    await readEcgs(dependencies, { trigger, knownExternalIds: new Set(knownIds), importPage });
  } catch {
    result.failedSources.push(source);
  }
  return result;
}

/**
 * Imports the unknown recordings of every connected source, newest first. A failed recording or
 * source is reported in the result and never stops the others.
 */
export async function importRecordings(
  dependencies: ServiceDependencies,
  options: ImportOptions = {},
): Promise<ImportResult> {
  const results: ImportResult[] = [];
  for (const feed of FEEDS) results.push(await importFeed(dependencies, feed, options));
  await notifyFlaggedRecordings(dependencies);
  return {
    importedIds: results.flatMap((result) => result.importedIds),
    failedCount: results.reduce((total, result) => total + result.failedCount, 0),
    failedSources: results.flatMap((result) => result.failedSources),
  };
}
