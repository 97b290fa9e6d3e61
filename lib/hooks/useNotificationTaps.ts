import { router } from 'expo-router';
import { useEffect } from 'react';

import { useDependencies } from './useDependencies';

/** A recording is pushed, so that it cannot replace an open recording that has unsaved edits. */
function openNotificationTarget(recordingId: string | null): void {
  if (recordingId === null) router.navigate('/alerts');
  else router.push(`/recording/${recordingId}`);
}

/** Opens what a tapped notification points to, including the tap that launched the app. */
export function useNotificationTaps(): void {
  const { notifier } = useDependencies();
  useEffect(() => notifier.subscribeToTaps(openNotificationTarget), [notifier]);
}
