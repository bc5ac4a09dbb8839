import { type ReactElement, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { type StyleProp, TextInput, type TextInputProps, View, type ViewStyle } from 'react-native';

import { Icon } from '../components/icon';
import { IconButton } from '../components/icon-button';
import { useTheme } from '../theme-context';
import { useInputStyle } from './use-input-style';

interface SearchFieldProps extends Omit<TextInputProps, 'style'> {
  value: string;
  onChangeText: (text: string) => void;
  style?: StyleProp<ViewStyle>;
  ref?: Ref<TextInput>;
}

export function SearchField({ style, placeholder, ...textInputProps }: SearchFieldProps): ReactElement {
  const { tw } = useTheme();
  const { t } = useTranslation('common');
  const { inputStyle, inputProps } = useInputStyle(textInputProps.value);
  const label = placeholder ?? t('actions.search');
  const hasText = textInputProps.value !== '';
  return (
    <View
      style={[tw.style('flex-row items-center gap-2 rounded-2xl bg-surface pl-3', !hasText && 'pr-3'), style]}
    >
      <Icon name="search" />
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
        numberOfLines={1}
        {...inputProps}
        {...textInputProps}
        style={[inputStyle, tw`min-h-12 py-0`]}
      />
      {hasText && (
        <IconButton
          icon="x"
          color="muted"
          label={t('actions.clearSearch')}
          onPress={() => textInputProps.onChangeText('')}
        />
      )}
    </View>
  );
}
