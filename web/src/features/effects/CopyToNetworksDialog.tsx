import type { Effect, Network } from '@eavelight/api';
import { getNameListValues } from '@eavelight/core/text';
import { type ReactElement, useMemo, useState } from 'react';
import { IoBusinessOutline } from 'react-icons/io5';

import {
  defineColumn,
  EmptyState,
  formatCount,
  NO_IDS,
  TitleCell,
  VirtualTable,
} from '../../components';
import { useNetworks, useRecords } from '../../data';
import { describeNetwork } from '../overview/networkText';
import { BatchDialog } from '../targets/BatchDialog';
import { defineResultColumn } from '../targets/TaskResultLabel';
import { createBatchStore } from '../targets/useBatch';
import { copyEffects } from './copyEffects';

const NETWORK_COLUMN = defineColumn<Network>('Network', 'flex-1', (network) => (
  <TitleCell title={network.name} subtitle={describeNetwork(network)} />
));

export function CopyToNetworksDialog({
  effects,
  onClose,
}: {
  effects: readonly Effect[];
  onClose: () => void;
}): ReactElement {
  const sourceId = useRecords().network.id;
  const networks = useNetworks().filter(({ id }) => id !== sourceId);
  const [selectedIds, setSelectedIds] = useState(NO_IDS);
  const [store] = useState(createBatchStore);
  const columns = useMemo(() => [NETWORK_COLUMN, defineResultColumn<Network>(store)], [store]);

  async function copyToNetwork(networkId: string): Promise<string> {
    const { createdCount } = await copyEffects(effects, networkId);
    return createdCount > 0 ? `Copied ${formatCount(createdCount, 'effect')}` : 'Already there';
  }

  return (
    <BatchDialog
      size="short"
      title="Copy to other networks"
      subtitle={getNameListValues(effects).names}
      store={store}
      targetCount={selectedIds.size}
      targetNoun="network"
      createTasks={() =>
        Array.from(selectedIds, (id) => ({ id, networkId: id, run: () => copyToNetwork(id) }))
      }
      onClose={onClose}
    >
      <VirtualTable
        label="Networks"
        rows={networks}
        columns={columns}
        rowHeight={52}
        selection={{ ids: selectedIds, onChange: setSelectedIds, getLabel: ({ name }) => name }}
        emptyState={
          <EmptyState
            icon={IoBusinessOutline}
            title="This is your only network"
            message="Every group in it can already use these effects."
          />
        }
      />
    </BatchDialog>
  );
}
