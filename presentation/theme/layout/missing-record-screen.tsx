import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from './screen';
import { EmptyState } from '../components/empty-state';
import { useGoBack } from '../hooks/use-go-back';

interface MissingRecordScreenProps {
  screenTitle: string;
  title: string;
  message: string;
}

/** Replaces the screen of a record that this phone or another one has deleted. */
export function MissingRecordScreen({ screenTitle, ...texts }: MissingRecordScreenProps): ReactElement {
  const { t } = useTranslation('common');
  const goBack = useGoBack();
  return (
    <Screen title={screenTitle}>
      <EmptyState
        {...texts}
        icon="search-x"
        tone="neutral"
        action={{ label: t('actions.back'), onPress: goBack }}
      />
    </Screen>
  );
}
