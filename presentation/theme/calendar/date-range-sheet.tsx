import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { DateRange } from '@/core/time/india-time';
import { useDateFormat } from '@/presentation/i18n';

import { Calendar, type DateLimits } from './calendar';
import { Button } from '../components/button';
import { BottomSheet, type SheetProps } from '../overlays/bottom-sheet';

interface DateRangeSheetProps extends SheetProps, DateLimits {
  value: DateRange | null;
  onChange: (range: DateRange) => void;
}

/** The first tap selects one day; the second extends it to a range, in either direction. */
export function DateRangeSheet({
  value,
  onChange,
  minDate,
  maxDate,
  ...sheetProps
}: DateRangeSheetProps): ReactElement {
  const { t } = useTranslation('common');
  const { formatDateRange } = useDateFormat();
  const [tappedDates, setTappedDates] = useState<string[]>([]);
  const [startDate, endDate] = [...tappedDates].sort();
  const range = startDate ? { startDate, endDate: endDate ?? startDate } : value;

  function selectDate(date: string): void {
    setTappedDates(tappedDates.length === 1 ? [...tappedDates, date] : [date]);
  }

  function applyRange(): void {
    sheetProps.onClose();
    if (range) onChange(range);
  }

  return (
    <BottomSheet
      {...sheetProps}
      subtitle={range ? formatDateRange(range) : t('calendar.rangeHint')}
      footer={<Button label={t('actions.apply')} isDisabled={!range} onPress={applyRange} />}
      onDismissed={() => setTappedDates([])}
    >
      <Calendar
        selectedRange={range}
        onSelectDate={selectDate}
        minDate={minDate}
        maxDate={maxDate}
        hasFixedHeight
      />
    </BottomSheet>
  );
}
