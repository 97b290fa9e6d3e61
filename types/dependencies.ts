import type { ComponentType } from 'react';

import type { CloudServices } from './cloud';
import type {
  AuthBrowser,
  DatePickerProps,
  DeviceLocale,
  Network,
  Notifier,
  SystemSettings,
} from './device';
import type { ExportDirectory, Printer, ReportFonts, ShareSheet } from './files';
import type { HealthStore } from './healthStore';
import type { Cipher, Database, DatabaseFile, KeyValueStore } from './storage';

/** Everything that the device and the network provide, apart from views. */
export interface PlatformDependencies {
  healthStore: HealthStore;
  /** The secure key store. */
  keyStore: KeyValueStore;
  /** Unencrypted. Holds no health data. */
  keyValueStore: KeyValueStore;
  cipher: Cipher;
  databaseFile: DatabaseFile;
  printer: Printer;
  exportDirectory: ExportDirectory;
  shareSheet: ShareSheet;
  notifier: Notifier;
  network: Network;
  systemSettings: SystemSettings;
  authBrowser: AuthBrowser;
  /** `null` when the build has no Firebase configuration. */
  cloud: CloudServices | null;
  loadReportFonts(): Promise<ReportFonts>;
  getDeviceLocale(): DeviceLocale;
  /** Returns the current time in epoch ms. */
  getNow(): number;
}

/** What an entry point hands to the root component. */
export interface AppDependencies extends PlatformDependencies {
  DatePicker: ComponentType<DatePickerProps>;
}

export interface UnlockedStorage {
  database: Database;
  /** Encrypts the sample blobs. */
  deviceKey: Uint8Array;
}

/** The first argument of every service. */
export type ServiceDependencies = PlatformDependencies & UnlockedStorage;
