import { type ReactElement, type ReactNode, type Ref, useImperativeHandle, useRef, useState } from 'react';
import { Pressable, TextInput, type TextInputProps, View } from 'react-native';

import { Text } from '../components/text';
import { useTheme } from '../theme-context';
import { FieldFrame, type FieldProps } from './field-frame';
import { useInputStyle } from './use-input-style';

export interface TextFieldProps extends FieldProps, Omit<TextInputProps, 'style'> {
  prefix?: string;
  suffix?: string;
  trailing?: ReactNode;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  error,
  hint,
  style,
  prefix,
  suffix,
  trailing,
  ref,
  placeholder,
  onFocus,
  onBlur,
  ...textInputProps
}: TextFieldProps): ReactElement {
  const { tw } = useTheme();
  const { inputStyle, inputProps } = useInputStyle(textInputProps.value);
  const inputRef = useRef<TextInput>(null);
  const [isFocused, setIsFocused] = useState(false);
  const { value, multiline } = textInputProps;
  const isLabelRaised = isFocused || Boolean(value || prefix || placeholder || multiline);
  const labelColor = error ? 'error' : isFocused ? 'primary' : 'muted';

  useImperativeHandle(ref, () => inputRef.current as TextInput, []);

  return (
    <FieldFrame error={error} hint={hint} isFocused={isFocused} style={style}>
      <Pressable
        accessible={false}
        tabIndex={-1}
        onPress={() => inputRef.current?.focus()}
        style={tw`flex-1 justify-center self-stretch px-3 py-1.5`}
      >
        <Text
          aria-hidden
          variant={isLabelRaised ? 'label' : 'body'}
          weight={isLabelRaised ? 'medium' : 'regular'}
          color={labelColor}
        >
          {label}
        </Text>
        {/* At rest the empty input lies over the label, where it stays reachable by touch and screen readers. */}
        <View style={tw.style('flex-row items-center gap-1', !isLabelRaised && 'absolute inset-0 px-3')}>
          {prefix ? <Text color="muted">{prefix}</Text> : null}
          <TextInput
            aria-label={label}
            aria-invalid={Boolean(error)}
            accessibilityHint={error ?? hint}
            {...inputProps}
            {...textInputProps}
            ref={inputRef}
            placeholder={placeholder}
            onFocus={(event) => {
              setIsFocused(true);
              onFocus?.(event);
            }}
            onBlur={(event) => {
              setIsFocused(false);
              onBlur?.(event);
            }}
            textAlignVertical={multiline ? 'top' : 'center'}
            style={[inputStyle, tw.style('py-0', multiline ? 'max-h-60 min-h-18 pt-0.5' : 'min-h-6')]}
          />
          {suffix && isLabelRaised ? <Text color="muted">{suffix}</Text> : null}
        </View>
      </Pressable>
      {trailing}
    </FieldFrame>
  );
}
