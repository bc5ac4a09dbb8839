import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { MAX_LOGO_SIDE_PIXELS } from '@/core/outlet/outlet-details';
import type { OutletProfileInput } from '@/core/outlet/outlet-schema';
import { useServices } from '@/presentation/database/services-context';
import { IconButton, ListRow, useCommand, useTheme } from '@/presentation/theme';

import { OutletLogo } from './outlet-logo';

export function LogoField(): ReactElement {
  const { tw } = useTheme();
  const { t } = useTranslation('settings');
  const { filePicker } = useServices();
  const { value, onChange } = useController<OutletProfileInput, 'logoBase64'>({ name: 'logoBase64' }).field;
  const pickLogo = useCommand(
    async () => {
      const logoBase64 = await filePicker.pickImage(MAX_LOGO_SIDE_PIXELS);
      if (logoBase64 !== null) onChange(logoBase64);
    },
    { failureMessage: t('logo.failed') },
  );

  return (
    <View style={tw`flex-row items-center overflow-hidden rounded-2xl bg-card`}>
      <ListRow
        label={t(value ? 'logo.change' : 'logo.add')}
        description={t('logo.hint')}
        leading={<OutletLogo logoBase64={value} placeholderIcon="image-plus" />}
        hasChevron={false}
        onPress={pickLogo.run}
        style={tw`flex-1 px-3 py-3`}
      />
      {value !== null && (
        <IconButton icon="trash-2" color="muted" label={t('logo.remove')} onPress={() => onChange(null)} />
      )}
    </View>
  );
}
