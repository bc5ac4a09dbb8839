import type { ReactElement } from 'react';
import { Keyboard, View } from 'react-native';

import { Icon } from '../components/icon';
import { Text } from '../components/text';
import { Touchable } from '../components/touchable';
import { useTheme } from '../theme-context';
import type { IconName } from '../types';
import { FieldFrame, type FieldProps } from './field-frame';

interface PickerFieldProps extends FieldProps {
  valueText: string | undefined;
  icon: IconName;
  onPress: () => void;
}

/** A field that shows its value and opens a sheet to change it. */
export function PickerField({
  label,
  valueText,
  icon,
  onPress,
  ...frameProps
}: PickerFieldProps): ReactElement {
  const { tw } = useTheme();
  return (
    <FieldFrame {...frameProps}>
      <Touchable
        aria-label={valueText ? `${label}, ${valueText}` : label}
        onPress={() => {
          Keyboard.dismiss();
          onPress();
        }}
        style={tw`min-h-14 flex-1 flex-row items-center gap-2 px-3 py-1.5`}
      >
        <View style={tw`flex-1`}>
          <Text
            variant={valueText ? 'label' : 'body'}
            weight={valueText ? 'medium' : 'regular'}
            color={frameProps.error ? 'error' : 'muted'}
          >
            {label}
          </Text>
          {valueText ? <Text>{valueText}</Text> : null}
        </View>
        <Icon name={icon} />
      </Touchable>
    </FieldFrame>
  );
}
