import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { playLightHaptic } from '../haptics';
import { useTheme } from '../theme-context';
import { Icon } from './icon';
import { Text } from './text';
import { Touchable } from './touchable';

interface NumberPadProps {
  onDigit: (digit: string) => void;
  onBackspace: () => void;
  isDisabled?: boolean;
}

const DIGIT_ROWS = [
  ['1', '2', '3'],
  ['4', '5', '6'],
  ['7', '8', '9'],
];

export function NumberPad({ onDigit, onBackspace, isDisabled = false }: NumberPadProps): ReactElement {
  const { tw } = useTheme();
  const { t } = useTranslation('common');
  const rowStyle = tw`flex-row gap-2`;
  const keyStyle = tw`min-h-14 flex-1 items-center justify-center rounded-2xl`;

  function renderDigit(digit: string): ReactElement {
    return (
      <Touchable
        key={digit}
        disabled={isDisabled}
        onPressIn={playLightHaptic}
        onPress={() => onDigit(digit)}
        style={[keyStyle, tw`bg-surface`]}
      >
        <Text variant="title" isNumeric>
          {digit}
        </Text>
      </Touchable>
    );
  }

  return (
    <View style={tw.style('w-full max-w-100 gap-2 self-center', isDisabled && 'opacity-40')}>
      {DIGIT_ROWS.map((digits) => (
        <View key={digits[0]} style={rowStyle}>
          {digits.map(renderDigit)}
        </View>
      ))}
      <View style={rowStyle}>
        <View style={keyStyle} />
        {renderDigit('0')}
        <Touchable
          aria-label={t('actions.backspace')}
          disabled={isDisabled}
          onPress={() => onBackspace()}
          style={keyStyle}
        >
          <Icon name="delete" size={24} color="text" />
        </Touchable>
      </View>
    </View>
  );
}
