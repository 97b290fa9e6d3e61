import type { Printer } from '@/types/files';

/** Returns the HTML that expo-print would receive, in place of the PDF. */
export const htmlPrinter: Printer = {
  printPdf: async (html) => new TextEncoder().encode(html),
};
