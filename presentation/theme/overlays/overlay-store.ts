import { create } from 'zustand';

export interface ConfirmOptions {
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

interface ConfirmRequest extends ConfirmOptions {
  /** The sheet that shows the question, or null for the dialog. */
  sheetId: string | null;
  resolve: (isConfirmed: boolean) => void;
}

interface OverlayState {
  /** Bottom to top. */
  openSheetIds: string[];
  /** Sheets that are sliding out. iOS refuses to present a modal until they are gone. */
  closingSheetIds: string[];
  confirmRequest: ConfirmRequest | null;
  failure: { sheetId: string; message: string } | null;
}

export const useOverlayStore = create<OverlayState>(() => ({
  openSheetIds: [],
  closingSheetIds: [],
  confirmRequest: null,
  failure: null,
}));

export type SheetPhase = 'closed' | 'open' | 'closing';

export function setSheetPhase(sheetId: string, phase: SheetPhase): void {
  if (useOverlayStore.getState().confirmRequest?.sheetId === sheetId) answerConfirmRequest(false);
  useOverlayStore.setState(({ openSheetIds, closingSheetIds, failure }) => {
    const updateIds = (ids: string[], isMember: boolean): string[] => [
      ...ids.filter((id) => id !== sheetId),
      ...(isMember ? [sheetId] : []),
    ];
    return {
      openSheetIds: updateIds(openSheetIds, phase === 'open'),
      closingSheetIds: updateIds(closingSheetIds, phase === 'closing'),
      failure: failure?.sheetId === sheetId ? null : failure,
    };
  });
}

export function getTopSheetId(): string | null {
  return useOverlayStore.getState().openSheetIds.at(-1) ?? null;
}

export function answerConfirmRequest(isConfirmed: boolean): void {
  const { confirmRequest } = useOverlayStore.getState();
  useOverlayStore.setState({ confirmRequest: null });
  confirmRequest?.resolve(isConfirmed);
}

/** Runs `action` once every sheet that is closing, or that the current event closes, has left the screen. */
export function runAfterSheetsClose(action: () => void): void {
  // The timeout lets React commit the state that the current event has set.
  setTimeout(() => {
    if (useOverlayStore.getState().closingSheetIds.length === 0) return action();
    const unsubscribe = useOverlayStore.subscribe(({ closingSheetIds }) => {
      if (closingSheetIds.length > 0) return;
      unsubscribe();
      // This listener runs during the commit that removes the sheet, so the action waits for its end.
      runAfterSheetsClose(action);
    });
  }, 0);
}
