import { Mutex } from 'async-mutex';
import { File } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import pTimeout from 'p-timeout';

import type { PageSize, Printer } from '@/types/files';

/** iOS never answers when its web process is terminated during a print. */
const PRINT_TIMEOUT_MS = 120_000;

/** Concurrent prints hang on Android. */
const printMutex = new Mutex();

async function printToBytes(html: string, { widthPt, heightPt }: PageSize): Promise<Uint8Array> {
  const { uri } = await printToFileAsync({ html, width: widthPt, height: heightPt });
  const temporaryFile = new File(uri);
  try {
    return await temporaryFile.bytes();
  } finally {
    temporaryFile.delete();
  }
}

export const printer: Printer = {
  printPdf: (html, pageSize) =>
    printMutex.runExclusive(() =>
      pTimeout(printToBytes(html, pageSize), { milliseconds: PRINT_TIMEOUT_MS }),
    ),
};
