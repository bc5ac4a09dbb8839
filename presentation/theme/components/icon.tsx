// The native build embeds the font. The package's main entry would put a second copy in the bundle.
import { Lucide } from '@react-native-vector-icons/lucide/static';
import { memo, type ReactElement } from 'react';

import type { ColorRole } from '../colors';
import { useTheme } from '../theme-context';
import type { IconName } from '../types';

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorRole;
}

/** Decorative: the enclosing control carries the accessible name. */
export const Icon = memo(function Icon({ name, size = 20, color = 'muted' }: IconProps): ReactElement {
  const { colors } = useTheme();
  return (
    <Lucide
      aria-hidden
      name={name}
      size={size}
      color={colors[color]}
      style={{ width: size, height: size, lineHeight: size }}
    />
  );
});
