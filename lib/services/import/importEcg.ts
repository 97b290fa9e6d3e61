import { enqueueChange } from '@/lib/backup/queue';
import { upsertRecordingDetail } from '@/lib/db/recordingDetails';
import { selectRecording } from '@/lib/db/recordings';
import { upsertSealedSamples } from '@/lib/db/samples';
import { selectTombstone } from '@/lib/db/tombstones';
import type { ServiceDependencies } from '@/types/dependencies';
import type { Recording, Source } from '@/types/recording';

import { analyzeRecording } from '../analysis';
import { evaluateRecordings } from '../evaluation';
import { sealSamples } from '../samples';
import { alignSamples } from './alignSamples';
import type { PendingEcg } from './ecgFeed';
import { createRecordingId } from './recordingId';

/** Sources report a missing rate as `null`, 0 or NaN. */
function normalizeSampleRate(rateHz: number | null): number | null {
  return rateHz !== null && Number.isFinite(rateHz) && rateHz > 0 ? rateHz : null;
}

/** Analyzes and stores one recording in one transaction. Returns `null` if it is known already. */
export async function importEcg(
  dependencies: ServiceDependencies,
  source: Source,
  { header, loadSamples }: PendingEcg,
): Promise<string | null> {
  const now = dependencies.getNow();
  const id = createRecordingId(source, header.externalId);
  const sampleRateHz = normalizeSampleRate(header.sampleRateHz);
  const samples = await loadSamples();
  const samplesUv = sampleRateHz === null ? samples.samplesUv : alignSamples(samples, sampleRateHz);
  const recording: Recording = {
    id,
    source,
    externalId: header.externalId,
    startedAt: header.startedAt,
    sampleRateHz,
    durationS: sampleRateHz === null ? 0 : samplesUv.length / sampleRateHz,
    leadLabel: header.leadLabel,
    deviceClassification: header.deviceClassification,
    importedAt: now,
    notes: '',
    notesUpdatedAt: null,
    deletedAt: null,
    undeletedAt: null,
  };
  const detail = analyzeRecording(recording, samplesUv);
  const sealedSamples = await sealSamples(dependencies, id, samplesUv);

  return dependencies.database.runTransaction(async (sql) => {
    // Another import or a restore can have stored it since the feed listed it.
    if ((await selectRecording(sql, id)) || (await selectTombstone(sql, id))) return null;
    await upsertRecordingDetail(sql, detail);
    await upsertSealedSamples(sql, id, sealedSamples);
    await evaluateRecordings(sql, { now, recordingId: id });
    await enqueueChange(dependencies.keyValueStore, id);
    return id;
  });
}
