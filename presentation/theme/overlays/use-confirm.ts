import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import {
  answerConfirmRequest,
  type ConfirmOptions,
  getTopSheetId,
  runAfterSheetsClose,
  useOverlayStore,
} from './overlay-store';

function requestConfirmation(options: ConfirmOptions): Promise<boolean> {
  Keyboard.dismiss();
  return new Promise((resolve) => {
    runAfterSheetsClose(() => {
      answerConfirmRequest(false);
      useOverlayStore.setState({ confirmRequest: { ...options, sheetId: getTopSheetId(), resolve } });
    });
  });
}

/** Returns a function that asks the user and resolves to the answer. */
export function useConfirm(): (options: ConfirmOptions) => Promise<boolean> {
  return requestConfirmation;
}

export function useConfirmDiscard(): () => Promise<boolean> {
  const { t } = useTranslation('common');
  return useCallback(
    () =>
      requestConfirmation({
        title: t('discard.title'),
        message: t('discard.message'),
        confirmLabel: t('actions.discard'),
        cancelLabel: t('discard.keepEditing'),
        isDestructive: true,
      }),
    [t],
  );
}
