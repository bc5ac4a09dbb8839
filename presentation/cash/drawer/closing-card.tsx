import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { DayClosing } from '@/core/cash/cash-tables';
import { useDateFormat } from '@/presentation/i18n';
import { Card, Icon, Text, useTheme } from '@/presentation/theme';

import { openClosing } from '../cash-routes';
import { CountedCash } from '../counted-cash';

export function ClosingCard({ closing }: { closing: DayClosing }): ReactElement {
  const { tw } = useTheme();
  const { t } = useTranslation('cash');
  const { formatDateTime } = useDateFormat();
  return (
    <Card variant="outlined" onPress={() => openClosing(closing.businessDate)} style={tw`gap-3`}>
      <View style={tw`flex-row items-center gap-3`}>
        <Icon name="circle-check" size={24} color="primary" />
        <View style={tw`flex-1`}>
          <Text weight="semibold">{t('closed.title')}</Text>
          <Text variant="label" color="muted">
            {formatDateTime(closing.closedAt)}
          </Text>
        </View>
        <Icon name="chevron-right" size={18} />
      </View>
      <CountedCash countedPaise={closing.countedPaise} expectedPaise={closing.figures.expectedPaise} />
    </Card>
  );
}
