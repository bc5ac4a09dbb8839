import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { deleteServerAccount, DELETION_ERROR_CODES, isConfirmationWord } from '@/core/account/delete-account';
import { useSyncScheduler } from '@/presentation/backup/sync-provider';
import { useSessionState } from '@/presentation/session/session-context';
import { Banner, Button, Screen, showToast, TextField, useCommand } from '@/presentation/theme';

import { useAccountNumberText } from './use-account-number-text';

export function DeletionConfirmation({ onBack }: { onBack: () => void }): ReactElement {
  const { t } = useTranslation('account');
  const scheduler = useSyncScheduler();
  const eraseAccount = useSessionState((state) => state.eraseAccount);
  const [text, setText] = useState('');
  const [wasSubmitted, setWasSubmitted] = useState(false);
  const { session } = scheduler;
  const phoneNumber = useAccountNumberText();

  const deleteAccount = useCommand(
    () =>
      scheduler.pauseDuring(async () => {
        await deleteServerAccount(session);
        await eraseAccount(session.context);
        showToast(t('deletion.done'), { tone: 'success' });
      }),
    {
      getErrorMessage(errorCode) {
        const code = DELETION_ERROR_CODES.find((candidate) => candidate === errorCode);
        return code && t(`deletion.errors.${code}`);
      },
    },
  );

  function submit(): void {
    setWasSubmitted(true);
    if (isConfirmationWord(text)) void deleteAccount.run();
  }

  return (
    <Screen
      title={t('deletion.confirmTitle')}
      onBack={onBack}
      footer={
        <Button
          label={t('deletion.confirm')}
          icon="trash-2"
          variant="destructive"
          isLoading={deleteAccount.isRunning}
          onPress={submit}
        />
      }
    >
      <Banner
        tone="error"
        title={t('deletion.warningTitle')}
        message={t('deletion.confirmMessage', { phoneNumber })}
      />
      <TextField
        label={t('deletion.confirmLabel')}
        value={text}
        onChangeText={setText}
        error={wasSubmitted && !isConfirmationWord(text) ? t('deletion.confirmMismatch') : undefined}
        autoCapitalize="characters"
        autoCorrect={false}
        autoFocus
      />
    </Screen>
  );
}
