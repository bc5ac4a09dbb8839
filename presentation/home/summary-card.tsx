import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { formatRupees } from '@/core/money/format-money';
import type { Dashboard } from '@/core/sales/dashboard';
import { useReportLabels } from '@/presentation/reports/use-report-labels';
import { type ColorRole, Icon, Text, type TextProps, Touchable, useTheme } from '@/presentation/theme';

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
  return (
    <View style={tw`gap-1.5`}>
      <View style={tw`h-2 flex-row gap-0.5 overflow-hidden rounded-full`}>
        {dineInPaise > 0 && <View style={[tw.style(`bg-${foreground}`), { flex: dineInPaise }]} />}
        {parcelPaise > 0 && <View style={[tw.style(`bg-${foreground} opacity-40`), { flex: parcelPaise }]} />}
      </View>
      <View style={tw`flex-row flex-wrap justify-between gap-x-4`}>
        <CardText
          variant="label"
          isNumeric
        >{`${t('orderTypes.dine')} ${formatRupees(dineInPaise)}`}</CardText>
        <CardText
          variant="label"
          isNumeric
        >{`${t('orderTypes.parcel')} ${formatRupees(parcelPaise)}`}</CardText>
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
  const { salesPaise, billCount, averageBillPaise } = dashboard;
  return (
    <Touchable onPress={onPress} style={tw.style(`gap-3 rounded-2xl bg-${fill} p-4`)}>
      <View>
        <View style={tw`flex-row items-center justify-between`}>
          <CardText weight="medium">{t('todaySales')}</CardText>
          <Icon name="arrow-up-right" size={18} color={foreground} />
        </View>
        <CardText variant="display" isNumeric>
          {formatRupees(salesPaise)}
        </CardText>
        <CardText isNumeric>
          {billCount === 0
            ? t('noBills')
            : `${formatBillCount(billCount)} · ${t('averageBill', { amount: formatRupees(averageBillPaise) })}`}
        </CardText>
      </View>
      {salesPaise > 0 && <OrderTypeBar {...dashboard} />}
    </Touchable>
  );
}
