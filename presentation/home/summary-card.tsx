import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Dashboard } from '@/core/sales/dashboard';
import { useReportLabels } from '@/presentation/reports/use-report-labels';
import {
  type ColorRole,
  Icon,
  IconButton,
  Text,
  type TextProps,
  Touchable,
  useTheme,
} from '@/presentation/theme';

import { useSalesMask } from './use-sales-mask';

function useCardColors(): { fill: ColorRole; foreground: ColorRole } {
  // The dark theme's primary is too bright for a surface of this size.
  return useTheme().isDark
    ? { fill: 'selected', foreground: 'text' }
    : { fill: 'primary', foreground: 'on-primary' };
}

function CardText(props: TextProps): ReactElement {
  return <Text variant="secondary" color={useCardColors().foreground} {...props} />;
}

function OrderTypeBar({ dineInPaise, parcelPaise }: Dashboard): ReactElement {
  const { tw } = useTheme();
  const { t } = useTranslation('common');
  const { foreground } = useCardColors();
  const { formatSales } = useSalesMask();
  return (
    <View style={tw`gap-1.5`}>
      <View style={tw`h-2 flex-row gap-0.5 overflow-hidden rounded-full`}>
        {dineInPaise > 0 && <View style={[tw.style(`bg-${foreground}`), { flex: dineInPaise }]} />}
        {parcelPaise > 0 && (
          <View
            style={[tw.style(`bg-${foreground}`, dineInPaise > 0 && 'opacity-40'), { flex: parcelPaise }]}
          />
        )}
      </View>
      <View style={tw`flex-row flex-wrap justify-between gap-x-4`}>
        <CardText variant="label" isNumeric>{`${t('orderTypes.dine')} ${formatSales(dineInPaise)}`}</CardText>
        <CardText
          variant="label"
          isNumeric
        >{`${t('orderTypes.parcel')} ${formatSales(parcelPaise)}`}</CardText>
      </View>
    </View>
  );
}

export function SummaryCard({
  dashboard,
  onPress,
}: {
  dashboard: Dashboard;
  onPress: () => void;
}): ReactElement {
  const { tw } = useTheme();
  const { t } = useTranslation('home');
  const { fill, foreground } = useCardColors();
  const { formatBillCount } = useReportLabels();
  const { isMasked, toggleMask, formatSales } = useSalesMask();
  const { salesPaise, billCount, averageBillPaise } = dashboard;
  return (
    <View>
      <Touchable onPress={onPress} style={tw.style(`gap-3 rounded-2xl bg-${fill} p-4`)}>
        <View>
          <View style={tw`flex-row items-center gap-1 pr-10`}>
            <CardText weight="medium" style={tw`shrink`}>
              {t('todaySales')}
            </CardText>
            <Icon name="chevron-right" size={16} color={foreground} />
          </View>
          <CardText variant="display" isNumeric>
            {formatSales(salesPaise)}
          </CardText>
          <CardText isNumeric>
            {billCount === 0
              ? t('noBills')
              : `${formatBillCount(billCount)} · ${t('averageBill', { amount: formatSales(averageBillPaise) })}`}
          </CardText>
        </View>
        {salesPaise > 0 && <OrderTypeBar {...dashboard} />}
      </Touchable>
      {/* A screen reader cannot reach a button inside another one. */}
      <View style={tw`absolute right-1 top-0.5`}>
        <IconButton
          icon={isMasked ? 'eye-off' : 'eye'}
          label={t(isMasked ? 'showAmounts' : 'hideAmounts')}
          color={foreground}
          onPress={toggleMask}
        />
      </View>
    </View>
  );
}
