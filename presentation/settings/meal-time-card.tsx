import type { ReactElement } from 'react';
import { type Control, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  MAX_WINDOWS_PER_MEAL_TIME,
  type MealSchedule,
  type MealScheduleInput,
} from '@/core/meal-times/meal-schedule';
import type { MealTime } from '@/core/meal-times/meal-time-tables';
import { Button, Card, FormTimeField, Icon, type IconName, Text, useTheme } from '@/presentation/theme';

type ScheduleControl = Control<MealScheduleInput, unknown, MealSchedule>;

interface MealTimeCardProps {
  control: ScheduleControl;
  mealTime: MealTime;
  /** This meal time's entries in the form's array of windows. */
  windows: { id: string; index: number }[];
  onAddWindow: () => void;
  onRemoveWindow: (index: number) => void;
}

const MEAL_TIME_ICONS: Record<MealTime, IconName> = { tiffin: 'sunrise', lunch: 'sun', dinner: 'moon' };

interface WindowFieldsProps {
  control: ScheduleControl;
  index: number;
  mealTimeName: string;
}

function WindowFields({ control, index, mealTimeName }: WindowFieldsProps): ReactElement {
  const { tw } = useTheme();
  const { t } = useTranslation('settings');
  const window = useWatch({ control, name: `windows.${index}` });
  const endsNextDay = Boolean(window?.endMinute) && window.endMinute < window.startMinute;
  return (
    <View style={tw`flex-row gap-2`}>
      <FormTimeField
        control={control}
        name={`windows.${index}.startMinute`}
        label={t('mealTimes.start')}
        sheetSubtitle={mealTimeName}
        style={tw`flex-1`}
      />
      <FormTimeField
        control={control}
        name={`windows.${index}.endMinute`}
        label={t('mealTimes.end')}
        sheetSubtitle={mealTimeName}
        hint={endsNextDay ? t('mealTimes.nextDay') : undefined}
        style={tw`flex-1`}
      />
    </View>
  );
}

export function MealTimeCard({
  control,
  mealTime,
  windows,
  onAddWindow,
  onRemoveWindow,
}: MealTimeCardProps): ReactElement {
  const { tw } = useTheme();
  const { t } = useTranslation(['settings', 'common']);
  const title = t(`common:mealTimes.${mealTime}`);
  const removableWindow = windows[MAX_WINDOWS_PER_MEAL_TIME - 1];
  const buttonProps = {
    variant: 'text',
    size: 'small',
    style: tw`-mt-2 max-w-full self-start px-1`,
  } as const;

  return (
    <Card aria-label={title} style={tw`gap-3 px-3 pb-1 pt-3`}>
      <View style={tw`flex-row items-center gap-2 px-1`}>
        <Icon name={MEAL_TIME_ICONS[mealTime]} color="primary" />
        <Text role="heading" aria-level={2} weight="semibold" style={tw`shrink`}>
          {title}
        </Text>
      </View>
      {windows.map(({ id, index }) => (
        <WindowFields key={id} control={control} index={index} mealTimeName={title} />
      ))}
      {removableWindow ? (
        <Button
          {...buttonProps}
          icon="minus"
          label={t('mealTimes.removeWindow')}
          onPress={() => onRemoveWindow(removableWindow.index)}
        />
      ) : (
        <Button {...buttonProps} icon="plus" label={t('mealTimes.addWindow')} onPress={onAddWindow} />
      )}
    </Card>
  );
}
