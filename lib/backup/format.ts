/** Raise it with any change to a stored field, a payload schema or the encryption. */
export const FORMAT_VERSION = 1;

/** Documents per request. Firestore allows the rules 20 look-ups a batch, and a write takes two. */
export const BATCH_SIZE = 10;

export const SETTINGS_IDS = ['profile', 'thresholds'] as const;

export type SettingsId = (typeof SETTINGS_IDS)[number];

export function isSettingsId(id: string): id is SettingsId {
  return SETTINGS_IDS.some((settingsId) => settingsId === id);
}

export function getSettingsPath(uid: string, id: SettingsId | 'backupKey'): string {
  return `users/${uid}/settings/${id}`;
}

export function getRecordingsPath(uid: string): string {
  return `users/${uid}/recordings`;
}

export function getRecordingPath(uid: string, recordingId: string): string {
  return `${getRecordingsPath(uid)}/${recordingId}`;
}

export function getChunksPath(recordingPath: string): string {
  return `${recordingPath}/chunks`;
}
