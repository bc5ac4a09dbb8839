import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner, Button, Screen } from '@/presentation/theme';

import { NoteCard } from './note-card';

const SECTIONS = [
  { key: 'stored', icon: 'database' },
  { key: 'backup', icon: 'cloud' },
  { key: 'permissions', icon: 'bluetooth' },
  { key: 'sharing', icon: 'share-2' },
  { key: 'deletion', icon: 'trash-2' },
] as const;

export function PrivacyScreen(): ReactElement {
  const { t } = useTranslation('account');
  const router = useRouter();
  return (
    <Screen title={t('privacy.title')}>
      <Banner tone="primary" icon="shield-check" message={t('privacy.promise')} />
      {SECTIONS.map(({ key, icon }) => (
        <NoteCard key={key} icon={icon} title={t(`privacy.${key}.title`)} text={t(`privacy.${key}.text`)} />
      ))}
      <Button
        label={t('deletion.title')}
        variant="text"
        onPress={() => router.push('/more/delete-account')}
      />
    </Screen>
  );
}
