import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { formatRupees } from '@/core/money/format-money';
import { setPackingCharge } from '@/core/orders/edit-order';
import type { OpenOrder } from '@/core/orders/order-tables';
import { getOutlet } from '@/core/outlet/outlet';
import { useAccountContext } from '@/presentation/database/account-context';
import { useLiveQuery } from '@/presentation/database/use-live-query';
import { SwitchRow, useCommand, useTheme } from '@/presentation/theme';

import { useOrderChange } from './use-order-change';

export function PackingChargeRow({ order }: { order: OpenOrder }): ReactElement | null {
  const { tw } = useTheme();
  const { t } = useTranslation('ordering');
  const context = useAccountContext();
  const changeOrder = useOrderChange();
  const outletChargePaise = useLiveQuery(getOutlet).packingChargePaise;
  const toggle = useCommand((isCharged: boolean) =>
    changeOrder(order, () => setPackingCharge(context, order.id, isCharged)),
  );

  const chargePaise = order.packingChargePaise || (order.orderType === 'parcel' ? outletChargePaise : 0);
  if (chargePaise === 0) return null;
  return (
    <View style={tw`border-b border-border`}>
      <View style={tw`-mx-4`}>
        <SwitchRow
          label={t('cart.packingCharge', { amount: formatRupees(chargePaise) })}
          value={order.packingChargePaise > 0}
          onChange={toggle.run}
        />
      </View>
    </View>
  );
}
