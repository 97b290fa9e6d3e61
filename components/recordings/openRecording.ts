import { router } from 'expo-router';

/** Unlike `push`, `navigate` opens one screen for a double tap. */
export function openRecording(recordingId: string): void {
  router.navigate(`/recording/${recordingId}`);
}
