import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { revokeOtherDevice } from '@/core/account/sign-out';
import type { Device } from '@/core/api/account-api';
import { ApiError } from '@/core/api/api-error';
import { useAccountNumberText } from '@/presentation/account/use-account-number-text';
import { usePinPrompt } from '@/presentation/pin';
import {
  IconButton,
  ListGroup,
  ListRow,
  showFailure,
  showToast,
  useCommand,
  useConfirm,
  useTheme,
} from '@/presentation/theme';

import { useSyncScheduler } from './sync-provider';
import { classifyFailure, useSyncFailure } from './use-sync-failure';
import { useSyncTimeFormat } from './use-sync-time-format';

function Spinner(): ReactElement {
  const { colors } = useTheme();
  return <ActivityIndicator aria-hidden color={colors.muted} />;
}

function useDeviceDescription(): (status: string, series: string) => string {
  const { t } = useTranslation('backup');
  return (status, series) => (series ? `${status}\n${t('devices.series', { series })}` : status);
}

function OtherDeviceRow({
  device,
  onRevoked,
}: {
  device: Device;
  onRevoked: () => Promise<unknown>;
}): ReactElement {
  const { t } = useTranslation('backup');
  const formatSyncTime = useSyncTimeFormat();
  const describeDevice = useDeviceDescription();
  const { session } = useSyncScheduler();
  const confirm = useConfirm();
  const requestPin = usePinPrompt();
  const name = device.name || t('devices.unnamed');

  const revoke = useCommand(async () => {
    try {
      await revokeOtherDevice(session, device.id, name);
    } catch (error) {
      if (!(error instanceof ApiError)) throw error;
      return showFailure(t(`failures.${classifyFailure(error)}`));
    }
    showToast(t('signOut.otherDone', { name }), { tone: 'success' });
    await onRevoked();
  });

  async function requestSignOut(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('signOut.otherTitle', { name }),
      message: t('signOut.otherMessage'),
      confirmLabel: t('signOut.action'),
      isDestructive: true,
    });
    if (isConfirmed && (await requestPin('deviceSignOut', name))) await revoke.run();
  }

  return (
    <ListRow
      icon="smartphone"
      label={name}
      description={describeDevice(
        t('devices.lastSeen', { time: formatSyncTime(device.lastSeenAt) }),
        device.series,
      )}
      trailing={
        revoke.isRunning ? (
          <Spinner />
        ) : (
          <IconButton
            icon="log-out"
            color="error"
            label={t('signOut.otherLabel', { name })}
            onPress={requestSignOut}
          />
        )
      }
    />
  );
}

export function DeviceList(): ReactElement {
  const { t } = useTranslation(['backup', 'common']);
  const describeDevice = useDeviceDescription();
  const { api, context } = useSyncScheduler().session;
  const { deviceId, billSeries } = context.identity;
  const phoneNumber = useAccountNumberText();
  // With this in the key, the list loads again when the server can be reached again.
  const hasSyncFailed = useSyncFailure() !== null;
  const devices = useQuery({
    queryKey: ['devices', deviceId, hasSyncFailed],
    queryFn: () => api.listDevices(),
    gcTime: 0,
  });

  return (
    <ListGroup title={t('devices.title', { phoneNumber })} footer={t('devices.footer')}>
      <ListRow
        icon="smartphone"
        label={context.services.deviceName}
        description={describeDevice(t('devices.thisPhone'), billSeries)}
      />
      {devices.data
        ?.filter((device) => !device.isCurrent)
        .map((device) => (
          <OtherDeviceRow key={device.id} device={device} onRevoked={devices.refetch} />
        ))}
      {devices.isPending && <ListRow leading={<Spinner />} label={t('devices.loading')} />}
      {devices.isError && (
        <ListRow
          icon="rotate-cw"
          label={t('devices.loadFailed')}
          description={t('common:actions.retry')}
          hasChevron={false}
          onPress={() => devices.refetch()}
        />
      )}
    </ListGroup>
  );
}
