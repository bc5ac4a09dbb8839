import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useTheme } from '../theme-context';
import { Icon } from './icon';
import { ListRow } from './list-row';
import type { SwitchRowProps } from './switch';

export function CheckboxRow({ value, onChange, ...rowProps }: SwitchRowProps): ReactElement {
  const { tw } = useTheme();
  const checkbox = (
    <View
      style={tw.style(
        'h-5.5 w-5.5 items-center justify-center rounded-md',
        value ? 'bg-primary' : 'border-2 border-outline',
      )}
    >
      {value && <Icon name="check" size={16} color="on-primary" />}
    </View>
  );
  return (
    <ListRow
      {...rowProps}
      role="checkbox"
      aria-checked={value}
      onPress={() => onChange(!value)}
      leading={checkbox}
      hasChevron={false}
    />
  );
}
