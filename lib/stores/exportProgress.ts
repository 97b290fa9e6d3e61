import { create } from 'zustand';

/** The progress of the running export, from 0 to 100. */
export const useExportProgress = create(() => ({ percent: 0 }));
