import { enqueueChange } from '@/lib/backup/queue';
import { selectRecording, upsertRecording } from '@/lib/db/recordings';
import type { ServiceDependencies } from '@/types/dependencies';
import type { Recording } from '@/types/recording';

type MutableFields = Pick<Recording, 'notes' | 'notesUpdatedAt' | 'deletedAt' | 'undeletedAt'>;

export function updateRecording(
  dependencies: ServiceDependencies,
  recordingId: string,
  getChanges: (recording: Recording) => Partial<MutableFields>,
): Promise<void> {
  return dependencies.database.runTransaction(async (sql) => {
    const recording = await selectRecording(sql, recordingId);
    if (!recording) throw new Error(`No recording exists for recordingId=${recordingId}`);
    await upsertRecording(sql, { ...recording, ...getChanges(recording) });
    await enqueueChange(dependencies.keyValueStore, recordingId);
  });
}
