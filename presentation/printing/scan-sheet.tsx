import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { DiscoveredDevice } from '@/core/printing/printer-transport';
import {
  BottomSheet,
  type Disclosure,
  playSuccessHaptic,
  runAfterSheetsClose,
  showToast,
  useTheme,
} from '@/presentation/theme';

import { ScanResults } from './scan-results';

export function ScanSheet({ sheet }: { sheet: Disclosure }): ReactElement {
  const { tw } = useTheme();
  const { t } = useTranslation('printing');

  function finishPairing({ name }: DiscoveredDevice): void {
    sheet.close();
    playSuccessHaptic();
    runAfterSheetsClose(() => showToast(t('scan.paired', { name })));
  }

  return (
    <BottomSheet isOpen={sheet.isOpen} onClose={sheet.close} title={t('scan.title')}>
      {/* A sheet grows upwards, so without a minimum height each new device would move the rows. */}
      <View style={tw`min-h-100 gap-4`}>
        <ScanResults onPaired={finishPairing} />
      </View>
    </BottomSheet>
  );
}
