import { exec } from 'node:child_process';
import { cp, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { promisify } from 'node:util';

import { MOCK_CLIENT_ID, MOCK_CLIENT_SECRET } from '@/dev/withings/credentials';
import firebaseConfig from '@/firebase.json';

import { type BackendAddress, getCallbackUrl } from './address';

const COPIED_PATHS = [
  firebaseConfig.firestore.rules,
  firebaseConfig.firestore.indexes,
  'functions/package.json',
  'functions/build',
];

/**
 * Builds the functions and writes a copy of the Firebase project that points at the Withings mock.
 * The copy holds none of the `.env` files in functions/, so it cannot reach the real Withings.
 */
export async function writeEmulatorProject(
  directory: string,
  address: BackendAddress,
): Promise<void> {
  await promisify(exec)('npm run build:functions');
  await rm(directory, { recursive: true, force: true });
  for (const copiedPath of COPIED_PATHS) {
    await cp(copiedPath, path.join(directory, copiedPath), { recursive: true });
  }

  const generatedFiles = {
    'firebase.json': formatFirebaseConfig(address),
    'functions/.env.local': formatParameters(address),
    'functions/.secret.local': `WITHINGS_CLIENT_SECRET=${MOCK_CLIENT_SECRET}`,
  };
  for (const [filePath, content] of Object.entries(generatedFiles)) {
    await writeFile(path.join(directory, filePath), content);
  }
}

function formatFirebaseConfig({ host, ports }: BackendAddress): string {
  const emulators = {
    ...firebaseConfig.emulators,
    auth: { host, port: ports.auth },
    firestore: { host, port: ports.firestore },
    functions: { host, port: ports.functions },
  };
  return JSON.stringify({ ...firebaseConfig, emulators }, null, 2);
}

function formatParameters(address: BackendAddress): string {
  const mockUrl = `http://${address.host}:${address.ports.withingsMock}`;
  return [
    `WITHINGS_CLIENT_ID=${MOCK_CLIENT_ID}`,
    `WITHINGS_CALLBACK_URL=${getCallbackUrl(address)}`,
    `WITHINGS_ACCOUNT_URL=${mockUrl}`,
    `WITHINGS_API_URL=${mockUrl}`,
    // The browser preview's authorization ends at its own http URL.
    'APP_URL_SCHEMES=beatspan,http',
  ].join('\n');
}
