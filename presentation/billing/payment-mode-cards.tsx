import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { PaymentInput } from '@/core/billing/payments';
import { Icon, type IconName, Text, Touchable, useTheme } from '@/presentation/theme';

import type { PaymentForm } from './use-payment-form';

const MODE_ICONS: [PaymentInput['mode'], IconName][] = [
  ['cash', 'banknote'],
  ['upi', 'qr-code'],
  ['card', 'credit-card'],
  ['split', 'split'],
];

export function PaymentModeCards({
  form,
  onSelect,
}: {
  form: PaymentForm;
  onSelect?: (mode: PaymentInput['mode']) => void;
}): ReactElement {
  const { tw } = useTheme();
  const { t } = useTranslation(['billing', 'common']);
  const { field } = useController({ control: form.control, name: 'mode' });

  return (
    <View role="radiogroup" aria-label={t('paymentMode')} style={tw`flex-row gap-2`}>
      {MODE_ICONS.map(([mode, icon]) => {
        const isSelected = field.value === mode;
        const color = isSelected ? 'primary' : 'text';
        return (
          <Touchable
            key={mode}
            role="radio"
            aria-label={t(`common:paymentModes.${mode}`)}
            aria-checked={isSelected}
            onPress={() => {
              field.onChange(mode);
              onSelect?.(mode);
            }}
            style={tw.style(
              'min-h-16 flex-1 items-center justify-center gap-1 rounded-2xl border px-0.5',
              isSelected ? 'border-primary bg-selected' : 'border-border',
            )}
          >
            <Icon name={icon} size={22} color={color} />
            <Text variant="label" weight="semibold" color={color} align="center">
              {t(`common:paymentModes.${mode}`)}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}
