import type { ReactElement } from 'react';

import { PasteScreen } from '@/presentation/menu/import/paste-screen';
import { PinGate } from '@/presentation/pin';

export default function PasteMenuRoute(): ReactElement {
  return (
    <PinGate area="menu">
      <PasteScreen />
    </PinGate>
  );
}
