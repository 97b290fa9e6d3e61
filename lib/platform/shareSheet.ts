import { shareAsync } from 'expo-sharing';

import type { ExportMimeType, ShareSheet } from '@/types/files';

const UNIFORM_TYPE_IDENTIFIERS: Record<ExportMimeType, string> = {
  'application/pdf': 'com.adobe.pdf',
  'application/json': 'public.json',
  'application/zip': 'public.zip-archive',
};

export const shareSheet: ShareSheet = {
  shareFile: ({ uri, fileName, mimeType }) =>
    shareAsync(uri, { mimeType, UTI: UNIFORM_TYPE_IDENTIFIERS[mimeType], dialogTitle: fileName }),
};
