import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  listReturnPeriods,
  RETURN_FREQUENCIES,
  type ReturnFrequency,
} from '@/core/reports/gst-return/return-periods';
import type { DateRange } from '@/core/time/india-time';
import { useLiveQuery } from '@/presentation/database/use-live-query';
import { useDateFormat, useToday } from '@/presentation/i18n';
import {
  BottomSheet,
  type Disclosure,
  ListGroup,
  ListRow,
  runAfterSheetsClose,
  SegmentedControl,
} from '@/presentation/theme';

interface PeriodListProps {
  onSelect: (range: DateRange) => void;
}

function PeriodList({ onSelect }: PeriodListProps): ReactElement {
  const { t } = useTranslation('reports');
  const { formatDateRange, formatMonth } = useDateFormat();
  const today = useToday();
  const [frequency, setFrequency] = useState<ReturnFrequency>('month');
  const periods = useLiveQuery(listReturnPeriods, frequency, today);

  return (
    <>
      <SegmentedControl
        label={t('export.gst.period')}
        options={RETURN_FREQUENCIES.map((value) => ({ value, label: t(`export.gst.${value}`) }))}
        value={frequency}
        onChange={setFrequency}
      />
      <ListGroup>
        {periods.map((range) => (
          <ListRow
            key={range.startDate}
            label={frequency === 'month' ? formatMonth(range.startDate) : formatDateRange(range)}
            description={range.endDate >= today ? t('export.gst.unfinished') : undefined}
            onPress={() => onSelect(range)}
          />
        ))}
      </ListGroup>
    </>
  );
}

export function GstPeriodSheet({ sheet, onSelect }: PeriodListProps & { sheet: Disclosure }): ReactElement {
  const { t } = useTranslation('reports');

  function selectPeriod(range: DateRange): void {
    sheet.close();
    runAfterSheetsClose(() => onSelect(range));
  }

  return (
    <BottomSheet
      isOpen={sheet.isOpen}
      onClose={sheet.close}
      title={t('export.gst.label')}
      subtitle={t('export.gst.period')}
    >
      <PeriodList onSelect={selectPeriod} />
    </BottomSheet>
  );
}
