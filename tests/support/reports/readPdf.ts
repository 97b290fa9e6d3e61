import { execFileSync } from 'node:child_process';
import { join } from 'node:path';

export interface PdfContent {
  /** The text has single spaces between its words. */
  pages: { text: string }[];
  firstPage: {
    widthPt: number;
    heightPt: number;
    /** The printed size of each vector path's bounding box. */
    paths: { widthMm: number; heightMm: number }[];
    imageCount: number;
  };
  metadata: Record<string, unknown>;
}

export function readPdf(bytes: Uint8Array): PdfContent {
  const scriptPath = join(__dirname, 'inspectPdf.mjs');
  const output = execFileSync(process.execPath, [scriptPath], {
    input: bytes,
    encoding: 'utf8',
    maxBuffer: Infinity,
  });
  // pdf.js writes its warnings to stdout too, before the result.
  return JSON.parse(output.slice(output.lastIndexOf('\n') + 1));
}
