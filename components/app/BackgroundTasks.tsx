import { useLaunchMaintenance } from '@/lib/hooks/useLaunchMaintenance';

/** Hosts the hooks that work on every screen. As a leaf, their state renders nothing again. */
export function BackgroundTasks(): null {
  useLaunchMaintenance();
  return null;
}
