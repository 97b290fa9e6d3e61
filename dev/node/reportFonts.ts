import { readFileSync } from 'node:fs';

import type { ReportFonts } from '@/types/files';

/** Reads synchronously, so that a test under fake timers never waits for the disk. */
function readFont(style: string): string {
  return readFileSync(
    require.resolve(`@expo-google-fonts/inter/${style}/Inter_${style}.ttf`),
    'base64',
  );
}

export async function loadReportFonts(): Promise<ReportFonts> {
  return {
    regular: readFont('400Regular'),
    semiBold: readFont('600SemiBold'),
    bold: readFont('700Bold'),
  };
}
