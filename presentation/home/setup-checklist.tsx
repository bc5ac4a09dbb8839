import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { SetupProgress } from '@/core/outlet/setup-progress';
import { Icon, type IconName, ListGroup, ListRow } from '@/presentation/theme';

interface SetupChecklistProps {
  progress: SetupProgress;
  onNewParcel: () => void;
}

export function SetupChecklist({ progress, onNewParcel }: SetupChecklistProps): ReactElement {
  const { t } = useTranslation('home');
  const router = useRouter();
  const steps: { key: keyof SetupProgress; icon: IconName; onPress: () => void }[] = [
    { key: 'menu', icon: 'book-open', onPress: () => router.navigate('/menu') },
    { key: 'tables', icon: 'armchair', onPress: () => router.navigate('/more/tables') },
    { key: 'printer', icon: 'printer', onPress: () => router.navigate('/more/printer') },
    { key: 'firstBill', icon: 'receipt-indian-rupee', onPress: onNewParcel },
  ];

  return (
    <ListGroup title={t('checklist.title')}>
      {steps.map(({ key, icon, onPress }) => (
        <ListRow
          key={key}
          label={t(`checklist.${key}`)}
          description={progress[key] ? t('checklist.done') : t(`checklist.${key}Hint`)}
          leading={
            <Icon
              name={progress[key] ? 'circle-check' : icon}
              size={22}
              color={progress[key] ? 'success' : 'muted'}
            />
          }
          onPress={onPress}
        />
      ))}
    </ListGroup>
  );
}
