import { bytesToHex } from '@eavelight/mesh';
import { type ReactElement, useState } from 'react';

import type { DeviceSpec, DeviceType } from '../deviceSpec';
import { control, useCommand } from './commands';
import { Panel, Select, Switch } from './Controls';
import { DEVICE_TYPE_LABELS } from './labels';

const MAX_BATCH_SIZE = 500;

export function AddDevicesPanel(): ReactElement {
  const runCommand = useCommand();
  const [type, setType] = useState<DeviceType>('colorWhite');
  const [countText, setCountText] = useState('1');
  const [needsSetupCode, setNeedsSetupCode] = useState(false);

  function createSpec(): DeviceSpec {
    const setupCode = bytesToHex(crypto.getRandomValues(new Uint8Array(16)));
    return needsSetupCode ? { type, setupCode } : { type };
  }

  return (
    <Panel title="New lights">
      <form
        onSubmit={(event) => {
          event.preventDefault();
          runCommand(() =>
            control.addDevices(Array.from({ length: Number(countText) }, createSpec)),
          );
        }}
      >
        <Select<DeviceType>
          label="Type"
          value={type}
          optionLabels={DEVICE_TYPE_LABELS}
          onChange={setType}
        />
        <label className="row">
          How many
          <input
            type="number"
            required
            min={1}
            max={MAX_BATCH_SIZE}
            value={countText}
            onChange={(event) => setCountText(event.target.value)}
          />
        </label>
        <Switch
          label="Needs a setup code"
          isChecked={needsSetupCode}
          onChange={setNeedsSetupCode}
        />
        <div className="buttons">
          <button className="primary">Add lights</button>
        </div>
      </form>
    </Panel>
  );
}
