import type { ShareSheet } from '@/types/files';

import type { MemoryExportDirectory } from '../standIns/exportDirectory';

const PRINT_FRAME_ID = 'print-frame';

function openPrintDialog(html: string): void {
  document.getElementById(PRINT_FRAME_ID)?.remove();
  const frame = document.createElement('iframe');
  frame.id = PRINT_FRAME_ID;
  frame.style.cssText = 'position: fixed; width: 0; height: 0; border: 0';
  frame.srcdoc = html;
  frame.onload = async () => {
    await frame.contentDocument?.fonts.ready;
    frame.contentWindow?.print();
  };
  document.body.append(frame);
}

function downloadFile(file: File): void {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(file);
  link.download = file.name;
  link.click();
  URL.revokeObjectURL(link.href);
}

/** Shows a report's HTML in the browser's print dialog, and downloads any other file. */
export function createBrowserShareSheet(exportDirectory: MemoryExportDirectory): ShareSheet {
  return {
    async shareFile({ uri, fileName, mimeType }) {
      const bytes = new Uint8Array(exportDirectory.readFile(uri));
      const file = new File([bytes], fileName, { type: mimeType });
      if (mimeType === 'application/pdf') openPrintDialog(await file.text());
      else downloadFile(file);
    },
  };
}
