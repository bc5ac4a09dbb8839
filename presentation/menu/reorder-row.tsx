import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { useIsActive, useReorderableDrag } from 'react-native-reorderable-list';

import {
  GroupedRow,
  type GroupPosition,
  Icon,
  IconButton,
  playLightHaptic,
  Text,
  useTheme,
} from '@/presentation/theme';

interface ReorderRowProps extends GroupPosition {
  name: string;
  description: string;
  onMove: (offset: -1 | 1) => void;
}

const DRAG_DELAY_MS = 150;

/** Holding the row drags it. The arrows do the same for people who cannot drag. */
export function ReorderRow({ name, description, onMove, isFirst, isLast }: ReorderRowProps): ReactElement {
  const { tw } = useTheme();
  const { t } = useTranslation('menu');
  const startDrag = useReorderableDrag();
  const isDragged = useIsActive();

  return (
    <GroupedRow
      isFirst={isFirst}
      isLast={isLast}
      style={tw.style('flex-row items-center', isDragged && 'rounded-2xl bg-selected')}
    >
      <Pressable
        accessible={false}
        tabIndex={-1}
        delayLongPress={DRAG_DELAY_MS}
        onLongPress={() => {
          playLightHaptic();
          startDrag();
        }}
        style={tw`min-h-16 flex-1 flex-row items-center gap-3 py-2 pl-3`}
      >
        <Icon name="grip-vertical" />
        <View style={tw`flex-1`}>
          <Text>{name}</Text>
          <Text variant="secondary" color="muted">
            {description}
          </Text>
        </View>
      </Pressable>
      <IconButton
        icon="arrow-up"
        label={t('reorder.moveUp', { name })}
        isDisabled={isFirst}
        onPress={() => onMove(-1)}
      />
      <IconButton
        icon="arrow-down"
        label={t('reorder.moveDown', { name })}
        isDisabled={isLast}
        onPress={() => onMove(1)}
      />
    </GroupedRow>
  );
}
