import { memo, type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { BillDraft } from '@/core/billing/bill-draft';
import { getLineAmountPaise } from '@/core/billing/calculate-bill';
import { formatAmount } from '@/core/money/format-money';
import { getLineName } from '@/core/orders/line-name';
import { useLanguage } from '@/presentation/i18n';
import { AmountRow, Card, Divider, Icon, Text, Touchable, useIsWide, useTheme } from '@/presentation/theme';

import { BillBreakdown } from './bill-breakdown';

/** On a phone, a longer bill starts collapsed, so that the payment modes stay near the first screenful. */
const COLLAPSED_LINE_COUNT = 4;

export const BillSummary = memo(function BillSummary({ draft }: { draft: BillDraft }): ReactElement {
  const { tw } = useTheme();
  const { t } = useTranslation(['billing', 'receipt']);
  const language = useLanguage();
  const isWide = useIsWide();
  const [isExpanded, setIsExpanded] = useState(false);
  const isCollapsed = !isWide && !isExpanded && draft.lines.length > COLLAPSED_LINE_COUNT + 2;
  const lines = isCollapsed ? draft.lines.slice(0, COLLAPSED_LINE_COUNT) : draft.lines;

  return (
    <Card aria-label={t('summary')} style={tw`gap-2 py-3`}>
      <Text variant="label" weight="semibold" color="muted">
        {t(draft.taxMode === 'none' ? 'receipt:billOfSupply' : 'receipt:taxInvoice')}
      </Text>
      <View style={tw`gap-1`}>
        {lines.map((line, index) => (
          <View key={index} accessible style={tw`flex-row gap-2`}>
            <Text
              variant="secondary"
              color="muted"
              isNumeric
              style={tw`min-w-7`}
            >{`${line.quantity} ×`}</Text>
            <Text variant="secondary" weight="medium" style={tw`flex-1`}>
              {getLineName(line, language)}
            </Text>
            <Text variant="secondary" weight="medium" isNumeric>
              {formatAmount(getLineAmountPaise(line))}
            </Text>
          </View>
        ))}
      </View>
      {isCollapsed && (
        <Touchable onPress={() => setIsExpanded(true)} style={tw`-my-3 min-h-12 flex-row items-center gap-1`}>
          <Text variant="secondary" weight="semibold" color="primary" style={tw`shrink`}>
            {t('showMoreLines', { lineCount: draft.lines.length - lines.length })}
          </Text>
          <Icon name="chevron-down" size={16} color="primary" />
        </Touchable>
      )}
      <Divider isDashed />
      <View>
        <BillBreakdown draft={draft} />
        <AmountRow emphasis="total" label={t('receipt:total')} amountPaise={draft.totalPaise} />
      </View>
    </Card>
  );
});
