import { Zip, ZipDeflate } from 'fflate';

import type { FileWriter } from '@/types/files';

interface ZipWriter {
  addEntry(entryName: string, bytes: Uint8Array): Promise<void>;
  /** Writes the central directory. */
  finishArchive(): Promise<void>;
}

/** Streams a ZIP archive into `writer`, holding one entry at a time. */
export function createZipWriter(writer: FileWriter): ZipWriter {
  const pendingChunks: Uint8Array[] = [];
  // fflate calls back synchronously, from inside `push` and `end`.
  const zip = new Zip((error, chunk) => {
    if (error) throw error;
    pendingChunks.push(chunk);
  });

  async function flushChunks(): Promise<void> {
    for (const chunk of pendingChunks.splice(0)) await writer.appendBytes(chunk);
  }

  return {
    addEntry(entryName, bytes) {
      // A PDF is compressed already. Java's unzipper rejects a streamed `ZipPassThrough` entry.
      const entry = new ZipDeflate(entryName, { level: 0 });
      zip.add(entry);
      entry.push(bytes, true);
      return flushChunks();
    },
    finishArchive() {
      zip.end();
      return flushChunks();
    },
  };
}
