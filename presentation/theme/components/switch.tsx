import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useTheme } from '../theme-context';
import { Icon } from './icon';
import { ListRow, type ListRowProps } from './list-row';
import { Touchable } from './touchable';

interface SwitchProps {
  label: string;
  value: boolean;
  onChange: (value: boolean) => void;
}

export type SwitchRowProps = SwitchProps & Pick<ListRowProps, 'description' | 'icon' | 'style'>;

function SwitchTrack({ isOn }: { isOn: boolean }): ReactElement {
  const { tw } = useTheme();
  return (
    <View
      style={tw.style(
        'h-7 w-12 justify-center rounded-full border-2',
        isOn ? 'items-end border-primary bg-primary px-0.5' : 'border-outline bg-surface px-1',
      )}
    >
      <View
        style={tw.style(
          'items-center justify-center rounded-full',
          isOn ? 'h-5 w-5 bg-on-primary' : 'h-4 w-4 bg-outline',
        )}
      >
        {isOn && <Icon name="check" size={14} color="primary" />}
      </View>
    </View>
  );
}

/** A switch on its own; `label` is its accessible name. */
export function Switch({ label, value, onChange }: SwitchProps): ReactElement {
  const { tw } = useTheme();
  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={value}
      onPress={() => onChange(!value)}
      style={tw`h-12 w-12 justify-center`}
    >
      <SwitchTrack isOn={value} />
    </Touchable>
  );
}

/** A row that is a switch as a whole. */
export function SwitchRow({ value, onChange, ...rowProps }: SwitchRowProps): ReactElement {
  return (
    <ListRow
      {...rowProps}
      role="switch"
      aria-checked={value}
      onPress={() => onChange(!value)}
      trailing={<SwitchTrack isOn={value} />}
    />
  );
}
