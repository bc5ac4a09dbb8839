import type { ReactElement } from 'react';

import { PinGate } from '@/presentation/pin';
import { StaffListScreen } from '@/presentation/staff/list/staff-list-screen';

export default function StaffRoute(): ReactElement {
  return (
    <PinGate area="staff">
      <StaffListScreen />
    </PinGate>
  );
}
