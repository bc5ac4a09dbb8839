import { type ReactElement, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { PIN_LENGTH } from '@/core/pin/owner-pin';
import { NumberPad, Text, useCommand, useTheme } from '@/presentation/theme';

interface PinPadProps {
  /** The line under the boxes while there is no error. */
  hint?: string;
  error?: string;
  isDisabled?: boolean;
  /** Receives the four digits. The boxes clear when it returns. */
  onComplete: (pin: string) => void | Promise<void>;
}

const BOX_INDEXES = Array.from({ length: PIN_LENGTH }, (_, index) => index);

export function PinPad({ hint, error, isDisabled = false, onComplete }: PinPadProps): ReactElement {
  const { tw } = useTheme();
  const { t } = useTranslation('pin');
  // A ref holds the digits, so that two taps within one render both count.
  const digits = useRef('');
  const [enteredCount, setEnteredCount] = useState(0);
  const submit = useCommand(onComplete, { isRepeatable: true });
  const visibleError = enteredCount === 0 ? error : undefined;

  function setDigits(nextDigits: string): void {
    digits.current = nextDigits;
    setEnteredCount(nextDigits.length);
  }

  async function appendDigit(digit: string): Promise<void> {
    if (digits.current.length === PIN_LENGTH) return;
    setDigits(digits.current + digit);
    if (digits.current.length < PIN_LENGTH) return;
    await submit.run(digits.current);
    setDigits('');
  }

  function getBoxBorder(index: number): string {
    if (visibleError) return 'border border-error';
    return index === enteredCount ? 'border-2 border-primary' : 'border border-outline';
  }

  return (
    <View style={tw`grow justify-between gap-2`}>
      <View style={tw`gap-2`}>
        <View
          accessible
          role="img"
          aria-label={t('progress', { enteredCount })}
          style={tw`flex-row justify-center gap-3`}
        >
          {BOX_INDEXES.map((index) => (
            <View
              key={index}
              style={tw.style('h-14 w-12 items-center justify-center rounded-lg', getBoxBorder(index))}
            >
              {index < enteredCount && <View style={tw`h-3.5 w-3.5 rounded-full bg-text`} />}
            </View>
          ))}
        </View>
        <Text
          role={visibleError ? 'alert' : undefined}
          aria-live="polite"
          variant="secondary"
          color={visibleError ? 'error' : 'muted'}
          align="center"
          style={tw`min-h-6`}
        >
          {visibleError ?? hint}
        </Text>
      </View>
      <NumberPad
        isDisabled={isDisabled}
        onDigit={appendDigit}
        onBackspace={() => setDigits(digits.current.slice(0, -1))}
      />
    </View>
  );
}
