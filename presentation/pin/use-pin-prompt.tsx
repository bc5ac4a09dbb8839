import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import type { PinAction } from '@/core/pin/pin-areas';
import { runAfterSheetsClose } from '@/presentation/theme';
import { getTopSheetId } from '@/presentation/theme/overlays/overlay-store';
import { hasSheetPortal, setSheetPortal } from '@/presentation/theme/overlays/sheet-portal';

import { PinSheet } from './pin-sheet';

/** Resolves to whether the PIN was right, once the sheet is gone. A second concurrent request gets false. */
export async function showPinSheet(title: string, detail?: string): Promise<boolean> {
  Keyboard.dismiss();
  await new Promise<void>((resolve) => runAfterSheetsClose(resolve));
  if (hasSheetPortal()) return false;

  const parentSheetId = getTopSheetId();
  const isVerified = await new Promise<boolean>((resolve) => {
    const element = (
      <PinSheet title={title} detail={detail} isNested={parentSheetId !== null} onFinish={resolve} />
    );
    setSheetPortal({ parentSheetId, element });
  });
  setSheetPortal(null);
  return isVerified;
}

/** Returns a function that asks for the owner PIN for one action. `detail` appears under the action's name. */
export function usePinPrompt(): (action: PinAction, detail?: string) => Promise<boolean> {
  const { t } = useTranslation('pin');
  return useCallback((action, detail) => showPinSheet(t(`actions.${action}`), detail), [t]);
}
