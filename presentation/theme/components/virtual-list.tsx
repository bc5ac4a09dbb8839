import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { createContext, type ReactElement, type Ref, useContext, useLayoutEffect, useRef } from 'react';
import { View, type ViewProps } from 'react-native';

export type VirtualListRef<Item> = FlashListRef<Item>;

const RowCountContext = createContext({ current: 0 });

// FlashList throws, which ends a release build, when a row reports its layout after the data has shrunk below it.
function Cell({
  index,
  onLayout,
  ...viewProps
}: ViewProps & { index: number; ref?: Ref<View> }): ReactElement {
  const rowCountRef = useContext(RowCountContext);
  return <View {...viewProps} onLayout={(event) => index < rowCountRef.current && onLayout?.(event)} />;
}

/** Every long list uses this in place of FlashList. */
export function VirtualList<Item>(
  props: FlashListProps<Item> & { ref?: Ref<VirtualListRef<Item>> },
): ReactElement {
  const rowCount = props.data?.length ?? 0;
  const rowCountRef = useRef(rowCount);

  useLayoutEffect(() => {
    rowCountRef.current = rowCount;
  }, [rowCount]);

  return (
    <RowCountContext value={rowCountRef}>
      <FlashList
        // By default the old first row keeps its position, so a row inserted above it is out of sight.
        maintainVisibleContentPosition={{ disabled: true }}
        CellRendererComponent={Cell}
        {...props}
        // Filling the list centres its empty state, as on a screen without a list.
        contentContainerStyle={[props.contentContainerStyle, rowCount === 0 && { flexGrow: 1 }]}
      />
    </RowCountContext>
  );
}
