import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { playLightHaptic } from '../haptics';
import { useTheme } from '../theme-context';
import { IconButton } from './icon-button';
import { PulsingCount } from './pulsing-count';
import { Touchable } from './touchable';

interface StepperProps {
  /** What is counted. It completes the buttons' accessible names. */
  label: string;
  value: number;
  onChange: (value: number) => void;
  min?: number;
  max?: number;
  onPressValue?: () => void;
}

export function Stepper({
  label,
  value,
  onChange,
  min = 0,
  max = 999,
  onPressValue,
}: StepperProps): ReactElement {
  const { tw } = useTheme();
  const { t } = useTranslation('common');

  function changeValue(step: number): void {
    playLightHaptic();
    onChange(value + step);
  }

  return (
    <View style={tw`flex-row items-center`}>
      <IconButton
        icon="minus"
        variant="tonal"
        label={t('stepper.decrease', { label })}
        isDisabled={value <= min}
        onPress={() => changeValue(-1)}
      />
      {onPressValue ? (
        <Touchable
          aria-label={t('stepper.edit', { label, value })}
          onPress={() => onPressValue()}
          style={tw`h-12 min-w-12 justify-center px-0.5`}
        >
          <View style={tw`min-h-10 justify-center rounded-md border border-border px-1`}>
            <PulsingCount count={value} />
          </View>
        </Touchable>
      ) : (
        <View style={tw`min-w-9`}>
          <PulsingCount count={value} aria-live="polite" />
        </View>
      )}
      <IconButton
        icon="plus"
        variant="tonal"
        label={t('stepper.increase', { label })}
        isDisabled={value >= max}
        onPress={() => changeValue(1)}
      />
    </View>
  );
}
