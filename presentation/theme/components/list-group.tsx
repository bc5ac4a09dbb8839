import { Children, isValidElement, type PropsWithChildren, type ReactElement } from 'react';
import { View } from 'react-native';

import { useTheme } from '../theme-context';
import { Text } from './text';

interface ListGroupProps extends PropsWithChildren {
  title?: string;
  footer?: string;
}

export function ListGroup({ title, footer, children }: ListGroupProps): ReactElement {
  const { tw } = useTheme();
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <View style={tw`gap-2`}>
      {title ? (
        <Text
          role="heading"
          aria-level={2}
          variant="secondary"
          weight="semibold"
          color="muted"
          style={tw`px-1`}
        >
          {title}
        </Text>
      ) : null}
      <View style={tw`gap-0.5 overflow-hidden rounded-2xl`}>
        {rows.map((row) => (
          <View key={row.key} style={tw`bg-card`}>
            {row}
          </View>
        ))}
      </View>
      {footer ? (
        <Text variant="secondary" color="muted" style={tw`px-1`}>
          {footer}
        </Text>
      ) : null}
    </View>
  );
}
