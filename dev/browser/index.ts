import { base64 } from '@scure/base';

import { createKeyValueStore } from '@/lib/platform/keyValueStore';
import { loadReportFonts } from '@/lib/platform/reportFonts';
import type { AppDependencies } from '@/types/dependencies';

import { createBrowserDatabaseFile } from './databaseFile';
import { BrowserDatePicker } from './DatePicker';
import { installPreviewStyles } from './previewStyles';
import { createBrowserShareSheet } from './shareSheet';
import { createMemoryExportDirectory } from '../standIns/exportDirectory';
import { createFakeNotifier } from '../standIns/notifier';
import { htmlPrinter } from '../standIns/printer';

async function fetchBase64(uri: string): Promise<string> {
  const response = await fetch(uri);
  return base64.encode(new Uint8Array(await response.arrayBuffer()));
}

/** Returns replacements for the adapters that a browser lacks. */
export function createBrowserStandIns(namespace: string): Partial<AppDependencies> {
  installPreviewStyles();
  const exportDirectory = createMemoryExportDirectory();
  return {
    keyStore: createKeyValueStore(`${namespace}-keys`),
    databaseFile: createBrowserDatabaseFile(namespace),
    printer: htmlPrinter,
    exportDirectory,
    shareSheet: createBrowserShareSheet(exportDirectory),
    notifier: createFakeNotifier(),
    systemSettings: {
      openHealthSettings: async () => alert('On a phone, the Health app opens here.'),
      openAppSettings: async () => alert('On a phone, the system settings open here.'),
    },
    DatePicker: BrowserDatePicker,
    loadReportFonts: () => loadReportFonts(fetchBase64),
  };
}
