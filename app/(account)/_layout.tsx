import type { ReactElement } from 'react';

import { DailySummaryHost } from '@/presentation/notifications/daily-summary-host';
import { PinPromptHost } from '@/presentation/pin';
import { PrintQueueHost } from '@/presentation/printing/print-queue-host';
import { AccountNavigator } from '@/presentation/session/account-navigator';
import { SignedInProvider } from '@/presentation/session/signed-in-provider';

export default function AccountLayout(): ReactElement {
  return (
    <SignedInProvider>
      <AccountNavigator />
      <PinPromptHost />
      <DailySummaryHost />
      <PrintQueueHost />
    </SignedInProvider>
  );
}
