import type { ReactElement } from 'react';
import { create } from 'zustand';

interface SheetPortal {
  /** The sheet below `element`, or null when no sheet is open. */
  parentSheetId: string | null;
  element: ReactElement;
}

const usePortalStore = create<{ portal: SheetPortal | null }>(() => ({ portal: null }));

/** Mounts a sheet from outside React. iOS presents a sheet over another only if it is that one's child. */
export function setSheetPortal(portal: SheetPortal | null): void {
  usePortalStore.setState({ portal });
}

export function hasSheetPortal(): boolean {
  return usePortalStore.getState().portal !== null;
}

export function SheetPortalOutlet({ sheetId }: { sheetId: string | null }): ReactElement | null {
  return usePortalStore(({ portal }) => (portal?.parentSheetId === sheetId ? portal.element : null));
}
