import type { ReactElement } from 'react';

import { SERVER_FAULTS, type ServerFault } from '@/dev/fakes/fake-network';
import type { PreviewControls } from '@/dev/preview/preview-controls';

import { ToolSection } from './tool-section';
import { ToolSwitch } from './tool-switch';

const FAULT_LABELS: Record<ServerFault, string> = {
  none: 'Works',
  timeout: 'Times out',
  refusal: 'Refuses connections',
  unavailable: 'Answers 503',
  'lost-response': 'Loses its responses',
};

export function NetworkTool({ controls }: { controls: PreviewControls }): ReactElement {
  return (
    <ToolSection title="Network">
      <ToolSwitch
        label="Airplane mode"
        getValue={() => controls.getSettings().isAirplaneMode}
        onChange={(isAirplaneMode) => controls.updateSettings({ isAirplaneMode })}
      />
      <label>
        Server
        <select
          defaultValue={controls.getSettings().serverFault}
          onChange={(event) => controls.updateSettings({ serverFault: event.target.value as ServerFault })}
        >
          {SERVER_FAULTS.map((fault) => (
            <option key={fault} value={fault}>
              {FAULT_LABELS[fault]}
            </option>
          ))}
        </select>
      </label>
    </ToolSection>
  );
}
