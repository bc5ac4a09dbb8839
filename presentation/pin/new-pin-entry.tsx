import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { playErrorHaptic } from '@/presentation/theme';

import { PinHeading } from './pin-heading';
import { PinPad } from './pin-pad';

/** Asks for a new PIN twice, and passes it to `onSubmit` when both entries match. */
export function NewPinEntry({ onSubmit }: { onSubmit: (pin: string) => Promise<void> }): ReactElement {
  const { t } = useTranslation('pin');
  const [firstPin, setFirstPin] = useState<string | null>(null);
  const [hasMismatch, setHasMismatch] = useState(false);
  const isRepeating = firstPin !== null;

  async function handleComplete(pin: string): Promise<void> {
    if (pin === firstPin) return onSubmit(pin);
    if (isRepeating) playErrorHaptic();
    setHasMismatch(isRepeating);
    setFirstPin(isRepeating ? null : pin);
  }

  return (
    <>
      <PinHeading title={t(isRepeating ? 'newPin.repeat' : 'newPin.choose')} />
      <PinPad
        hint={t(isRepeating ? 'newPin.repeatHint' : 'newPin.advice')}
        error={hasMismatch ? t('newPin.mismatch') : undefined}
        onComplete={handleComplete}
      />
    </>
  );
}
