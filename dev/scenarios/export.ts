import { updateProfile } from '@/lib/services/profile';

import { damageSamples, stallRequest } from './faults';
import type { Scenario } from './scenario';
import { seedHistory } from './seed';

const failingPrinter = {
  printPdf: (): Promise<never> => Promise.reject(new Error('Error occurred while saving the PDF')),
};

export const EXPORT_SCENARIOS: Record<string, Scenario> = {
  async 'export-empty-profile'(dependencies) {
    const { services } = await seedHistory(dependencies);
    await updateProfile(services, { name: null, dateOfBirth: null, sex: null });
  },

  async 'export-stalled'(dependencies) {
    await seedHistory(dependencies);
    dependencies.printer = { printPdf: stallRequest };
  },

  async 'export-failing'(dependencies) {
    await seedHistory(dependencies);
    dependencies.printer = failingPrinter;
  },

  async 'export-disk-full'(dependencies) {
    await seedHistory(dependencies);
    dependencies.printer = failingPrinter;
    dependencies.exportDirectory = {
      ...dependencies.exportDirectory,
      getAvailableByteCount: () => 0,
    };
  },

  async 'export-damaged'(dependencies) {
    const { services, recordingIds } = await seedHistory(dependencies);
    await damageSamples(services, recordingIds[1]);
  },
};
