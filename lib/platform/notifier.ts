import * as Notifications from 'expo-notifications';

import type { NotificationPermission, Notifier } from '@/types/device';

const ANDROID_CHANNEL_ID = 'alerts';

/** Android 13 shows its permission prompt only once a channel exists. iOS ignores the call. */
async function createAndroidChannel(): Promise<void> {
  await Notifications.setNotificationChannelAsync(ANDROID_CHANNEL_ID, {
    name: 'Beatspan',
    importance: Notifications.AndroidImportance.HIGH,
  });
}

/** Android reports `denied` before the first request, so `canAskAgain` decides. */
function parsePermission(
  response: Notifications.NotificationPermissionsStatus,
): NotificationPermission {
  if (response.granted) return 'granted';
  return response.canAskAgain ? 'undetermined' : 'denied';
}

export function createNotifier(): Notifier {
  // Without a handler, a notification is hidden while the app is in the foreground.
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: false,
      shouldSetBadge: false,
    }),
  });

  return {
    getPermission: async () => parsePermission(await Notifications.getPermissionsAsync()),

    async requestPermission() {
      await createAndroidChannel();
      return parsePermission(await Notifications.requestPermissionsAsync());
    },

    async postNotification({ title, body, recordingId }) {
      await createAndroidChannel();
      await Notifications.scheduleNotificationAsync({
        content: { title, body, data: recordingId ? { recordingId } : {} },
        trigger: { channelId: ANDROID_CHANNEL_ID },
      });
    },

    subscribeToTaps(listener) {
      function handleResponse(response: Notifications.NotificationResponse): void {
        Notifications.clearLastNotificationResponse();
        const recordingId = response.notification.request.content.data?.recordingId;
        listener(typeof recordingId === 'string' ? recordingId : null);
      }

      const launchResponse = Notifications.getLastNotificationResponse();
      if (launchResponse) handleResponse(launchResponse);
      const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
      return () => subscription.remove();
    },
  };
}
