import type { ReactElement, Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { OtpInput, type OtpInputRef } from 'react-native-otp-entry';

import { getTextStyle, useTheme } from '@/presentation/theme';

export const CODE_LENGTH = 6;

interface CodeFieldProps {
  ref: Ref<OtpInputRef>;
  hasError: boolean;
  onChangeText: (text: string) => void;
}

/** Six boxes over one input, which the library sets up for SMS autofill. */
export function CodeField({ ref, hasError, onChangeText }: CodeFieldProps): ReactElement {
  const { t } = useTranslation('auth');
  const { tw, colors } = useTheme();
  return (
    <OtpInput
      ref={ref}
      numberOfDigits={CODE_LENGTH}
      type="numeric"
      focusColor={hasError ? colors.error : colors.primary}
      onTextChange={onChangeText}
      textInputProps={{ 'aria-label': t('code.label') }}
      textProps={{ maxFontSizeMultiplier: 1.3 }}
      theme={{
        containerStyle: tw`gap-2`,
        pinCodeContainerStyle: tw.style(
          'h-14 w-auto flex-1 rounded-md',
          hasError ? 'border-error' : 'border-outline',
        ),
        focusedPinCodeContainerStyle: tw`border-2`,
        pinCodeTextStyle: { ...getTextStyle('en', 'title'), color: colors.text },
        focusStickStyle: tw`h-6`,
      }}
    />
  );
}
