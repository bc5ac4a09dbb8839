import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { formatCount } from '@/core/money/format-money';
import { StatusLabel, Text, type Tone, useTheme } from '@/presentation/theme';

interface SectionHeaderProps {
  title: string;
  count: number;
  tone?: Tone;
  trailing?: ReactNode;
}

export function SectionHeader({ title, count, tone, trailing }: SectionHeaderProps): ReactElement {
  const { tw } = useTheme();
  return (
    <View style={tw`min-h-14 flex-row items-center pl-5 pr-2 pt-2`}>
      <View style={tw`flex-1 flex-row items-center gap-2 py-2`}>
        <Text role="heading" aria-level={2} variant="subtitle" style={tw`shrink`}>
          {title}
        </Text>
        <StatusLabel label={formatCount(count)} tone={tone} />
      </View>
      {trailing}
    </View>
  );
}
