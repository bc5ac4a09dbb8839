import { Linking, Platform } from 'react-native';

import type { LinkOpener } from '@/core/platform/link-opener';

export const linkOpener: LinkOpener = {
  canOpenUrl: (url) => Linking.canOpenURL(url),
  openUrl: (url) => Linking.openURL(url),
  openAppSettings: () => Linking.openSettings(),
  openSystemSettings: (androidIntentAction) =>
    Platform.OS === 'android' ? Linking.sendIntent(androidIntentAction) : Linking.openSettings(),
};
