import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import type { CentralInfo, CentralSettings } from '../types';
import { control, useCommand } from './commands';
import { Panel, Select, Switch } from './Controls';
import { BLUETOOTH_STATE_LABELS } from './labels';

function CentralFields({ central }: { central: CentralInfo }): ReactElement {
  const runCommand = useCommand();
  const updateCentral = (changes: Partial<CentralSettings>): void =>
    runCommand(() => control.updateCentral(central.name, changes));
  return (
    <fieldset>
      <legend>{central.name}</legend>
      <Select
        label="Bluetooth"
        value={central.bluetoothState}
        optionLabels={BLUETOOTH_STATE_LABELS}
        onChange={(bluetoothState) => updateCentral({ bluetoothState })}
      />
      {central.bluetoothState === 'permissionRequired' && (
        <Switch
          label="Allow when asked"
          isChecked={central.grantsPermission}
          onChange={(grantsPermission) => updateCentral({ grantsPermission })}
        />
      )}
      <Switch
        label="Near the lights"
        isChecked={central.isInRange}
        onChange={(isInRange) => updateCentral({ isInRange })}
      />
    </fieldset>
  );
}

export function CentralsPanel(): ReactElement {
  const { data: centrals } = useQuery({
    queryKey: ['centrals'],
    queryFn: () => control.listCentrals(),
  });
  return (
    <Panel title="Phones and gateways">
      {centrals?.length === 0 && <p className="secondary">Open the app, and it appears here.</p>}
      {centrals?.map((central) => (
        <CentralFields key={central.name} central={central} />
      ))}
    </Panel>
  );
}
