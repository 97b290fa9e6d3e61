import { mkdirSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { readEcgDirectory } from '../appleHealth/readEcgDirectory';

const PUBLIC_DIRECTORY = join(__dirname, '..', 'public');
const CSV_RECORDINGS_PATH = '/csv-recordings.json';

/**
 * Turns `SCENARIO` and `ECG_DIRECTORY` into variables for Expo. The parsed CSV recordings go into
 * the dev server's public directory, without the name and the date of birth.
 */
export function prepareDevEnvironment(): Record<string, string> {
  const ecgDirectory = process.env.ECG_DIRECTORY;
  rmSync(PUBLIC_DIRECTORY, { recursive: true, force: true });
  if (ecgDirectory) {
    const json = JSON.stringify(readEcgDirectory(ecgDirectory));
    mkdirSync(PUBLIC_DIRECTORY);
    writeFileSync(join(PUBLIC_DIRECTORY, CSV_RECORDINGS_PATH), json);
  }
  return {
    EXPO_PUBLIC_SCENARIO: process.env.SCENARIO ?? '',
    EXPO_PUBLIC_CSV_RECORDINGS_PATH: ecgDirectory ? CSV_RECORDINGS_PATH : '',
  };
}
