import { File } from 'expo-file-system';

import type { AppDependencies } from '@/types/dependencies';

import { createAuthBrowser } from './authBrowser';
import { cipher } from './cipher';
import { createDatabaseFile } from './databaseFile';
import { DatePicker } from './DatePicker';
import { getDeviceLocale } from './deviceLocale';
import { exportDirectory } from './exportDirectory';
import { createKeyStore } from './keyStore';
import { createKeyValueStore } from './keyValueStore';
import { createNetwork } from './network';
import { createNotifier } from './notifier';
import { printer } from './printer';
import { loadReportFonts } from './reportFonts';
import { shareSheet } from './shareSheet';
import { systemSettings } from './systemSettings';

export type DeviceDependencies = Omit<AppDependencies, 'healthStore' | 'cloud'>;

/** Returns the phone's adapters. `namespace` names the database and prefixes every stored key. */
export function createDeviceDependencies(namespace: string): DeviceDependencies {
  return {
    keyStore: createKeyStore(namespace),
    keyValueStore: createKeyValueStore(namespace),
    databaseFile: createDatabaseFile(namespace),
    cipher,
    printer,
    exportDirectory,
    shareSheet,
    notifier: createNotifier(),
    network: createNetwork(),
    systemSettings,
    authBrowser: createAuthBrowser(),
    DatePicker,
    loadReportFonts: () => loadReportFonts((uri) => new File(uri).base64()),
    getDeviceLocale,
    getNow: Date.now,
  };
}
