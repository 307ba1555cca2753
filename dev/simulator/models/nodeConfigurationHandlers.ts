import {
  ConfigCompositionDataGet,
  ConfigCompositionDataStatus,
  ConfigDefaultTtlGet,
  ConfigDefaultTtlSet,
  ConfigDefaultTtlStatus,
  ConfigNodeIdentitySet,
  ConfigNodeIdentityStatus,
  ConfigNodeReset,
  ConfigNodeResetStatus,
  ConfigRelayGet,
  ConfigRelaySet,
  ConfigRelayStatus,
  ConfigStatusCode,
  encodeCompositionData,
  ModelId,
} from '@eavelight/mesh';

import { getDeviceComposition } from '../node/compositions';
import { defineHandler, type MessageHandler } from './messageHandler';

const SERVER = ModelId.configurationServer;
const DEFAULT_RETRANSMIT = { count: 2, intervalSteps: 1 };

export const nodeConfigurationHandlers: MessageHandler[] = [
  defineHandler(SERVER, ConfigCompositionDataGet, ({ node: { settings } }) => {
    const composition = getDeviceComposition(settings.type, settings);
    return ConfigCompositionDataStatus.encode({
      page: 0,
      data: encodeCompositionData(composition),
    });
  }),

  defineHandler(SERVER, ConfigDefaultTtlGet, ({ configuration }) =>
    ConfigDefaultTtlStatus.encode({ ttl: configuration.defaultTtl }),
  ),
  defineHandler(SERVER, ConfigDefaultTtlSet, ({ configuration }, { ttl }) => {
    // The specification prohibits a Default TTL of 1.
    if (ttl === 1) return null;
    configuration.defaultTtl = ttl;
    return ConfigDefaultTtlStatus.encode({ ttl });
  }),

  defineHandler(SERVER, ConfigRelayGet, ({ configuration }) =>
    ConfigRelayStatus.encode({
      relay: Number(configuration.isRelayEnabled),
      ...DEFAULT_RETRANSMIT,
    }),
  ),
  defineHandler(SERVER, ConfigRelaySet, ({ configuration }, values) => {
    configuration.isRelayEnabled = values.relay === 1;
    return ConfigRelayStatus.encode(values);
  }),

  defineHandler(SERVER, ConfigNodeIdentitySet, ({ node, configuration }, values) => {
    if (values.netKeyIndex !== configuration.netKey.index) {
      return ConfigNodeIdentityStatus.encode({
        ...values,
        status: ConfigStatusCode.invalidNetKeyIndex,
      });
    }
    node.setNodeIdentity(values.identity === 1);
    return ConfigNodeIdentityStatus.encode({ ...values, status: ConfigStatusCode.success });
  }),

  defineHandler(SERVER, ConfigNodeReset, () => ConfigNodeResetStatus.encode({})),
];
