import type { Database } from '@/types/storage';

/**
 * Entry `i` takes `user_version` from `i` to `i + 1`. A released entry never changes.
 * Columns keep the field names of `types/`. Times are epoch ms. Arrays and objects are JSON text.
 * Samples and waveforms have their own tables, so that lists and trends never read their pages.
 */
const MIGRATIONS = [
  `
  CREATE TABLE recordings (
    id TEXT PRIMARY KEY,
    source TEXT NOT NULL,
    externalId TEXT NOT NULL,
    startedAt INTEGER NOT NULL,
    sampleRateHz REAL,
    durationS REAL NOT NULL,
    leadLabel TEXT NOT NULL,
    deviceClassification TEXT,
    importedAt INTEGER NOT NULL,
    notes TEXT NOT NULL,
    notesUpdatedAt INTEGER,
    deletedAt INTEGER,
    undeletedAt INTEGER,
    UNIQUE (source, externalId)
  );
  CREATE INDEX recordingsByStart ON recordings (startedAt, id);

  CREATE TABLE samples (
    recordingId TEXT PRIMARY KEY REFERENCES recordings ON DELETE CASCADE,
    sealedSamples BLOB NOT NULL
  );

  CREATE TABLE analyses (
    recordingId TEXT PRIMARY KEY REFERENCES recordings ON DELETE CASCADE,
    version INTEGER NOT NULL,
    quality TEXT NOT NULL,
    unreadableReason TEXT,
    hrBpm REAL,
    medianRrMs REAL,
    pMs INTEGER,
    prMs INTEGER,
    qrsMs INTEGER,
    tMs INTEGER,
    qtMs INTEGER,
    qtcMs INTEGER,
    qtcFormula TEXT NOT NULL,
    markers TEXT NOT NULL,
    automaticMarkers TEXT NOT NULL,
    missingWaveReasons TEXT NOT NULL,
    automaticMissingWaveReasons TEXT NOT NULL,
    edited INTEGER NOT NULL,
    markersUpdatedAt INTEGER,
    outOfRange TEXT NOT NULL
  );

  CREATE TABLE waveforms (
    recordingId TEXT PRIMARY KEY REFERENCES recordings ON DELETE CASCADE,
    templateStartMs REAL NOT NULL,
    templateSampleRateHz REAL NOT NULL,
    templateUv TEXT NOT NULL,
    rPeaksIdx TEXT NOT NULL,
    beatIncluded TEXT NOT NULL,
    rrMs TEXT NOT NULL
  );

  CREATE TABLE hrv (
    recordingId TEXT PRIMARY KEY REFERENCES recordings ON DELETE CASCADE,
    meanNnMs REAL NOT NULL,
    sdnnMs REAL NOT NULL,
    rmssdMs REAL NOT NULL,
    pnn50Pct REAL NOT NULL,
    lfMs2 REAL,
    hfMs2 REAL,
    lfHf REAL,
    sd1Ms REAL NOT NULL,
    sd2Ms REAL NOT NULL,
    histogramBins TEXT NOT NULL
  );

  CREATE TABLE alerts (
    id TEXT PRIMARY KEY,
    recordingId TEXT NOT NULL REFERENCES recordings ON DELETE CASCADE,
    measure TEXT NOT NULL,
    valueMs INTEGER NOT NULL,
    createdAt INTEGER NOT NULL,
    read INTEGER NOT NULL
  );
  CREATE INDEX alertsByRecording ON alerts (recordingId);

  CREATE TABLE notifications (
    recordingId TEXT PRIMARY KEY REFERENCES recordings ON DELETE CASCADE,
    notifiedAt INTEGER NOT NULL
  );

  CREATE TABLE tombstones (
    id TEXT PRIMARY KEY,
    source TEXT NOT NULL,
    externalId TEXT NOT NULL,
    deletedAt INTEGER NOT NULL
  );

  CREATE TABLE thresholds (
    measure TEXT PRIMARY KEY,
    minMs INTEGER NOT NULL,
    maxMs INTEGER NOT NULL,
    enabled INTEGER NOT NULL,
    updatedAt INTEGER NOT NULL
  );

  CREATE TABLE profile (
    field TEXT PRIMARY KEY,
    value TEXT,
    updatedAt INTEGER NOT NULL
  );

  CREATE TABLE sourceLinks (
    source TEXT PRIMARY KEY,
    status TEXT NOT NULL,
    lastSyncAt INTEGER
  );

  CREATE TABLE restores (
    keyId TEXT PRIMARY KEY,
    lastId TEXT,
    readCount INTEGER NOT NULL,
    damagedCount INTEGER NOT NULL,
    completedAt INTEGER
  );
  `,
];

/** Applies the pending migrations in one transaction. */
export function migrateDatabase(database: Database): Promise<void> {
  return database.runTransaction(async (sql) => {
    const [{ user_version: version }] = await sql.selectRows<{ user_version: number }>(
      'PRAGMA user_version',
    );
    if (version > MIGRATIONS.length) {
      throw new RangeError(`user_version must be at most ${MIGRATIONS.length}, got ${version}`);
    }
    for (let index = version; index < MIGRATIONS.length; index++) {
      await sql.executeScript(`${MIGRATIONS[index]} PRAGMA user_version = ${index + 1};`);
    }
  });
}
