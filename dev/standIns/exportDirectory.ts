import { concatBytes } from '@noble/hashes/utils.js';

import type { ExportDirectory } from '@/types/files';

export interface MemoryExportDirectory extends ExportDirectory {
  listUris(): string[];
  readFile(uri: string): Uint8Array;
}

export function createMemoryExportDirectory(): MemoryExportDirectory {
  const chunksByUri = new Map<string, Uint8Array[]>();
  return {
    async createFile(fileName) {
      const uri = `memory:///${fileName}`;
      const chunks: Uint8Array[] = [];
      chunksByUri.set(uri, chunks);
      return {
        uri,
        async appendBytes(bytes) {
          chunks.push(bytes);
        },
        close: async () => undefined,
      };
    },
    removeAllFiles: async () => chunksByUri.clear(),
    getAvailableByteCount: () => Infinity,
    listUris: () => [...chunksByUri.keys()],
    readFile(uri) {
      const chunks = chunksByUri.get(uri);
      if (!chunks) throw new Error(`No file exists at uri=${uri}`);
      return concatBytes(...chunks);
    },
  };
}

/** Discards the bytes and keeps their count, for exports that are too large to hold in memory. */
export function createCountingExportDirectory(): ExportDirectory & { getByteCount(): number } {
  let byteCount = 0;
  return {
    createFile: async (fileName) => ({
      uri: `discarded:///${fileName}`,
      async appendBytes(bytes) {
        byteCount += bytes.length;
      },
      close: async () => undefined,
    }),
    async removeAllFiles() {
      byteCount = 0;
    },
    getAvailableByteCount: () => Infinity,
    getByteCount: () => byteCount,
  };
}
