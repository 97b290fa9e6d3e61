import { Directory, File, FileMode, Paths } from 'expo-file-system';

import type { ExportDirectory } from '@/types/files';

const EXPORT_DIRECTORY_NAME = 'exports';

/** expo-print writes here, and a killed export can leave its PDF behind. */
const PRINT_DIRECTORY_NAME = 'Print';

export const exportDirectory: ExportDirectory = {
  async createFile(fileName) {
    const file = new File(Paths.cache, EXPORT_DIRECTORY_NAME, fileName);
    file.create({ intermediates: true, overwrite: true });
    const handle = file.open(FileMode.WriteOnly);
    return {
      uri: file.uri,
      appendBytes: async (bytes) => handle.writeBytes(bytes),
      close: async () => handle.close(),
    };
  },

  async removeAllFiles() {
    for (const directoryName of [EXPORT_DIRECTORY_NAME, PRINT_DIRECTORY_NAME]) {
      const directory = new Directory(Paths.cache, directoryName);
      if (directory.exists) directory.delete();
    }
  },

  getAvailableByteCount: () => Paths.availableDiskSpace,
};
