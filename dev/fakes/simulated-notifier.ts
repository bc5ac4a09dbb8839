import type { LocalNotification, NotificationPermission, Notifier } from '@/core/notifications/notifier';
import type { Clock } from '@/core/platform/clock';

/** Delivers each scheduled notification once `clock` has reached its trigger time. */
export class SimulatedNotifier implements Notifier {
  /** Starts as granted, because a reload of the preview creates a new instance and must not revoke it. */
  permission: NotificationPermission = 'granted';
  /** The user's answer to the system's prompt. */
  promptResult: NotificationPermission = 'granted';
  private readonly clock: Clock;
  private readonly scheduledById = new Map<string, LocalNotification>();
  private readonly delivered: LocalNotification[] = [];
  private readonly tapListeners = new Set<(id: string) => void>();
  private channelName: string | null = null;

  constructor(clock: Clock) {
    this.clock = clock;
  }

  async setChannelName(channelName: string): Promise<void> {
    this.channelName = channelName;
  }

  async getPermission(): Promise<NotificationPermission> {
    return this.permission;
  }

  async requestPermission(): Promise<NotificationPermission> {
    if (this.channelName === null) throw new Error('setChannelName must precede requestPermission');
    if (this.permission === 'undetermined') this.permission = this.promptResult;
    return this.permission;
  }

  async scheduleNotification(notification: LocalNotification): Promise<void> {
    if (this.channelName === null) throw new Error('setChannelName must precede scheduleNotification');
    this.deliverDueNotifications();
    this.scheduledById.set(notification.id, notification);
  }

  async cancelNotification(id: string): Promise<void> {
    this.deliverDueNotifications();
    this.scheduledById.delete(id);
  }

  subscribeToTaps(listener: (id: string) => void): () => void {
    this.tapListeners.add(listener);
    return () => this.tapListeners.delete(listener);
  }

  /** As a user does in the system's settings. */
  setPermission(permission: NotificationPermission): void {
    this.permission = permission;
  }

  listScheduled(): LocalNotification[] {
    this.deliverDueNotifications();
    return [...this.scheduledById.values()];
  }

  listDelivered(): LocalNotification[] {
    this.deliverDueNotifications();
    return [...this.delivered];
  }

  tapNotification(id: string): void {
    for (const listener of this.tapListeners) listener(id);
  }

  private deliverDueNotifications(): void {
    for (const notification of [...this.scheduledById.values()]) {
      if (notification.triggerTimeMs > this.clock.getTimeMs()) continue;
      this.scheduledById.delete(notification.id);
      if (this.permission === 'granted') this.delivered.push(notification);
    }
  }
}
