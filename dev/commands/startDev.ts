import { createTestLogins } from '@/dev/account/testLogins';
import { DEFAULT_PORTS, LOOPBACK_HOST } from '@/dev/backend/address';
import { runForeground } from '@/dev/backend/runForeground';
import { type Backend, startBackend } from '@/dev/backend/startBackend';
import { prepareDevEnvironment } from '@/dev/node/devEnvironment';

/** Runs Expo with the dev entry, the emulators and the Withings mock. Arguments go to Expo. */
async function startDev(): Promise<void> {
  const devHost = process.env.DEV_HOST;
  const environment = {
    ...prepareDevEnvironment(),
    ...(devHost && { EXPO_PUBLIC_DEV_HOST: devHost }),
  };
  const expoArguments = ['start', 'dev', '--dev-client', ...process.argv.slice(2)];

  // Not awaited, because the app works without the backend.
  const backend = startOptionalBackend(devHost || LOOPBACK_HOST);
  process.exitCode = await runForeground('expo/bin/cli', expoArguments, environment);
  console.log('Stopping the Firebase emulators and the Withings mock…');
  await (await backend)?.stop();
}

async function startOptionalBackend(host: string): Promise<Backend | null> {
  try {
    const backend = await startBackend({ host, ports: DEFAULT_PORTS });
    console.log(`Firebase emulators and Withings mock ready on ${host}. Log: ${backend.logFile}`);
    await createTestLogins({ host, ports: DEFAULT_PORTS }).catch(console.warn);
    return backend;
  } catch (error) {
    console.warn(
      '\nThe Firebase emulators did not start. The app runs without backup and Withings.',
    );
    console.warn(`${(error as Error).message}\n`);
    return null;
  }
}

startDev().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
