import { formatAddress } from '@eavelight/mesh';
import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import type { DeviceSummary } from '../types';
import { control, useCommand } from './commands';
import { Panel, Switch } from './Controls';
import { DEVICE_TYPE_LABELS, formatStatus } from './labels';

function NodeDetails({ deviceId }: { deviceId: string }): ReactElement | null {
  const { data: node } = useQuery({
    queryKey: ['device', deviceId],
    queryFn: () => control.getDevice(deviceId),
  });
  if (!node || node.address === null) return null;
  return (
    <dl>
      <dt>Address</dt>
      <dd>{formatAddress(node.address)}</dd>
      <dt>Subscriptions</dt>
      <dd>{node.subscriptions.map(formatAddress).join(' ') || 'None'}</dd>
      <dt>Stored scenes</dt>
      <dd>{node.sceneNumbers.length}</dd>
      <dt>Scheduler entries</dt>
      <dd>{node.schedulerEntries.length}</dd>
      <dt>Clock</dt>
      <dd>{node.time === null ? 'Not set' : new Date(node.time).toLocaleString()}</dd>
    </dl>
  );
}

export function DevicePanel({ device }: { device: DeviceSummary | undefined }): ReactElement {
  const runCommand = useCommand();
  if (!device) {
    return (
      <Panel title="Light">
        <p className="secondary">Select a light to cut its power, move it away or reset it.</p>
      </Panel>
    );
  }

  const { id } = device;
  return (
    <Panel title={device.name}>
      <p className="secondary">
        {DEVICE_TYPE_LABELS[device.type]} · {formatStatus(device)}
      </p>
      {device.setupCode && (
        <p className="secondary">
          Setup code <code>{device.setupCode}</code>
        </p>
      )}
      <NodeDetails deviceId={id} />
      <Switch
        label="Power"
        isChecked={device.isPowered}
        onChange={(isPowered) => runCommand(() => control.updateDevice(id, { isPowered }))}
      />
      <Switch
        label="In range"
        isChecked={device.isInRange}
        onChange={(isInRange) => runCommand(() => control.updateDevice(id, { isInRange }))}
      />
      <div className="buttons">
        <button onClick={() => runCommand(() => control.resetDevice(id))}>Factory reset</button>
        <button className="danger" onClick={() => runCommand(() => control.removeDevice(id))}>
          Remove
        </button>
      </div>
    </Panel>
  );
}
