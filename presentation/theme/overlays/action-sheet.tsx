import type { ReactElement } from 'react';

import { ListRow } from '../components/list-row';
import type { Action } from '../types';
import { BottomSheet, type SheetProps } from './bottom-sheet';
import { runAfterSheetsClose } from './overlay-store';

export interface SheetAction extends Action {
  description?: string;
  isDestructive?: boolean;
}

/** A list of actions. The chosen one runs after the sheet has left the screen. */
export function ActionSheet({
  actions,
  ...sheetProps
}: SheetProps & { actions: readonly SheetAction[] }): ReactElement {
  function selectAction(action: SheetAction): void {
    sheetProps.onClose();
    runAfterSheetsClose(action.onPress);
  }

  return (
    <BottomSheet {...sheetProps} isPadded={false}>
      {actions.map((action) => (
        <ListRow key={action.label} {...action} hasChevron={false} onPress={() => selectAction(action)} />
      ))}
    </BottomSheet>
  );
}
