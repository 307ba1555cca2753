import {
  startTemporaryGateway,
  type TemporaryGateway,
} from '../../../dev/gateway/temporaryGateway';
import { test as baseTest } from './fixtures';

export const test = baseTest.extend<{
  /** Pairs a real daemon with a network of `owner`, and waits until it relays commands. */
  startGateway: (networkId: string, name?: string) => Promise<TemporaryGateway>;
}>({
  startGateway: async ({ apiUrl, owner, simulatorUrl }, provide) => {
    const gateways: TemporaryGateway[] = [];
    await provide(async (networkId, name) => {
      const urls = { serverUrl: apiUrl, simulatorUrl };
      const gateway = await startTemporaryGateway(owner.api, networkId, urls, name);
      gateways.push(gateway);
      return gateway;
    });
    await Promise.all(gateways.map((gateway) => gateway.dispose()));
  },
});
