import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { getLineAmountPaise } from '@/core/billing/calculate-bill';
import { formatRupees } from '@/core/money/format-money';
import { getLineName } from '@/core/orders/line-name';
import type { OrderLine } from '@/core/orders/order-tables';
import { useLanguage } from '@/presentation/i18n';
import { Icon, StatusLabel, Stepper, Text, Touchable, useTheme } from '@/presentation/theme';

interface CartLineProps {
  line: OrderLine;
  onChangeQuantity: (line: OrderLine, quantity: number) => void;
  onEdit: (line: OrderLine) => void;
}

export function CartLine({ line, onChangeQuantity, onEdit }: CartLineProps): ReactElement {
  const { tw } = useTheme();
  const { t } = useTranslation('ordering');
  const name = getLineName(line, useLanguage());
  const seatText = line.seatNumber === null ? null : t('seats', { count: 1, seats: line.seatNumber });
  const detailText = [seatText, line.note].filter(Boolean).join(' · ');

  return (
    <View role="group" aria-label={name} style={tw`border-b border-border pt-3`}>
      <View style={tw`flex-row gap-3`}>
        <View style={tw`flex-1 flex-row flex-wrap items-center gap-x-2 gap-y-1`}>
          <Text weight="semibold" style={tw`shrink`}>
            {name}
          </Text>
          {line.sentQuantity > 0 && (
            <StatusLabel
              tone="success"
              icon="check"
              label={t('cart.sent', { quantity: line.sentQuantity })}
            />
          )}
        </View>
        <Text weight="semibold" isNumeric>
          {formatRupees(getLineAmountPaise(line))}
        </Text>
      </View>
      <View style={tw`flex-row items-center gap-2 pb-2`}>
        <Touchable
          aria-label={t('cart.editLine', { name })}
          onPress={() => onEdit(line)}
          style={tw`min-h-12 flex-1 justify-center py-1`}
        >
          {line.quantity > 1 && (
            <Text variant="label" color="muted" isNumeric>
              {t('cart.unitPrice', { price: formatRupees(line.unitPricePaise) })}
            </Text>
          )}
          <View style={tw`flex-row items-center gap-1`}>
            <Icon name="pencil" size={13} color="primary" />
            <Text variant="secondary" weight="medium" color="primary" numberOfLines={2} style={tw`shrink`}>
              {detailText || t('cart.addNote')}
            </Text>
          </View>
        </Touchable>
        <View style={tw`-mr-1`}>
          <Stepper
            label={name}
            value={line.quantity}
            onChange={(quantity) => onChangeQuantity(line, quantity)}
            onPressValue={() => onEdit(line)}
          />
        </View>
      </View>
    </View>
  );
}
