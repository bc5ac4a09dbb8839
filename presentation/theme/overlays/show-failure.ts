import { getTopSheetId, runAfterSheetsClose, useOverlayStore } from './overlay-store';
import { showToast } from './toast';

/** Shows an error in a toast, or inside the sheet that stays open, because a native sheet covers toasts. */
export function showFailure(message: string): void {
  runAfterSheetsClose(() => {
    const sheetId = getTopSheetId();
    if (sheetId) useOverlayStore.setState({ failure: { sheetId, message } });
    else showToast(message, { tone: 'error' });
  });
}

export function clearSheetFailure(): void {
  useOverlayStore.setState({ failure: null });
}
