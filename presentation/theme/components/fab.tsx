import type { ReactElement } from 'react';

import { FLOATING_SHADOW } from '../dimensions';
import { useTheme } from '../theme-context';
import type { Action } from '../types';
import { Button } from './button';

/** The floating action button. It positions itself at the bottom right of its parent. */
export function Fab({ icon = 'plus', label, onPress }: Action): ReactElement {
  const { tw } = useTheme();
  return (
    <Button
      icon={icon}
      label={label}
      onPress={onPress}
      style={[tw`absolute bottom-4 right-4 max-w-[85%] pl-4 pr-5`, FLOATING_SHADOW]}
    />
  );
}
