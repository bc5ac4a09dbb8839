import type { ReactElement } from 'react';

import { Calendar, type DateLimits } from './calendar';
import { BottomSheet, type SheetProps } from '../overlays/bottom-sheet';

export interface DateSelectionProps extends DateLimits {
  value: string | null | undefined;
  onChange: (date: string) => void;
}

export function DateSheet({
  value,
  onChange,
  minDate,
  maxDate,
  ...sheetProps
}: SheetProps & DateSelectionProps): ReactElement {
  function selectDate(date: string): void {
    sheetProps.onClose();
    onChange(date);
  }

  return (
    <BottomSheet {...sheetProps}>
      <Calendar
        selectedDate={value}
        onSelectDate={selectDate}
        minDate={minDate}
        maxDate={maxDate}
        hasFixedHeight
      />
    </BottomSheet>
  );
}
