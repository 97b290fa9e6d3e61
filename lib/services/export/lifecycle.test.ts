import type { TestDependencies } from '@/tests/support/dependencies';
import { createDailyHistory, createExportRequest, readExportedText } from '@/tests/support/exports';

import { exportRecordings } from './exportRecordings';
import { EXPORT_FORMATS } from './types';

/** Each write stores its bytes and then fails, as a write that fills the disk does. */
function injectWriteFailure({ exportDirectory }: TestDependencies) {
  const { createFile } = exportDirectory;
  exportDirectory.createFile = async (fileName) => {
    const writer = await createFile(fileName);
    return {
      ...writer,
      async appendBytes(bytes) {
        await writer.appendBytes(bytes);
        throw new Error('write failed');
      },
    };
  };
}

describe.each(EXPORT_FORMATS)('format %s', (format) => {
  const request = createExportRequest({ format });

  test('progress rises from 0 to 1', async () => {
    const { dependencies } = await createDailyHistory(3);
    const ratios: number[] = [];

    await exportRecordings(dependencies, request, { onProgress: (ratio) => ratios.push(ratio) });

    expect(ratios).toEqual([...new Set(ratios)].sort());
    expect([ratios[0], ratios.at(-1)]).toEqual([0, 1]);
  });

  test('a cancellation leaves no file', async () => {
    const { dependencies } = await createDailyHistory(3);
    const controller = new AbortController();

    const promise = exportRecordings(dependencies, request, {
      signal: controller.signal,
      onProgress: (ratio) => ratio > 0 && controller.abort(),
    });

    await expect(promise).rejects.toMatchObject({ reason: 'cancelled' });
    expect(dependencies.exportDirectory.listUris()).toEqual([]);
  });

  test('a failed write leaves no file', async () => {
    const { dependencies } = await createDailyHistory(1);
    injectWriteFailure(dependencies);

    await expect(exportRecordings(dependencies, request)).rejects.toThrow('write failed');
    expect(dependencies.exportDirectory.listUris()).toEqual([]);
  });
});

test('a failure is diskFull when the partial file has used the free space', async () => {
  const { dependencies } = await createDailyHistory(1);
  const { exportDirectory } = dependencies;
  injectWriteFailure(dependencies);
  exportDirectory.getAvailableByteCount = () => (exportDirectory.listUris().length > 0 ? 0 : 1e9);

  const promise = exportRecordings(dependencies, createExportRequest());

  await expect(promise).rejects.toMatchObject({ reason: 'diskFull' });
});

test('an export removes the previous file', async () => {
  const { dependencies } = await createDailyHistory(1);
  await exportRecordings(dependencies, createExportRequest({ format: 'trend' }));

  const { file } = await exportRecordings(dependencies, createExportRequest());

  expect(dependencies.exportDirectory.listUris()).toEqual([file.uri]);
});

test('the cleanup of a cancelled export does not remove the file of the next one', async () => {
  const { dependencies } = await createDailyHistory(2);
  const controller = new AbortController();
  dependencies.printer.printPdf = async () => {
    controller.abort();
    await new Promise((resolve) => setTimeout(resolve, 100));
    return new Uint8Array(1);
  };

  const cancelled = exportRecordings(
    dependencies,
    createExportRequest({ format: 'trend' }),
    controller,
  );
  const next = exportRecordings(dependencies, createExportRequest());

  await expect(cancelled).rejects.toMatchObject({ reason: 'cancelled' });
  expect(JSON.parse(readExportedText(dependencies, (await next).file)).recordingCount).toBe(2);
});

test('JSON writes each recording before it decrypts the next', async () => {
  const { dependencies } = await createDailyHistory(3);
  const { cipher, exportDirectory } = dependencies;
  const writtenCounts: number[] = [];
  const decrypt: typeof cipher.decrypt = (...args) => {
    const text = Buffer.from(exportDirectory.readFile(exportDirectory.listUris()[0])).toString();
    writtenCounts.push(text.split('"samplesUv"').length - 1);
    return cipher.decrypt(...args);
  };

  await exportRecordings(
    { ...dependencies, cipher: { ...cipher, decrypt } },
    createExportRequest(),
  );

  expect(writtenCounts).toEqual([0, 1, 2]);
});
