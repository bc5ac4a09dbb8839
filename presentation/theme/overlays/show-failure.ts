import { getTopSheetId, useOverlayStore } from './overlay-store';
import { showToast } from './toast';

/** Shows an error in a toast, or inside the top sheet, because a native sheet covers toasts. */
export function showFailure(message: string): void {
  const sheetId = getTopSheetId();
  if (sheetId) useOverlayStore.setState({ failure: { sheetId, message } });
  else showToast(message, { tone: 'error' });
}
