import type { ReactElement } from 'react';

import { PinGate } from '@/presentation/pin';
import { OutletScreen } from '@/presentation/settings/outlet-screen';

export default function OutletRoute(): ReactElement {
  return (
    <PinGate area="outlet">
      <OutletScreen />
    </PinGate>
  );
}
