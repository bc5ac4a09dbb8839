import { type ReactElement, useState } from 'react';

import { DEMO_PIN } from '@/dev/demo/seed-demo-outlet';
import type { PreviewControls } from '@/dev/preview/preview-controls';
import testLogins from '@/server/dev/test-logins.json';

import { ToolSection } from './tool-section';

export function SignInTool({ controls }: { controls: PreviewControls }): ReactElement {
  const [message, setMessage] = useState('');

  async function showLastCode(): Promise<void> {
    const lastCode = await controls.getLastSignInCode();
    setMessage(lastCode ? `${lastCode.phone} received ${lastCode.code}` : 'No code has been requested.');
  }

  return (
    <ToolSection title="Sign-in">
      <p>
        New account: <b>{testLogins.empty.phone}</b>, code {testLogins.empty.code}
      </p>
      <p>
        Demo outlet: <b>{testLogins.demo.phone}</b>, code {testLogins.demo.code}, PIN {DEMO_PIN}
      </p>
      <button onClick={showLastCode}>Show the last code</button>
      <p role="status">{message}</p>
    </ToolSection>
  );
}
