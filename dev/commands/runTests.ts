import { LOOPBACK_HOST } from '@/dev/backend/address';
import { findFreePorts } from '@/dev/backend/freePorts';
import { runForeground } from '@/dev/backend/runForeground';
import { startBackend } from '@/dev/backend/startBackend';

/** Runs Jest with the Firebase emulators and the Withings mock. Arguments are passed to Jest. */
async function runTests(): Promise<void> {
  console.log('Starting the Firebase emulators and the Withings mock…');
  const backend = await startBackend({ host: LOOPBACK_HOST, ports: await findFreePorts() });
  try {
    const environment = { ...backend.environment, METADATA_SERVER_DETECTION: 'none' };
    process.exitCode = await runForeground('jest/bin/jest', process.argv.slice(2), environment);
  } finally {
    await backend.stop();
  }
}

runTests().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
