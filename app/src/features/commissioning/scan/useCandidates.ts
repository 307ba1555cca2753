import type { DiscoveredDevice } from '@eavelight/controller';
import { keyBy, unionBy } from 'es-toolkit';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useRecords } from '../../../sync';

/** An unprovisioned device that the user can select. */
export interface Candidate {
  uuid: string;
  name: string;
  /** Null for a selected device that has stopped advertising. */
  rssi: number | null;
  requiresSetupCode: boolean;
  /** True for a device of this network that was reset. `name` is then its record's name. */
  hasRecord: boolean;
}

export interface CandidateSelection {
  candidates: readonly Candidate[];
  /** In order of selection. */
  selected: readonly Candidate[];
  setSelected: (selected: readonly Candidate[]) => void;
}

/** A selected device stays listed without advertisements, so a pause in the scan loses nothing. */
export function useCandidates(discovered: readonly DiscoveredDevice[]): CandidateSelection {
  const { t } = useTranslation('commissioning');
  const devices = useRecords((records) => records.devices);
  const devicesByUuid = useMemo(
    () =>
      keyBy(
        Object.values(devices).filter((device) => !device.isRemovalPending),
        ({ uuid }) => uuid,
      ),
    [devices],
  );
  const [snapshots, setSelected] = useState<readonly Candidate[]>([]);

  const advertising = discovered.map((device): Candidate => {
    const record = devicesByUuid[device.uuid];
    const name =
      record?.name ??
      (device.name?.trim() || t('unnamedDevice', { suffix: device.uuid.slice(-4).toUpperCase() }));
    return { ...device, name, hasRecord: record !== undefined };
  });
  const advertisingByUuid = keyBy(advertising, ({ uuid }) => uuid);
  const selected = snapshots.map(
    (snapshot) => advertisingByUuid[snapshot.uuid] ?? { ...snapshot, rssi: null },
  );
  return { candidates: unionBy(advertising, selected, ({ uuid }) => uuid), selected, setSelected };
}
