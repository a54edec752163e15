// The panel's inputs, each bound to the controls store.

import type { ReactElement } from 'react';
import { useControls } from '../preview/controls';
import type { Toggle } from '../preview/healthToggles';

interface NumberSelectProps {
  label: string;
  name: 'speedUp' | 'accuracyM';
  options: Record<string, number>;
}

export function Checkbox({
  label,
  isChecked,
  createUpdate,
}: Toggle): ReactElement {
  return (
    <label>
      <input
        type="checkbox"
        checked={useControls(isChecked)}
        onChange={({ target }) =>
          useControls.setState(createUpdate(target.checked))
        }
      />
      {label}
    </label>
  );
}

export function NumberSelect({
  label,
  name,
  options,
}: NumberSelectProps): ReactElement {
  return (
    <label>
      {label}
      <select
        value={useControls(controls => controls[name])}
        onChange={({ target }) =>
          useControls.setState({ [name]: Number(target.value) })
        }
      >
        {Object.entries(options).map(([text, value]) => (
          <option key={value} value={value}>
            {text}
          </option>
        ))}
      </select>
    </label>
  );
}
