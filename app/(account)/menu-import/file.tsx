import type { ReactElement } from 'react';

import { FileScreen } from '@/presentation/menu/import/file-screen';
import { PinGate } from '@/presentation/pin';

export default function ImportMenuFileRoute(): ReactElement {
  return (
    <PinGate area="menu">
      <FileScreen />
    </PinGate>
  );
}
