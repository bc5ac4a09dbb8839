import { BottomSheet as NativeSheet } from '@expo/ui/community/bottom-sheet';
import {
  memo,
  type PropsWithChildren,
  type ReactElement,
  type ReactNode,
  useContext,
  useEffect,
  useEffectEvent,
  useId,
  useRef,
} from 'react';
import { View } from 'react-native';

import { FLOATING_SHADOW, MAX_SHEET_WIDTH } from '../dimensions';
import { useTheme } from '../theme-context';
import { SheetContent, type SheetContentProps } from './sheet-content';
import { SheetsHiddenContext } from './sheets-hidden-context';
import { useConfirmDiscard } from './use-confirm';
import { useSheetPhase } from './use-sheet-phase';

export interface SheetProps {
  isOpen: boolean;
  /** Called when the user closes the sheet. It must set `isOpen` to false. */
  onClose: () => void;
  title: string;
  subtitle?: string;
}

interface BottomSheetProps extends SheetProps, Omit<SheetContentProps, 'sheetId' | 'onRequestClose'> {
  /** Turns off the swipe, the backdrop and Android's back button; the close button then asks first. */
  hasUnsavedEdits?: boolean;
  /** Called when the sheet has left the screen. */
  onDismissed?: () => void;
}

/** A native sheet that is closed before it has appeared reports no dismissal, and would block later sheets. */
const CLOSE_TIMEOUT_MS = 1000;

/** Keeps the last content while `isFrozen`, because its data is often gone before the sheet has slid out. */
const FreezableContent = memo(
  function FreezableContent({ children }: PropsWithChildren<{ isFrozen: boolean }>): ReactNode {
    return children;
  },
  (_previousProps, nextProps) => nextProps.isFrozen,
);

export function BottomSheet({
  isOpen,
  onClose,
  hasUnsavedEdits = false,
  onDismissed,
  ...contentProps
}: BottomSheetProps): ReactElement | null {
  const { colors } = useTheme();
  const sheetId = useId();
  const sheetRef = useRef<NativeSheet>(null);
  const confirmDiscard = useConfirmDiscard();
  const isHidden = useContext(SheetsHiddenContext);
  const { phase, markClosed } = useSheetPhase(sheetId, isOpen && !isHidden);

  async function requestClose(): Promise<void> {
    if (!hasUnsavedEdits || (await confirmDiscard())) onClose();
  }

  function handleDismiss(): void {
    markClosed();
    // onDismissed resets forms, and a hidden sheet returns with its edits.
    if (isOpen && isHidden) return;
    if (phase === 'open') onClose();
    onDismissed?.();
  }

  const handleCloseTimeout = useEffectEvent(handleDismiss);
  useEffect(() => {
    if (phase !== 'closing') return;
    sheetRef.current?.close();
    const timeout = setTimeout(() => handleCloseTimeout(), CLOSE_TIMEOUT_MS);
    return () => clearTimeout(timeout);
  }, [phase]);

  if (phase === 'closed') return null;
  return (
    <NativeSheet
      ref={sheetRef}
      enablePanDownToClose={!hasUnsavedEdits}
      handleComponent={null}
      backgroundStyle={{
        backgroundColor: colors.raised,
        padding: 0,
        maxWidth: MAX_SHEET_WIDTH,
        marginLeft: 'auto',
        marginRight: 'auto',
        borderTopLeftRadius: 28,
        borderTopRightRadius: 28,
        outlineWidth: 0,
        ...FLOATING_SHADOW,
      }}
      onDismiss={handleDismiss}
    >
      {/* The second tap of a double tap must not reach a sheet that is sliding out. */}
      <View style={{ pointerEvents: phase === 'closing' ? 'none' : 'auto' }}>
        <FreezableContent isFrozen={phase === 'closing'}>
          <SheetContent {...contentProps} sheetId={sheetId} onRequestClose={requestClose} />
        </FreezableContent>
      </View>
    </NativeSheet>
  );
}
