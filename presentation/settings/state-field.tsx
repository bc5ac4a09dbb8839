import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { getStateName, STATE_CODES } from '@/core/outlet/gst-states';
import { useLanguage } from '@/presentation/i18n';
import { FormSelectField } from '@/presentation/theme';

import type { PresetSelectProps } from './preset-select-props';
import { useStateName } from './use-state-name';

export function FormStateField<Values extends FieldValues, Output>({
  label,
  ...fieldProps
}: PresetSelectProps<Values, Output>): ReactElement {
  const { t } = useTranslation('settings');
  const language = useLanguage();
  const getLocalizedStateName = useStateName();
  const options = STATE_CODES.map((stateCode) => ({
    value: stateCode,
    label: getLocalizedStateName(stateCode),
    // The search also reads the description, so an English keyboard finds a state in every language.
    description: language === 'en' ? undefined : getStateName(stateCode),
  })).sort((a, b) => a.label.localeCompare(b.label, language));
  return <FormSelectField {...fieldProps} label={label ?? t('fields.state')} options={options} />;
}
