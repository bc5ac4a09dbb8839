import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionSheet, type SheetAction } from './action-sheet';
import { IconButton } from '../components/icon-button';
import { useDisclosure } from '../hooks/use-disclosure';

interface OptionsButtonProps {
  /** The button's accessible name. The default is "More options". */
  label?: string;
  title: string;
  subtitle?: string;
  actions: readonly SheetAction[];
}

/** The three-dot button and the action sheet that it opens. */
export function OptionsButton({ label, ...sheetProps }: OptionsButtonProps): ReactElement {
  const { t } = useTranslation('common');
  const sheet = useDisclosure();
  return (
    <>
      <IconButton icon="ellipsis-vertical" label={label ?? t('actions.moreOptions')} onPress={sheet.open} />
      <ActionSheet {...sheetProps} isOpen={sheet.isOpen} onClose={sheet.close} />
    </>
  );
}
