import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { getOutlet } from '@/core/outlet/outlet';
import { isPinResetRecent } from '@/core/pin/pin-reset';
import { HistoryNotice } from '@/presentation/backup';
import { useAccountContext } from '@/presentation/database/account-context';
import { useLiveQuery } from '@/presentation/database/use-live-query';
import { usePinPrompt, useVerificationTimeout } from '@/presentation/pin';
import { ExportAllButton } from '@/presentation/reports/export-all-button';
import { Banner, Button, Screen, showFailure } from '@/presentation/theme';

import { DeletionConfirmation } from './deletion-confirmation';
import { NoteCard } from './note-card';

export function DeleteAccountScreen(): ReactElement {
  const { t } = useTranslation('account');
  const { database, services } = useAccountContext();
  const { billPrefix } = useLiveQuery(getOutlet);
  const requestPin = usePinPrompt();
  const [isPinVerified, setIsPinVerified] = useState(false);
  useVerificationTimeout(isPinVerified, () => setIsPinVerified(false));

  async function startDeletion(): Promise<void> {
    // This only saves typing. The deletion checks again with the server's time.
    if (isPinResetRecent(database, services.clock.getTimeMs()))
      showFailure(t('deletion.errors.pinResetRecent'));
    else setIsPinVerified(await requestPin('accountDeletion'));
  }

  if (isPinVerified) return <DeletionConfirmation onBack={() => setIsPinVerified(false)} />;

  return (
    <Screen
      title={t('deletion.title')}
      footer={<Button label={t('deletion.title')} variant="destructive" onPress={startDeletion} />}
    >
      <Banner tone="error" title={t('deletion.warningTitle')} message={t('deletion.warningMessage')} />
      <NoteCard
        icon="file-spreadsheet"
        title={t('deletion.recordsTitle')}
        text={t('deletion.recordsMessage')}
      >
        <HistoryNotice />
        <ExportAllButton />
      </NoteCard>
      <NoteCard
        icon="hash"
        title={t('deletion.numbersTitle')}
        text={t('deletion.numbersMessage', { prefix: billPrefix })}
      />
    </Screen>
  );
}
