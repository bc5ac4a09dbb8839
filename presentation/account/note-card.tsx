import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';

import { Card, Icon, type IconName, Text, useTheme } from '@/presentation/theme';

interface NoteCardProps extends PropsWithChildren {
  icon: IconName;
  title: string;
  text: string;
}

export function NoteCard({ icon, title, text, children }: NoteCardProps): ReactElement {
  const { tw } = useTheme();
  return (
    <Card style={tw`gap-2`}>
      <View style={tw`flex-row items-center gap-3`}>
        <Icon name={icon} color="primary" />
        <Text role="heading" aria-level={2} weight="semibold" style={tw`flex-1`}>
          {title}
        </Text>
      </View>
      <Text variant="secondary" color="muted">
        {text}
      </Text>
      {children}
    </Card>
  );
}
