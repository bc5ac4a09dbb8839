import { type ReactElement, useReducer } from 'react';

interface ToolSwitchProps {
  label: string;
  getValue(): boolean;
  onChange(value: boolean): void;
}

/** Reads its value from a fake, which cannot notify React. */
export function ToolSwitch({ label, getValue, onChange }: ToolSwitchProps): ReactElement {
  const [, renderAgain] = useReducer((renderCount: number) => renderCount + 1, 0);

  return (
    <label>
      {label}
      <input
        type="checkbox"
        checked={getValue()}
        onChange={(event) => {
          onChange(event.target.checked);
          renderAgain();
        }}
      />
    </label>
  );
}
