import { connectHealthStore } from '@/lib/services/healthAccess';
import { importRecordings } from '@/lib/services/import/importRecordings';
import { saveMarkers } from '@/lib/services/markers';
import { saveNotes } from '@/lib/services/notes';
import { updatePreferences } from '@/lib/services/preferences';
import { updateProfile } from '@/lib/services/profile';
import { getRecordingDetail } from '@/lib/services/recordingQueries';
import { openStorage } from '@/lib/services/storage';
import type { PlatformDependencies, ServiceDependencies } from '@/types/dependencies';
import type { PersonalDetails } from '@/types/profile';

export const PERSON: PersonalDetails = {
  name: 'Maria Keller',
  dateOfBirth: '1971-04-12',
  sex: 'female',
};

/** Indices count from the newest recording. */
const NOTES_BY_INDEX = new Map([
  [4, 'Felt dizzy after the stairs.'],
  [20, 'Started the new tablets this morning.'],
]);
const EDITED_INDEX = 4;

/** Skips the first run and opens the empty database. */
export async function completeFirstRun(
  dependencies: PlatformDependencies,
): Promise<ServiceDependencies> {
  const now = dependencies.getNow();
  await updatePreferences(dependencies, { disclaimerAcceptedAt: now, firstRunCompletedAt: now });
  return { ...dependencies, ...(await openStorage(dependencies)) };
}

async function moveTEnd(
  services: ServiceDependencies,
  recordingId: string,
  shiftMs: number,
): Promise<void> {
  const markers = (await getRecordingDetail(services, recordingId))?.analysis.markers;
  if (!markers || markers.tEnd === null) return;
  await saveMarkers(services, {
    recordingId,
    markers: { ...markers, tEnd: markers.tEnd + shiftMs },
  });
}

/** Imports the health store's recordings and adds a profile, two notes and a marker edit. */
export async function seedHistory(
  dependencies: PlatformDependencies,
): Promise<{ services: ServiceDependencies; recordingIds: string[] }> {
  const services = await completeFirstRun(dependencies);
  await connectHealthStore(services);
  const { importedIds: recordingIds } = await importRecordings(services);
  await updateProfile(services, PERSON);
  for (const [index, recordingId] of recordingIds.entries()) {
    const notes = NOTES_BY_INDEX.get(index);
    if (notes) await saveNotes(services, { recordingId, notes });
    if (index === EDITED_INDEX) await moveTEnd(services, recordingId, 20);
  }
  return { services, recordingIds };
}

/** Acts as a build without a Firebase configuration. */
export async function seedWithoutCloud(dependencies: PlatformDependencies): Promise<void> {
  dependencies.cloud = null;
  await completeFirstRun(dependencies);
}
