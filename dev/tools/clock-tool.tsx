import type { ReactElement } from 'react';

import type { PreviewControls } from '@/dev/preview/preview-controls';

import { ToolSection } from './tool-section';

const STEP_MINUTES = { '+1 minute': 1, '+1 hour': 60, '+1 day': 24 * 60 };

const TIME_FORMAT = new Intl.DateTimeFormat('en-IN', {
  dateStyle: 'medium',
  timeStyle: 'medium',
  timeZone: 'Asia/Kolkata',
});

export function ClockTool({ controls }: { controls: PreviewControls }): ReactElement {
  return (
    <ToolSection title="Clock">
      <p>{TIME_FORMAT.format(controls.services.clock.getTimeMs())} IST</p>
      <label>
        Set to
        <input
          type="datetime-local"
          onChange={({ target }) => target.value && controls.setTime(`${target.value}+05:30`)}
        />
      </label>
      {Object.entries(STEP_MINUTES).map(([label, minutes]) => (
        <button key={label} onClick={() => controls.advanceTime(minutes * 60_000)}>
          {label}
        </button>
      ))}
      <button onClick={() => controls.updateSettings({ clockOffsetMs: 0, serverClockOffsetMs: 0 })}>
        Now
      </button>
    </ToolSection>
  );
}
