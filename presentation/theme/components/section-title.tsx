import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useTheme } from '../theme-context';
import type { Action } from '../types';
import { Button } from './button';
import { Text } from './text';

export function SectionTitle({ title, action }: { title: string; action?: Action }): ReactElement {
  const { tw } = useTheme();
  return (
    <View style={tw`flex-row items-center gap-2`}>
      <Text role="heading" aria-level={2} variant="subtitle" style={tw`flex-1`}>
        {title}
      </Text>
      {action && <Button {...action} variant="text" size="small" style={tw`-my-3 -mr-3 max-w-[55%]`} />}
    </View>
  );
}
