import { memo, type ReactElement } from 'react';
import { Text } from 'react-native';

import glyphMap from '@/assets/fonts/lucide-glyphs.json';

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
    <Text
      aria-hidden
      allowFontScaling={false}
      selectable={false}
      style={{
        width: size,
        height: size,
        color: colors[color],
        fontFamily: 'Lucide',
        fontSize: size,
        lineHeight: size,
      }}
    >
      {String.fromCodePoint(glyphMap[name])}
    </Text>
  );
});
