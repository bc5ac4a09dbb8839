import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useDateFormat } from '@/presentation/i18n';

import { Button } from '../components/button';
import { SegmentedControl } from '../components/segmented-control';
import { Text } from '../components/text';
import { Touchable } from '../components/touchable';
import { BottomSheet, type SheetProps } from '../overlays/bottom-sheet';
import { useTheme } from '../theme-context';

export interface TimeSelectionProps {
  /** "HH:mm" on a 24-hour clock. */
  value: string | null | undefined;
  onChange: (time: string) => void;
}

interface NumberGridProps {
  label: string;
  numbers: number[];
  value: number;
  formatNumber: (value: number) => string;
  onChange: (value: number) => void;
}

const DEFAULT_TIME = '09:00';
const HOURS = Array.from({ length: 12 }, (_value, index) => index);
const MINUTES = HOURS.map((index) => index * 5);

function padNumber(value: number): string {
  return String(value).padStart(2, '0');
}

function NumberGrid({ label, numbers, value, formatNumber, onChange }: NumberGridProps): ReactElement {
  const { tw } = useTheme();
  return (
    <View style={tw`gap-1`}>
      <Text variant="label" color="muted">
        {label}
      </Text>
      <View role="radiogroup" aria-label={label} style={tw`-m-0.5 flex-row flex-wrap`}>
        {numbers.map((number) => (
          <Touchable
            key={number}
            role="radio"
            aria-checked={number === value}
            onPress={() => onChange(number)}
            style={tw`h-12 w-[16.66%] p-0.5`}
          >
            <View
              style={tw.style(
                'flex-1 items-center justify-center rounded-lg',
                number === value ? 'bg-primary' : 'bg-surface',
              )}
            >
              <Text color={number === value ? 'on-primary' : 'text'} isNumeric>
                {formatNumber(number)}
              </Text>
            </View>
          </Touchable>
        ))}
      </View>
    </View>
  );
}

/** Picks a time of day in steps of five minutes. */
export function TimeSheet({ value, onChange, ...sheetProps }: SheetProps & TimeSelectionProps): ReactElement {
  const { t } = useTranslation('common');
  const { formatTimeOfDay } = useDateFormat();
  const [draftTime, setDraftTime] = useState<string | null>(null);
  const time = draftTime ?? (value || DEFAULT_TIME);
  const [hour = 0, minute = 0] = time.split(':').map(Number);
  const periodStartHour = hour < 12 ? 0 : 12;

  function changeTime(nextHour: number, nextMinute: number): void {
    setDraftTime(`${padNumber(nextHour)}:${padNumber(nextMinute)}`);
  }

  function applyTime(): void {
    sheetProps.onClose();
    onChange(time);
  }

  return (
    <BottomSheet
      {...sheetProps}
      footer={<Button label={t('actions.done')} onPress={applyTime} />}
      onDismissed={() => setDraftTime(null)}
    >
      <Text aria-live="polite" variant="headline" align="center" isNumeric>
        {formatTimeOfDay(time)}
      </Text>
      <SegmentedControl
        label={t('timePicker.period')}
        options={[
          { value: 0, label: t('dates.am') },
          { value: 12, label: t('dates.pm') },
        ]}
        value={periodStartHour}
        onChange={(startHour) => changeTime(startHour + (hour % 12), minute)}
      />
      <NumberGrid
        label={t('timePicker.hour')}
        numbers={HOURS}
        value={hour % 12}
        formatNumber={(number) => String(number || 12)}
        onChange={(number) => changeTime(periodStartHour + number, minute)}
      />
      <NumberGrid
        label={t('timePicker.minute')}
        numbers={MINUTES}
        value={minute}
        formatNumber={padNumber}
        onChange={(number) => changeTime(hour, number)}
      />
    </BottomSheet>
  );
}
