import type { ApiClient, Network } from '@eavelight/api';
import { SerialQueue } from '@eavelight/mesh';
import { isEqual } from 'es-toolkit';
import { z } from 'zod';

import { networkSchema } from '../cache/recordSchemas';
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

  /** Discards a response that may predate joining or leaving a network on this phone. */
  async fetchNetworks(api: ApiClient): Promise<void> {
    const initialChangeCount = this.membershipChangeCount;
    const { networks } = await api.listNetworks();
    if (initialChangeCount !== this.membershipChangeCount) return this.fetchNetworks(api);
    await this.saveChanges({
      networks: networks.map((network) => this.selectNewer(network)),
      isFetched: true,
    });
  }

  saveNetwork(network: Network): Promise<void> {
    if (!this.findNetwork(network.id)) this.membershipChangeCount += 1;
    const others = this.value.networks.filter(({ id }) => id !== network.id);
    return this.saveChanges({ networks: [...others, this.selectNewer(network)] });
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

  private selectNewer(network: Network): Network {
    const cachedNetwork = this.findNetwork(network.id);
    return cachedNetwork && cachedNetwork.revision > network.revision ? cachedNetwork : network;
  }

  private async saveChanges(changes: Partial<StoredList>): Promise<void> {
    const value = { ...this.value, ...changes };
    if (isEqual(value, this.value)) return;
    this.value = value;
    this.onChange();
    await this.writes.run(() => this.storage.setItem(LIST_KEY, serializeValue(value)));
  }
}
