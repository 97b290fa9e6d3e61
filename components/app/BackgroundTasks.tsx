import { useAutomaticBackup } from '@/lib/hooks/useBackup';
import { useForegroundImport } from '@/lib/hooks/useImport';
import { useMaintenance } from '@/lib/hooks/useMaintenance';
import { useNotificationTaps } from '@/lib/hooks/useNotificationTaps';
import { useQueuedWithingsSync, useWithingsOwnerUpdate } from '@/lib/hooks/useWithingsTasks';

/** Hosts the hooks that work on every screen. As a leaf, their state renders nothing again. */
export function BackgroundTasks(): null {
  useMaintenance();
  useNotificationTaps();
  useWithingsOwnerUpdate();
  useQueuedWithingsSync();
  useAutomaticBackup();
  useForegroundImport();
  return null;
}
