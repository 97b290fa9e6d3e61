import { createFakeAuthBrowser } from '@/dev/standIns/withingsApi';
import type { PlatformDependencies } from '@/types/dependencies';
import type { ExportedFile, ShareSheet } from '@/types/files';

import { nodeCipher } from './cipher';
import { loadReportFonts } from './reportFonts';
import { openSqlJsConnection } from './sqlConnection';
import { createMemoryDatabaseFile } from '../standIns/databaseFile';
import {
  createMemoryExportDirectory,
  type MemoryExportDirectory,
} from '../standIns/exportDirectory';
import { createFakeHealthStore, type FakeHealthStore } from '../standIns/healthStore';
import { createMemoryKeyValueStore, type MemoryKeyValueStore } from '../standIns/keyValueStore';
import { createFakeNetwork, type FakeNetwork } from '../standIns/network';
import { createFakeNotifier, type FakeNotifier } from '../standIns/notifier';
import { htmlPrinter } from '../standIns/printer';

export interface NodeDependencies extends PlatformDependencies {
  healthStore: FakeHealthStore;
  keyStore: MemoryKeyValueStore;
  keyValueStore: MemoryKeyValueStore;
  exportDirectory: MemoryExportDirectory;
  shareSheet: ShareSheet & { sharedFiles: ExportedFile[] };
  notifier: FakeNotifier;
  network: FakeNetwork;
}

/** Returns a fresh install that lives in memory, with real SQLite and real AES-GCM. */
export function createNodeDependencies(): NodeDependencies {
  const sharedFiles: ExportedFile[] = [];
  const { timeZone } = new Intl.DateTimeFormat().resolvedOptions();
  return {
    healthStore: createFakeHealthStore(),
    keyStore: createMemoryKeyValueStore(),
    keyValueStore: createMemoryKeyValueStore(),
    cipher: nodeCipher,
    databaseFile: createMemoryDatabaseFile(openSqlJsConnection),
    printer: { ...htmlPrinter },
    exportDirectory: createMemoryExportDirectory(),
    shareSheet: {
      sharedFiles,
      async shareFile(file) {
        sharedFiles.push(file);
      },
    },
    notifier: createFakeNotifier(),
    network: createFakeNetwork(),
    systemSettings: {
      openHealthSettings: async () => undefined,
      openAppSettings: async () => undefined,
    },
    authBrowser: createFakeAuthBrowser(null),
    cloud: null,
    loadReportFonts,
    getDeviceLocale: () => ({
      languageTags: ['en-GB'],
      regionCode: 'GB',
      timeZone,
      uses24HourClock: true,
    }),
    getNow: () => Date.now(),
  };
}
