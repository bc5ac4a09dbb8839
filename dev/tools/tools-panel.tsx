import type { ReactElement } from 'react';

import type { PreviewControls } from '@/dev/preview/preview-controls';
import { PrinterTool } from '@/dev/printer/printer-tool';

import { ClockTool } from './clock-tool';
import { NetworkTool } from './network-tool';
import { NotificationTool } from './notification-tool';
import { SharingTool } from './sharing-tool';
import { SignInTool } from './sign-in-tool';

export function ToolsPanel({ controls }: { controls: PreviewControls }): ReactElement {
  return (
    <>
      <SignInTool controls={controls} />
      <NetworkTool controls={controls} />
      <ClockTool controls={controls} />
      <PrinterTool controls={controls} />
      <NotificationTool controls={controls} />
      <SharingTool controls={controls} />
    </>
  );
}
