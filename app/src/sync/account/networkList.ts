import { type ApiClient, type Network, networkSchema } from '@eavelight/api';
import { SerialQueue } from '@eavelight/mesh';
import { difference, isEqual } from 'es-toolkit';
import { z } from 'zod';

import type { KeyValueStorage } from '../dependencies';
import { parseValue, serializeValue } from '../storage/storedValue';

const LIST_KEY = 'network-list';

const listSchema = z.object({
  networks: z.array(networkSchema),
  isFetched: z.boolean(),
  lastNetworkId: z.string().nullable(),
});

type StoredList = z.infer<typeof listSchema>;

/** The cached list of the user's networks, without queued edits. */
export class NetworkList {
  value: Readonly<StoredList> = { networks: [], isFetched: false, lastNetworkId: null };
  private membershipChangeCount = 0;
  private readonly writes = new SerialQueue();

  constructor(
    private readonly storage: KeyValueStorage,
    private readonly onChange: () => void,
  ) {}

  async load(): Promise<void> {
    this.value = parseValue(await this.storage.getItem(LIST_KEY), listSchema) ?? this.value;
  }

  findNetwork(networkId: string): Network | undefined {
    return this.value.networks.find(({ id }) => id === networkId);
  }

  async fetchNetworks(api: ApiClient): Promise<void> {
    const initialChangeCount = this.membershipChangeCount;
    const initialNetworks = this.value.networks;
    const { networks } = await api.listNetworks();
    // The response may predate a network that was joined, left or pulled during the request.
    if (initialChangeCount !== this.membershipChangeCount) return this.fetchNetworks(api);
    const pulledNetworks = difference(this.value.networks, initialNetworks);
    const selectNewer = (network: Network): Network =>
      pulledNetworks.find(({ id, revision }) => id === network.id && revision > network.revision) ??
      network;
    await this.saveChanges({ networks: networks.map(selectNewer), isFetched: true });
  }

  saveNetwork(network: Network): Promise<void> {
    const { networks } = this.value;
    if (this.findNetwork(network.id)) {
      return this.saveChanges({
        networks: networks.map((other) => (other.id === network.id ? network : other)),
      });
    }
    this.membershipChangeCount += 1;
    return this.saveChanges({ networks: [...networks, network] });
  }

  removeNetwork(networkId: string): Promise<void> {
    this.membershipChangeCount += 1;
    return this.saveChanges({ networks: this.value.networks.filter(({ id }) => id !== networkId) });
  }

  saveLastNetworkId(lastNetworkId: string | null): Promise<void> {
    return this.saveChanges({ lastNetworkId });
  }

  waitUntilIdle(): Promise<void> {
    return this.writes.run(() => Promise.resolve());
  }

  private async saveChanges(changes: Partial<StoredList>): Promise<void> {
    const value = { ...this.value, ...changes };
    if (isEqual(value, this.value)) return;
    this.value = value;
    this.onChange();
    await this.writes.run(() => this.storage.setItem(LIST_KEY, serializeValue(value)));
  }
}
