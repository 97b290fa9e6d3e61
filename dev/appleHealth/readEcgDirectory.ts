import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import type { CsvEcg } from './csvEcg';
import { parseEcgCsv } from './parseEcgCsv';

/** Skips hidden files, such as the `._` companions that macOS adds to archives. */
const CSV_FILE_PATTERN = /^[^.].*\.csv$/i;

function readEcgFile(filePath: string): CsvEcg {
  try {
    return parseEcgCsv(readFileSync(filePath, 'utf8'));
  } catch (error) {
    throw new Error(`${filePath}: ${(error as Error).message}`, { cause: error });
  }
}

/** Reads every Apple Health CSV file in `directory`. An error names the file and the cause. */
export function readEcgDirectory(directory: string): CsvEcg[] {
  const fileNames = readdirSync(directory).filter((name) => CSV_FILE_PATTERN.test(name));
  if (fileNames.length === 0) throw new Error(`directory=${directory} holds no .csv file`);
  return fileNames.map((fileName) => readEcgFile(join(directory, fileName)));
}
