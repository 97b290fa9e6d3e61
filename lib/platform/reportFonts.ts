import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import { Asset } from 'expo-asset';

import type { ReportFonts } from '@/types/files';

/** Reads the bundled fonts. `readBase64` receives the local URI of each. */
export async function loadReportFonts(
  readBase64: (uri: string) => Promise<string>,
): Promise<ReportFonts> {
  const assets = await Asset.loadAsync([Inter_400Regular, Inter_600SemiBold, Inter_700Bold]);
  const [regular, semiBold, bold] = await Promise.all(
    assets.map(({ localUri, uri }) => readBase64(localUri ?? uri)),
  );
  return { regular, semiBold, bold };
}
