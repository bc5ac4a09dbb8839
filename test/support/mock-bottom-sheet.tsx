import { type PropsWithChildren, type Ref, useImperativeHandle } from 'react';
import { View } from 'react-native';

type Props = PropsWithChildren<{ ref?: Ref<{ close(): void }>; onDismiss?(): void }>;

/** Replaces the native sheet, which reports its dismissal only after `close` has returned. */
export function BottomSheet({ ref, onDismiss, children }: Props) {
  useImperativeHandle(ref, () => ({ close: () => void setTimeout(() => onDismiss?.()) }));
  return <View testID="bottom-sheet">{children}</View>;
}
