import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { PinGate } from '@/presentation/pin';
import { RegisterScreen } from '@/presentation/staff/register/register-screen';

export default function StaffRegisterRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <PinGate area="staff">
      <RegisterScreen key={id} staffId={id} />
    </PinGate>
  );
}
