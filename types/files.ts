export interface PageSize {
  widthPt: number;
  heightPt: number;
}

export interface Printer {
  /** Renders `html` and returns the bytes of the PDF. */
  printPdf(html: string, pageSize: PageSize): Promise<Uint8Array>;
}

export interface FileWriter {
  uri: string;
  appendBytes(bytes: Uint8Array): Promise<void>;
  close(): Promise<void>;
}

/** The cache directory that holds exported files. */
export interface ExportDirectory {
  createFile(fileName: string): Promise<FileWriter>;
  removeAllFiles(): Promise<void>;
  /** Returns the free space of the disk that holds the directory. */
  getAvailableByteCount(): number;
}

export type ExportMimeType = 'application/pdf' | 'application/json' | 'application/zip';

export interface ExportedFile {
  uri: string;
  fileName: string;
  mimeType: ExportMimeType;
}

export interface ShareSheet {
  shareFile(file: ExportedFile): Promise<void>;
}

/** The bundled Inter TrueType files, in base64. */
export interface ReportFonts {
  regular: string;
  semiBold: string;
  bold: string;
}
