import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';

import { pairPrinter } from '@/core/printing/pair-printer';
import {
  type DiscoveredDevice,
  getPrinterErrorCode,
  type PrinterErrorCode,
} from '@/core/printing/printer-transport';
import { useAccountContext } from '@/presentation/database/account-context';
import {
  Banner,
  Button,
  EmptyState,
  ListGroup,
  ListRow,
  LoadingState,
  Text,
  useTheme,
} from '@/presentation/theme';

import { FailureBanner } from './failure-banner';
import { useFailureNotice } from './use-failure-notice';
import { usePrinterScan } from './use-printer-scan';

function ScanFailure({ code, onRetry }: { code: PrinterErrorCode; onRetry(): void }): ReactElement {
  const { t } = useTranslation('printing');
  const notice = useFailureNotice(code);
  const retryAction =
    code === 'bluetoothUnsupported' ? undefined : { label: t('scan.again'), onPress: onRetry };
  return (
    <EmptyState
      {...notice}
      tone="warning"
      action={notice.action ?? retryAction}
      secondaryAction={notice.action && retryAction}
    />
  );
}

export function ScanResults({ onPaired }: { onPaired(device: DiscoveredDevice): void }): ReactElement {
  const context = useAccountContext();
  const { tw, colors } = useTheme();
  const { t } = useTranslation('printing');
  const { isScanning, devices, errorCode, restartScan, stopScan } = usePrinterScan();
  const [connectingId, setConnectingId] = useState<string | null>(null);
  const [pairErrorCode, setPairErrorCode] = useState<PrinterErrorCode | null>(null);

  async function pairDevice(device: DiscoveredDevice): Promise<void> {
    if (connectingId !== null) return;
    // Some Android phones fail to connect during a scan.
    stopScan();
    setConnectingId(device.id);
    setPairErrorCode(null);
    try {
      await pairPrinter(context, device);
      onPaired(device);
    } catch (error) {
      setPairErrorCode(getPrinterErrorCode(error));
    } finally {
      setConnectingId(null);
    }
  }

  function searchAgain(): void {
    setPairErrorCode(null);
    restartScan();
  }

  function renderGroup(title: string, isLikelyPrinter: boolean): ReactElement | null {
    const groupDevices = devices.filter((device) => device.isLikelyPrinter === isLikelyPrinter);
    if (groupDevices.length === 0) return null;
    return (
      <ListGroup title={title}>
        {groupDevices.map((device) => (
          <ListRow
            key={device.id}
            icon={isLikelyPrinter ? 'printer' : 'bluetooth'}
            label={device.name}
            description={device.id === connectingId ? t('scan.connecting') : device.id}
            trailing={device.id === connectingId && <ActivityIndicator aria-hidden color={colors.primary} />}
            onPress={() => pairDevice(device)}
          />
        ))}
      </ListGroup>
    );
  }

  const searchAction = { label: t('scan.again'), icon: 'refresh-cw', onPress: searchAgain } as const;
  if (errorCode !== null) return <ScanFailure code={errorCode} onRetry={searchAgain} />;
  if (devices.length === 0 && isScanning) return <LoadingState message={t('scan.searching')} />;
  if (devices.length === 0) {
    return (
      <EmptyState
        icon="bluetooth-searching"
        title={t('scan.emptyTitle')}
        message={t('scan.emptyMessage')}
        action={searchAction}
      />
    );
  }

  const needsHint =
    !isScanning && pairErrorCode === null && !devices.some((device) => device.isLikelyPrinter);
  return (
    <>
      {pairErrorCode !== null && <FailureBanner code={pairErrorCode} />}
      {needsHint && <Banner tone="warning" title={t('scan.emptyTitle')} message={t('scan.emptyMessage')} />}
      {renderGroup(t('scan.printers'), true)}
      {renderGroup(t('scan.otherDevices'), false)}
      {isScanning ? (
        <View style={tw`min-h-12 flex-row items-center justify-center gap-3`}>
          <ActivityIndicator aria-hidden color={colors.primary} />
          <Text variant="secondary" color="muted" style={tw`shrink`}>
            {t('scan.searching')}
          </Text>
        </View>
      ) : (
        <Button {...searchAction} variant="outline" size="small" isDisabled={connectingId !== null} />
      )}
    </>
  );
}
