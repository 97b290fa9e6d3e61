import { selectSealedSamples, upsertSealedSamples } from '@/lib/db/samples';
import { NO_FILTERS } from '@/lib/trends/periods';
import { createEcgFixture, createImportedHistory } from '@/tests/support/dependencies';

import { listRecordingSummaries } from './recordingQueries';
import { loadSamples } from './samples';

async function replaceFirstBlob(createBlob) {
  const { dependencies, recordingIds } = await createImportedHistory(
    [1, 2].map((seed) => createEcgFixture({ seed })),
  );
  const [damagedId, intactId] = recordingIds;
  await dependencies.database.runTransaction(async (sql) =>
    upsertSealedSamples(sql, damagedId, createBlob(await selectSealedSamples(sql, intactId))),
  );
  return { dependencies, damagedId, intactId };
}

test('a corrupt blob affects only its own recording', async () => {
  const { dependencies, damagedId, intactId } = await replaceFirstBlob(() => new Uint8Array(100));

  expect(await loadSamples(dependencies, damagedId)).toBeNull();
  expect(await loadSamples(dependencies, intactId)).toBeInstanceOf(Float32Array);
});

test('a corrupt blob does not stop the reanalysis that a trend waits for', async () => {
  const { dependencies } = await replaceFirstBlob(() => new Uint8Array(100));
  await dependencies.database.runTransaction((sql) =>
    sql.runStatement('UPDATE analyses SET version = 0'),
  );

  expect(await listRecordingSummaries(dependencies, NO_FILTERS)).toHaveLength(2);
});

test('a blob does not decrypt under the id of another recording', async () => {
  const { dependencies, damagedId } = await replaceFirstBlob((otherBlob) => otherBlob);

  expect(await loadSamples(dependencies, damagedId)).toBeNull();
});
