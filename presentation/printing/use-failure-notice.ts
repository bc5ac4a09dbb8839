import { useTranslation } from 'react-i18next';

import type { PrintFailureCode } from '@/core/printing/print-tables';
import { useServices } from '@/presentation/database/services-context';
import { type Action, type IconName, useCommand } from '@/presentation/theme';

const ICONS: Record<PrintFailureCode, IconName> = {
  permissionDenied: 'shield-alert',
  bluetoothOff: 'bluetooth-off',
  bluetoothUnsupported: 'bluetooth-off',
  locationOff: 'map-pin-off',
  notConnected: 'unplug',
  unsupportedDevice: 'ban',
  outOfPaper: 'scroll-text',
  appClosed: 'circle-alert',
  renderFailed: 'circle-alert',
};

interface FailureNotice {
  icon: IconName;
  title: string;
  message: string;
  /** Opens the phone's settings, when the remedy is there. */
  action?: Action;
}

export function useFailureNotice(code: PrintFailureCode): FailureNotice {
  const { linkOpener } = useServices();
  const { t } = useTranslation(['printing', 'common']);
  const settingsOpeners: Partial<Record<PrintFailureCode, () => Promise<void>>> = {
    permissionDenied: () => linkOpener.openAppSettings(),
    bluetoothOff: () => linkOpener.openSystemSettings('android.settings.BLUETOOTH_SETTINGS'),
    locationOff: () => linkOpener.openSystemSettings('android.settings.LOCATION_SOURCE_SETTINGS'),
  };
  const openSettings = useCommand(() => settingsOpeners[code]?.(), {
    failureMessage: t('common:errors.title'),
  });
  return {
    icon: ICONS[code],
    title: t(`errors.${code}.title`),
    message: t(`errors.${code}.message`),
    action: settingsOpeners[code] && { label: t('common:actions.openSettings'), onPress: openSettings.run },
  };
}
