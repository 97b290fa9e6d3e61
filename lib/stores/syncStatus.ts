import { create } from 'zustand';

import type { CloudErrorReason } from '@/lib/backup/cloudError';
import type { SyncProgress } from '@/types/backup';

export interface SyncStatus {
  /** True once Firebase has reported the persisted sign-in. */
  isAuthReady: boolean;
  isSyncing: boolean;
  progress: SyncProgress | null;
  /** Why the last sync failed, or `null` if it completed. */
  failureReason: CloudErrorReason | null;
}

export const useSyncStatus = create<SyncStatus>(() => ({
  isAuthReady: false,
  isSyncing: false,
  progress: null,
  failureReason: null,
}));
