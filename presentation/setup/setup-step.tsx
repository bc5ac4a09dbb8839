import type { PropsWithChildren, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button, Screen, Text, useTheme } from '@/presentation/theme';

const STEPS = ['outlet', 'tax', 'pin'] as const;

interface SetupStepProps extends PropsWithChildren {
  step: (typeof STEPS)[number];
  onContinue?: () => void;
}

export function SetupStep({ step, onContinue, children }: SetupStepProps): ReactElement {
  const { tw } = useTheme();
  const { t } = useTranslation(['setup', 'common']);
  const stepNumber = STEPS.indexOf(step) + 1;
  const progressText = t('progress', { stepNumber, stepCount: STEPS.length });

  return (
    <Screen
      title={t(`${step}.title`)}
      hasBackButton={stepNumber > 1}
      footer={onContinue && <Button label={t('common:actions.continue')} onPress={onContinue} />}
    >
      {/* The first step's header is 8 dp taller, which would move the progress marks. */}
      <View style={tw.style('gap-2', stepNumber === 1 && '-mt-2')}>
        <View style={tw`flex-row items-center gap-1.5`}>
          {STEPS.map((name, index) => (
            <View
              key={name}
              style={tw.style('h-1.5 flex-1 rounded-full', index < stepNumber ? 'bg-primary' : 'bg-border')}
            />
          ))}
          <Text variant="label" color="muted" style={tw`ml-2`}>
            {progressText}
          </Text>
        </View>
        <Text variant="secondary" color="muted">
          {t(`${step}.message`)}
        </Text>
      </View>
      {children}
    </Screen>
  );
}
