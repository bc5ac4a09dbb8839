import { useRouter } from 'expo-router';
import { type ReactElement, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { BottomSheet } from '@/presentation/theme';

import { PinChallenge } from './pin-challenge';

interface PinSheetProps {
  title: string;
  detail?: string;
  /** A sheet below this one would cover the Forgot PIN screen, so its link is left out. */
  isNested: boolean;
  /** Called when the sheet has left the screen, and again with false when it unmounts. */
  onFinish: (isVerified: boolean) => void;
}

export function PinSheet({ title, detail, isNested, onFinish }: PinSheetProps): ReactElement {
  const { t } = useTranslation('pin');
  const router = useRouter();
  const [outcome, setOutcome] = useState<'verified' | 'cancelled' | 'forgotten' | null>(null);

  useEffect(() => () => onFinish(false), [onFinish]);

  function closeSheet(nextOutcome: typeof outcome): void {
    setOutcome((firstOutcome) => firstOutcome ?? nextOutcome);
  }

  function handleDismissed(): void {
    onFinish(outcome === 'verified');
    if (outcome === 'forgotten') router.push('/more/forgot-pin');
  }

  return (
    <BottomSheet
      isOpen={outcome === null}
      title={title}
      subtitle={detail}
      onClose={() => closeSheet('cancelled')}
      onDismissed={handleDismissed}
    >
      <PinChallenge
        hint={t('enterPin')}
        onVerified={() => closeSheet('verified')}
        onForgotPin={isNested ? undefined : () => closeSheet('forgotten')}
      />
    </BottomSheet>
  );
}
