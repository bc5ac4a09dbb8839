import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { countLowStockItems } from '@/core/inventory/stock-levels';
import { isDailySummaryEnabled } from '@/core/notifications/summary-scheduler';
import { getOutlet } from '@/core/outlet/outlet';
import { setBackOfficeLock } from '@/core/outlet/outlet-details';
import { countActiveStaff } from '@/core/staff/staff-members';
import { listTables } from '@/core/tables/table-commands';
import { useBackupSummary } from '@/presentation/backup';
import { useAccountContext } from '@/presentation/database/account-context';
import { useLiveQuery } from '@/presentation/database/use-live-query';
import { LANGUAGE_OPTIONS, useLanguage } from '@/presentation/i18n';
import { useCurrentMealTime } from '@/presentation/ordering/use-current-meal-time';
import { usePinPrompt } from '@/presentation/pin';
import { usePrinterName } from '@/presentation/printing/use-printer-name';
import { ListGroup, SwitchRow, useCommand } from '@/presentation/theme';

import { LinkRow } from './link-row';

export function OutletGroup(): ReactElement {
  const { t } = useTranslation(['settings', 'tables', 'common']);
  const tableCount = useLiveQuery(listTables).length;
  const mealTime = t(`common:mealTimes.${useCurrentMealTime()}`);
  const printerName = usePrinterName();
  return (
    <ListGroup title={t('more.groups.outlet')}>
      <LinkRow
        href="/more/tables"
        icon="armchair"
        label={t('tables:title')}
        value={t('tables:tableCount', { count: tableCount })}
      />
      <LinkRow
        href="/more/meal-times"
        icon="clock"
        label={t('mealTimes.title')}
        value={t('more.currentMealTime', { mealTime })}
      />
      <LinkRow href="/more/printer" icon="printer" label={t('more.printer')} value={printerName} />
    </ListGroup>
  );
}

export function BusinessGroup(): ReactElement {
  const { t } = useTranslation(['settings', 'inventory']);
  const staffCount = useLiveQuery(countActiveStaff);
  const lowStockCount = useLiveQuery(countLowStockItems);
  const lowStockText = lowStockCount > 0 ? t('inventory:lowStockBadge', { count: lowStockCount }) : undefined;
  return (
    <ListGroup title={t('more.groups.business')}>
      <LinkRow href="/cash" icon="wallet" label={t('more.cash')} />
      <LinkRow
        href="/staff"
        icon="users"
        label={t('more.staff')}
        value={staffCount > 0 ? t('more.staffCount', { count: staffCount }) : undefined}
      />
      <LinkRow href="/inventory" icon="package" label={t('more.inventory')} value={lowStockText} />
    </ListGroup>
  );
}

export function PinGroup(): ReactElement {
  const { t } = useTranslation(['settings', 'pin', 'activity']);
  const context = useAccountContext();
  const requestPin = usePinPrompt();
  const outlet = useLiveQuery(getOutlet);
  const toggleLock = useCommand(async (isBackOfficeLocked: boolean) => {
    if (await requestPin('backOfficeLock', t('more.backOfficeLockHint')))
      setBackOfficeLock(context, isBackOfficeLocked);
  });

  return (
    <ListGroup title={t('more.groups.security')}>
      <LinkRow href="/more/pin" icon="key-round" label={t('pin:actions.pinChange')} />
      <SwitchRow
        icon="lock-keyhole"
        label={t('more.backOfficeLock')}
        description={t('more.backOfficeLockHint')}
        value={outlet.isBackOfficeLocked}
        onChange={toggleLock.run}
      />
      <LinkRow href="/more/activity" icon="history" label={t('activity:title')} />
    </ListGroup>
  );
}

export function AppGroup(): ReactElement {
  const { t } = useTranslation(['settings', 'account', 'backup', 'common']);
  const language = useLanguage();
  const backupSummary = useBackupSummary();
  const isSummaryEnabled = useLiveQuery(isDailySummaryEnabled);
  return (
    <ListGroup title={t('more.groups.app')}>
      <LinkRow href="/more/backup" icon="cloud-upload" label={t('backup:title')} value={backupSummary} />
      <LinkRow
        href="/more/language"
        icon="languages"
        label={t('appearance.title')}
        value={LANGUAGE_OPTIONS.find((option) => option.value === language)?.label}
      />
      <LinkRow
        href="/more/notifications"
        icon="bell"
        label={t('more.notifications')}
        value={t(isSummaryEnabled ? 'common:states.on' : 'common:states.off')}
      />
      <LinkRow href="/more/privacy" icon="shield-check" label={t('account:privacy.title')} />
      <LinkRow href="/more/delete-account" icon="trash-2" label={t('account:deletion.title')} isDestructive />
    </ListGroup>
  );
}
