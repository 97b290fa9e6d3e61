import { router } from 'expo-router';

/** Goes back, or to Recordings when a link opened the current screen first. */
export function navigateBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}
