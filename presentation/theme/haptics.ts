import * as Haptics from 'expo-haptics';

// Haptics are optional feedback: a phone without a vibrator rejects the call, and the action continues.
function ignoreRejection(feedback: Promise<void>): void {
  feedback.catch(() => undefined);
}

export function playLightHaptic(): void {
  ignoreRejection(Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light));
}

export function playSuccessHaptic(): void {
  ignoreRejection(Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success));
}

export function playErrorHaptic(): void {
  ignoreRejection(Haptics.notificationAsync(Haptics.NotificationFeedbackType.Error));
}
