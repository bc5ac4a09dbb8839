import type { ReactElement } from 'react';

import type { PreviewControls } from '@/dev/preview/preview-controls';
import { formatDateTime } from '@/locales/format-dates';

import { ToolSection } from './tool-section';
import { ToolSwitch } from './tool-switch';

export function NotificationTool({ controls }: { controls: PreviewControls }): ReactElement {
  const { notifier } = controls.services;

  return (
    <ToolSection title="Notifications">
      <ToolSwitch
        label="Permission denied"
        getValue={() => notifier.permission === 'denied'}
        onChange={(isDenied) => notifier.setPermission(isDenied ? 'denied' : 'granted')}
      />
      {notifier.listScheduled().map(({ id, title, body, triggerTimeMs }) => (
        <pre key={id}>{`Scheduled for ${formatDateTime(triggerTimeMs, 'en')}\n${title}\n${body}`}</pre>
      ))}
      {notifier.listDelivered().map(({ id, title, body }, index) => (
        <button key={index} onClick={() => notifier.tapNotification(id)}>
          {`${title} (${body})`}
        </button>
      ))}
    </ToolSection>
  );
}
