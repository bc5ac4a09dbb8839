import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { CashDay } from '@/core/cash/cash-day';
import { formatRupees } from '@/core/money/format-money';
import { Banner } from '@/presentation/theme';

/** Renders nothing unless the day's bills or cash entries differ from its closing. */
export function ChangedNotice({ day }: { day: CashDay }): ReactElement | null {
  const { t } = useTranslation('cash');
  if (!day.closing || !day.hasChangedSinceClosing) return null;

  const amount = formatRupees(day.figures.expectedPaise);
  const previousAmount = formatRupees(day.closing.figures.expectedPaise);
  return (
    <Banner
      tone="warning"
      title={t('changed.title')}
      message={
        amount === previousAmount
          ? t('changed.other', { amount })
          : t('changed.expected', { amount, previousAmount })
      }
    />
  );
}
