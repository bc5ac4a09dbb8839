import { useEffect, useLayoutEffect, useState } from 'react';

import { runAfterSheetsClose, setSheetPhase, type SheetPhase } from './overlay-store';

/**
 * Tracks a sheet from open through its closing animation, and publishes the phase to the overlay store.
 * A sheet opens only after the sheets that are closing have left the screen.
 */
export function useSheetPhase(
  sheetId: string,
  isOpen: boolean,
): { phase: SheetPhase; markClosed: () => void } {
  const [phase, setPhase] = useState<SheetPhase>('closed');
  if (!isOpen && phase === 'open') setPhase('closing');

  useLayoutEffect(() => {
    if (phase === 'closed') return;
    setSheetPhase(sheetId, phase);
    return () => setSheetPhase(sheetId, 'closed');
  }, [sheetId, phase]);

  useEffect(() => {
    if (!isOpen || phase !== 'closed') return;
    let isCancelled = false;
    runAfterSheetsClose(() => {
      if (!isCancelled) setPhase('open');
    });
    return () => {
      isCancelled = true;
    };
  }, [isOpen, phase]);

  return { phase, markClosed: () => setPhase('closed') };
}
