import { type ReactElement, useState } from 'react';
import { useFormContext, useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { ItemFormValues } from '@/core/menu/menu-schemas';
import { FormMoneyField, Icon, IconButton, Text, Touchable, useTheme } from '@/presentation/theme';

import { NameField, TranslationFields } from '../name-fields';

export function VariationRow({ index, onRemove }: { index: number; onRemove: () => void }): ReactElement {
  const { tw } = useTheme();
  const { t } = useTranslation('menu');
  const { control } = useFormContext<ItemFormValues>();
  const path = `variations.${index}.names` as const;
  const names = useWatch({ control, name: path });
  const nameErrors = useFormState({ control, name: path }).errors.variations?.[index]?.names;
  const [isExpanded, setIsExpanded] = useState(false);
  const showsTranslations = isExpanded || Boolean(nameErrors?.ta ?? nameErrors?.hi);
  const translations = [names?.ta, names?.hi].filter(Boolean).join(' · ');
  const subject = t('variations.numbered', { number: index + 1 });

  return (
    <View style={tw`rounded-2xl bg-card px-3 pt-3`}>
      <View style={tw`flex-row items-start gap-2`}>
        <NameField path={path} label={t('variations.label')} aria-label={subject} style={tw`flex-1`} />
        <FormMoneyField
          control={control}
          name={`variations.${index}.price`}
          label={t('item.price')}
          aria-label={`${subject}, ${t('item.price')}`}
          style={tw`flex-1`}
        />
      </View>
      <View style={tw`-mr-2 flex-row items-center`}>
        <Touchable
          aria-label={`${subject}, ${t('variations.translations')}`}
          aria-expanded={showsTranslations}
          onPress={() => setIsExpanded(!isExpanded)}
          style={tw`min-h-12 flex-1 flex-row items-center gap-2 pl-1`}
        >
          <Icon name="languages" size={16} />
          <Text variant="secondary" color="muted" style={tw`shrink`}>
            {showsTranslations || translations === '' ? t('variations.translations') : translations}
          </Text>
          <Icon name={showsTranslations ? 'chevron-up' : 'chevron-down'} size={16} />
        </Touchable>
        <IconButton
          icon="trash-2"
          color="muted"
          label={t('variations.remove', { number: index + 1 })}
          onPress={onRemove}
        />
      </View>
      {showsTranslations && (
        <View style={tw`gap-3 pb-3`}>
          <TranslationFields path={path} subject={subject} />
        </View>
      )}
    </View>
  );
}
