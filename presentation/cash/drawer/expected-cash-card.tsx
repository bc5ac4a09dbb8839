import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { CashDay } from '@/core/cash/cash-day';
import { formatRupees } from '@/core/money/format-money';
import {
  AmountRow,
  Card,
  Divider,
  Icon,
  Text,
  Touchable,
  useDisclosure,
  useTheme,
} from '@/presentation/theme';

import { OpeningSheet } from './opening-sheet';

function OpeningRow({ day, onPress }: { day: CashDay; onPress: () => void }): ReactElement {
  const { tw } = useTheme();
  const { t } = useTranslation('cash');
  const amount = formatRupees(day.figures.openingPaise);
  return (
    <Touchable
      aria-label={day.hasOpening ? `${t('opening.change')}, ${amount}` : t('opening.add')}
      onPress={onPress}
      style={tw`z-10 -mb-2 min-h-12 flex-row items-center gap-2`}
    >
      {day.hasOpening ? (
        <>
          <Text weight="regular" style={tw`shrink`}>
            {t('figures.opening')}
          </Text>
          <Icon name="pencil" size={16} color="primary" />
          <Text align="right" isNumeric style={tw`grow`}>
            {amount}
          </Text>
        </>
      ) : (
        <>
          <Text weight="semibold" color="primary" style={tw`flex-1`}>
            {t('opening.add')}
          </Text>
          <Icon name="circle-plus" color="primary" />
        </>
      )}
    </Touchable>
  );
}

export function ExpectedCashCard({ day }: { day: CashDay }): ReactElement {
  const { tw } = useTheme();
  const { t } = useTranslation('cash');
  const openingSheet = useDisclosure();
  const { figures } = day;
  return (
    <Card style={tw`pb-3`}>
      <View accessible testID="expected-cash" style={tw`pb-3`}>
        <Text variant="secondary" color="muted">
          {t('figures.expected')}
        </Text>
        <Text variant="display" isNumeric>
          {formatRupees(figures.expectedPaise)}
        </Text>
      </View>
      <Divider />
      <OpeningRow day={day} onPress={openingSheet.open} />
      <AmountRow label={t('figures.cashSales')} amountPaise={figures.cashSalesPaise} />
      <AmountRow label={t('figures.paidIn')} amountPaise={figures.paidInPaise} />
      <AmountRow label={t('figures.paidOut')} amountPaise={-figures.paidOutPaise} />
      <OpeningSheet day={day} sheet={openingSheet} />
    </Card>
  );
}
