import type { LocalNotification, NotificationPermission, Notifier } from '@/types/device';

export interface FakeNotifier extends Notifier {
  permission: NotificationPermission;
  /** What the user answers when asked for the permission. */
  permissionAnswer: 'granted' | 'denied';
  postedNotifications: LocalNotification[];
  /** A tap before the app subscribes is delivered on subscription, as on a cold start. */
  tapNotification(recordingId: string | null): void;
}

export function createFakeNotifier(): FakeNotifier {
  let tapListener: ((recordingId: string | null) => void) | null = null;
  const launchTaps: (string | null)[] = [];
  const notifier: FakeNotifier = {
    permission: 'undetermined',
    permissionAnswer: 'granted',
    postedNotifications: [],
    getPermission: async () => notifier.permission,
    async requestPermission() {
      if (notifier.permission === 'undetermined') notifier.permission = notifier.permissionAnswer;
      return notifier.permission;
    },
    async postNotification(notification) {
      notifier.postedNotifications.push(notification);
    },
    subscribeToTaps(listener) {
      tapListener = listener;
      for (const recordingId of launchTaps.splice(0)) listener(recordingId);
      return () => {
        tapListener = null;
      };
    },
    tapNotification(recordingId) {
      if (tapListener) tapListener(recordingId);
      else launchTaps.push(recordingId);
    },
  };
  return notifier;
}
