import { statfsSync } from 'node:fs';
import { open, readdir, rm } from 'node:fs/promises';
import { join } from 'node:path';
import { pathToFileURL } from 'node:url';

import type { ExportDirectory } from '@/types/files';

/** Writes exports to disk. `directory` must exist and hold nothing else. */
export function createDiskExportDirectory(directory: string): ExportDirectory {
  return {
    async createFile(fileName) {
      const filePath = join(directory, fileName);
      const handle = await open(filePath, 'w');
      return {
        uri: pathToFileURL(filePath).href,
        appendBytes: (bytes) => handle.appendFile(bytes),
        close: () => handle.close(),
      };
    },
    async removeAllFiles() {
      for (const fileName of await readdir(directory)) await rm(join(directory, fileName));
    },
    getAvailableByteCount() {
      const { bavail, bsize } = statfsSync(directory);
      return bavail * bsize;
    },
  };
}
