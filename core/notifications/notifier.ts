/** "undetermined" while the system can still show its prompt; "denied" once only its settings can allow it. */
export type NotificationPermission = 'granted' | 'undetermined' | 'denied';

export interface LocalNotification {
  id: string;
  title: string;
  body: string;
  triggerTimeMs: number;
}

export interface Notifier {
  /** Creates or renames the Android channel. Call it before `requestPermission` and `scheduleNotification`. */
  setChannelName(channelName: string): Promise<void>;
  getPermission(): Promise<NotificationPermission>;
  requestPermission(): Promise<NotificationPermission>;
  /** Fires once. Replaces a scheduled notification that has the same id. */
  scheduleNotification(notification: LocalNotification): Promise<void>;
  /** Does nothing when no notification with this id is scheduled. */
  cancelNotification(id: string): Promise<void>;
  /** Reports each tap once, including the tap that launched the app. Returns a function that removes `listener`. */
  subscribeToTaps(listener: (id: string) => void): () => void;
}
