import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useTheme } from '../theme-context';
import type { Option, OptionValue } from '../types';
import { ListGroup } from './list-group';
import { ListRow, type ListRowProps } from './list-row';

interface RadioRowProps extends Pick<ListRowProps, 'label' | 'description' | 'icon' | 'style'> {
  isSelected: boolean;
  onPress: () => void;
}

interface RadioGroupProps<Value extends OptionValue> {
  title?: string;
  options: readonly Option<Value>[];
  value: Value | null | undefined;
  onChange: (value: Value) => void;
}

export function RadioRow({ isSelected, ...rowProps }: RadioRowProps): ReactElement {
  const { tw } = useTheme();
  const radio = (
    <View
      style={tw.style(
        'h-5.5 w-5.5 items-center justify-center rounded-full border-2',
        isSelected ? 'border-primary' : 'border-outline',
      )}
    >
      {isSelected && <View style={tw`h-3 w-3 rounded-full bg-primary`} />}
    </View>
  );
  return <ListRow {...rowProps} role="radio" aria-checked={isSelected} trailing={radio} />;
}

export function RadioGroup<Value extends OptionValue>({
  title,
  options,
  value,
  onChange,
}: RadioGroupProps<Value>): ReactElement {
  return (
    <View role="radiogroup" aria-label={title}>
      <ListGroup title={title}>
        {options.map((option) => (
          <RadioRow
            key={String(option.value)}
            label={option.label}
            description={option.description}
            icon={option.icon}
            isSelected={option.value === value}
            onPress={() => onChange(option.value)}
          />
        ))}
      </ListGroup>
    </View>
  );
}
