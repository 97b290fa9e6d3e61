import { readFile } from 'node:fs/promises';
import path from 'node:path';

import { startWithingsMock } from '@/dev/withings/server';

import { type BackendAddress, getCallbackUrl } from './address';
import { writeEmulatorProject } from './emulatorProject';
import { type Emulators, startEmulators } from './emulators';

const LOG_TAIL_LINE_COUNT = 8;

export interface Backend {
  /** The addresses and the log file, as the environment variables that tests read. */
  environment: Record<string, string>;
  logFile: string;
  stop(): Promise<void>;
}

/** Starts the Withings mock and the Firebase emulators. On failure, nothing is left running. */
export async function startBackend(address: BackendAddress): Promise<Backend> {
  const { host, ports } = address;
  const projectDirectory = path.join('output', 'emulators', String(ports.functions));
  const logFile = path.join(projectDirectory, 'emulators.log');
  const callbackUrl = getCallbackUrl(address);

  const stopMock = await startWithingsMock({ host, port: ports.withingsMock, callbackUrl });
  let emulators: Emulators | undefined;
  async function stopBackend(): Promise<void> {
    stopMock();
    await emulators?.stop();
  }

  try {
    await writeEmulatorProject(projectDirectory, address);
    emulators = startEmulators(projectDirectory, logFile);
    await emulators.waitUntilReady();
    await assertFunctionsLoaded(callbackUrl);
  } catch (error) {
    await stopBackend();
    if (!emulators) throw error;
    throw new Error(`${(error as Error).message}. ${await formatLogTail(logFile)}`);
  }

  const environment = {
    FIREBASE_AUTH_EMULATOR_HOST: `${host}:${ports.auth}`,
    FIRESTORE_EMULATOR_HOST: `${host}:${ports.firestore}`,
    FUNCTIONS_EMULATOR_HOST: `${host}:${ports.functions}`,
    WITHINGS_MOCK_HOST: `${host}:${ports.withingsMock}`,
    EMULATOR_LOG_FILE: logFile,
  };
  return { environment, logFile, stop: stopBackend };
}

/** The emulator reports that it is ready even when the functions failed to load. */
async function assertFunctionsLoaded(callbackUrl: string): Promise<void> {
  const { ok, status } = await fetch(callbackUrl, { method: 'HEAD' });
  if (!ok) throw new Error(`HEAD ${callbackUrl} returned ${status}`);
}

async function formatLogTail(logFile: string): Promise<string> {
  const lines = (await readFile(logFile, 'utf8')).trim().split('\n');
  return [
    `The emulators need the Firebase CLI and Java. The end of ${logFile}:`,
    ...lines.slice(-LOG_TAIL_LINE_COUNT),
  ].join('\n  ');
}
