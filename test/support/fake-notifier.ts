import type { LocalNotification, NotificationPermission } from '@/core/notifications/notifier';
import { SimulatedNotifier } from '@/dev/fakes/simulated-notifier';

/** Records what was scheduled and cancelled, and how often permission was requested. */
export class FakeNotifier extends SimulatedNotifier {
  override permission: NotificationPermission = 'undetermined';
  readonly scheduleCalls: LocalNotification[] = [];
  readonly cancelledIds: string[] = [];
  permissionRequestCount = 0;

  override requestPermission() {
    this.permissionRequestCount += 1;
    return super.requestPermission();
  }

  override scheduleNotification(notification: LocalNotification) {
    this.scheduleCalls.push(notification);
    return super.scheduleNotification(notification);
  }

  override cancelNotification(id: string) {
    this.cancelledIds.push(id);
    return super.cancelNotification(id);
  }
}
