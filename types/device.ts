export type Unsubscribe = () => void;

export type NotificationPermission = 'granted' | 'denied' | 'undetermined';

export interface LocalNotification {
  title: string;
  body: string;
  /** The recording that a tap opens. `null` opens the Alerts list. */
  recordingId: string | null;
}

export interface Notifier {
  getPermission(): Promise<NotificationPermission>;
  requestPermission(): Promise<NotificationPermission>;
  postNotification(notification: LocalNotification): Promise<void>;
  /** Also reports, once, the tap that launched the app. */
  subscribeToTaps(listener: (recordingId: string | null) => void): Unsubscribe;
}

export interface Network {
  isOnline(): Promise<boolean>;
  subscribeToStatus(listener: (isOnline: boolean) => void): Unsubscribe;
}

export interface SystemSettings {
  /** Opens the page where access to ECG data is granted. */
  openHealthSettings(): Promise<void>;
  /** Opens this app's page in the phone's settings. */
  openAppSettings(): Promise<void>;
}

export interface DeviceLocale {
  /** BCP 47 tags in order of preference. */
  languageTags: string[];
  regionCode: string | null;
  /** IANA name of the system time zone. */
  timeZone: string;
  uses24HourClock: boolean | null;
}

export interface AuthBrowser {
  /** The app URL at which an authorization flow ends. */
  returnUrl: string;
  /** Opens `url` and resolves the URL that the flow ended at, or `null` when the user cancelled. */
  openAuthSession(url: string): Promise<string | null>;
}

export interface DatePickerProps {
  value: Date;
  onChange: (date: Date) => void;
  /** Called when a picker that is a dialog has closed. The owner then unmounts it. */
  onClose: () => void;
  minimumDate?: Date;
  maximumDate?: Date;
  /** BCP 47 tag. */
  locale: string;
  accessibilityLabel: string;
}
