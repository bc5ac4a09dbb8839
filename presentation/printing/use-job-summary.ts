import { useTranslation } from 'react-i18next';

import { formatRupees } from '@/core/money/format-money';
import { getLineName } from '@/core/orders/line-name';
import type { PrintContent } from '@/core/printing/print-tables';
import { getDestinationLabels } from '@/core/receipts/receipt-rows';
import { useLanguage } from '@/presentation/i18n';
import type { IconName } from '@/presentation/theme';

interface JobSummary {
  icon: IconName;
  title: string;
  detail?: string;
}

export function useJobSummary(content: PrintContent): JobSummary {
  const { t } = useTranslation('printing');
  const language = useLanguage();
  switch (content.kind) {
    case 'bill':
      return {
        icon: 'receipt-text',
        title: t('jobs.bill', { number: content.billNumber }),
        detail: formatRupees(content.totalPaise),
      };
    case 'estimate': {
      const { destination } = getDestinationLabels(content.draft, language);
      return {
        icon: 'file-text',
        title: `${t('jobs.estimate')} · ${destination}`,
        detail: formatRupees(content.draft.totalPaise),
      };
    }
    case 'kot': {
      const { kind, ticketNumber, lines } = content.ticket;
      const { destination, token } = getDestinationLabels(content.ticket, language);
      return {
        icon: 'chef-hat',
        title: `${t(`jobs.${kind}`, { number: ticketNumber })} · ${token ?? destination}`,
        detail: lines.map((line) => `${line.quantity}\u00a0×\u00a0${getLineName(line, language)}`).join(', '),
      };
    }
    case 'testPage':
      return { icon: 'printer', title: t('jobs.testPage') };
    case 'document':
      return { icon: 'file-text', title: content.title };
  }
}
