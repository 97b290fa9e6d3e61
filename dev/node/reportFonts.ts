import { readFile } from 'node:fs/promises';

import type { ReportFonts } from '@/types/files';

function readFont(style: string): Promise<string> {
  return readFile(
    require.resolve(`@expo-google-fonts/inter/${style}/Inter_${style}.ttf`),
    'base64',
  );
}

export async function loadReportFonts(): Promise<ReportFonts> {
  return {
    regular: await readFont('400Regular'),
    semiBold: await readFont('600SemiBold'),
    bold: await readFont('700Bold'),
  };
}
