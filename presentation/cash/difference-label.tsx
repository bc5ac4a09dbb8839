import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getDifferenceKind } from '@/core/cash/cash-day';
import { formatRupees } from '@/core/money/format-money';
import { StatusLabel } from '@/presentation/theme';

const KIND_STYLES = {
  short: { tone: 'error', icon: 'arrow-down' },
  over: { tone: 'warning', icon: 'arrow-up' },
  exact: { tone: 'success', icon: 'check' },
} as const;

export function DifferenceLabel({ differencePaise }: { differencePaise: number }): ReactElement {
  const { t } = useTranslation('cash');
  const kind = getDifferenceKind(differencePaise);
  const amount = formatRupees(Math.abs(differencePaise));
  return <StatusLabel {...KIND_STYLES[kind]} label={t(`difference.${kind}`, { amount })} />;
}
