import type { ReactElement } from 'react';

import { PinGate } from '@/presentation/pin';
import { NewStaffScreen } from '@/presentation/staff/new-staff-screen';

export default function NewStaffRoute(): ReactElement {
  return (
    <PinGate area="staff">
      <NewStaffScreen />
    </PinGate>
  );
}
