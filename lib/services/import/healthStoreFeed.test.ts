import { millisecondsInDay } from 'date-fns/constants';

import { createEcgFixture, createImportedHistory, TEST_NOW } from '@/tests/support/dependencies';

import { getHealthStatus } from '../healthAccess';
import { importRecordings } from './importRecordings';

function importOnDay(dependencies, dayIndex) {
  dependencies.clock.now = TEST_NOW + dayIndex * millisecondsInDay;
  return importRecordings(dependencies, { trigger: 'foreground' });
}

test('access is unknown once the read permission has been withdrawn', async () => {
  const { dependencies } = await createImportedHistory();
  dependencies.healthStore.permission = 'hidden';

  await importOnDay(dependencies, 1);

  expect((await getHealthStatus(dependencies)).access).toBe('unknown');
});

test('imports a recording that was made while the read permission was withdrawn', async () => {
  const { dependencies } = await createImportedHistory();
  dependencies.healthStore.permission = 'hidden';
  dependencies.healthStore.recordings.push(createEcgFixture({ seed: 2 }));
  await importOnDay(dependencies, 60);
  dependencies.healthStore.permission = 'granted';

  expect((await importOnDay(dependencies, 61)).importedIds).toHaveLength(1);
});

test('access stays granted when the store holds only old recordings', async () => {
  const { dependencies } = await createImportedHistory();

  await importOnDay(dependencies, 60);
  await importOnDay(dependencies, 61);

  expect((await getHealthStatus(dependencies)).access).toBe('granted');
});
