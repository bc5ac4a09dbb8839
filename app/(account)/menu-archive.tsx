import type { ReactElement } from 'react';

import { ArchiveScreen } from '@/presentation/menu/archive-screen';
import { PinGate } from '@/presentation/pin';

export default function MenuArchiveRoute(): ReactElement {
  return (
    <PinGate area="menu">
      <ArchiveScreen />
    </PinGate>
  );
}
