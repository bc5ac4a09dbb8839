import { useTranslation } from 'react-i18next';

import { formatCount } from '@/core/money/format-money';
import { useDateFormat } from '@/presentation/i18n';

interface ReportLabels {
  formatBillCount: (count: number) => string;
  formatSoldCount: (count: number) => string;
  /** "1 PM" */
  formatHour: (hour: number) => string;
}

export function useReportLabels(): ReportLabels {
  const { t } = useTranslation('reports');
  const { formatTimeOfDay } = useDateFormat();
  return {
    formatBillCount: (count) => t('billCount', { count, countText: formatCount(count) }),
    formatSoldCount: (count) => t('soldCount', { countText: formatCount(count) }),
    formatHour: (hour) => formatTimeOfDay(`${hour}:00`).replace(':00', ''),
  };
}
