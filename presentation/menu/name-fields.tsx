import type { ReactElement } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { LocalizedName } from '@/core/locale/language';
import { translateName } from '@/core/menu/dictionary/translate-name';
import type { NamesFormValues } from '@/core/menu/menu-schemas';
import { FormTextField, type TextFieldProps } from '@/presentation/theme';

/** Any form that holds `NamesFormValues` at `path`. */
type NamesForm = Record<string, NamesFormValues>;

const TRANSLATED_LANGUAGES = ['ta', 'hi'] as const;

export function createNamesFormValues(names?: LocalizedName): NamesFormValues {
  return { en: names?.en ?? '', ta: names?.ta ?? '', hi: names?.hi ?? '' };
}

/** As the name is typed, fills in each translation that the owner has not changed. */
export function NameField({
  path,
  ...fieldProps
}: { path: string } & Omit<TextFieldProps, 'ref'>): ReactElement {
  const { control, getValues, setValue } = useFormContext<NamesForm>();
  const previousName = useWatch({ control, name: `${path}.en` });

  function fillTranslations(name: string): void {
    const [previous, next] = [translateName(previousName.trim()), translateName(name.trim())];
    for (const language of TRANSLATED_LANGUAGES) {
      const fieldName = `${path}.${language}` as const;
      const text = getValues(fieldName);
      if (text === '' || text === previous[language]) setValue(fieldName, next[language] ?? '');
    }
  }

  return (
    <FormTextField
      control={control}
      name={`${path}.en`}
      autoCapitalize="words"
      autoCorrect={false}
      onChangeText={fillTranslations}
      {...fieldProps}
    />
  );
}

/** `subject` tells screen readers whose names these are, in a form with several sets. */
export function TranslationFields({ path, subject }: { path: string; subject?: string }): ReactElement {
  const { t } = useTranslation('menu');
  const { control } = useFormContext<NamesForm>();
  return (
    <>
      {TRANSLATED_LANGUAGES.map((language) => (
        <FormTextField
          key={language}
          control={control}
          name={`${path}.${language}`}
          label={t(`names.${language}`)}
          aria-label={[subject, t(`names.${language}`)].filter(Boolean).join(', ')}
        />
      ))}
    </>
  );
}
