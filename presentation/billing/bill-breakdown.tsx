import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { BillDraft } from '@/core/billing/bill-draft';
import { createTotalRows } from '@/core/receipts/bill-sections';
import { useLanguage } from '@/presentation/i18n';
import { Text, useTheme } from '@/presentation/theme';

/** The receipt's own rows between its lines and its total, in the interface language. */
export function BillBreakdown({ draft }: { draft: BillDraft }): ReactElement {
  const { tw } = useTheme();
  const { t } = useTranslation('receipt');
  const rows = createTotalRows({ ...draft, outlet: { ...draft.outlet, printLanguage: useLanguage() } });

  return (
    <View>
      {rows.map((row, index) => {
        if (row && row.type === 'text')
          return (
            <Text key={index} variant="label" color="muted" style={tw`pt-1`}>
              {row.text}
            </Text>
          );
        if (!row || row.type !== 'pair' || row.label === t('total')) return null;
        return (
          <View key={index} accessible style={tw`flex-row gap-4`}>
            <Text variant="secondary" color="muted" style={tw`flex-1`}>
              {row.label}
            </Text>
            <Text variant="secondary" color="muted" isNumeric>
              {row.value}
            </Text>
          </View>
        );
      })}
    </View>
  );
}
