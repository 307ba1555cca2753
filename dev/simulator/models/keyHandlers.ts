import {
  bytesToHex,
  ConfigAppKeyAdd,
  ConfigAppKeyDelete,
  ConfigAppKeyStatus,
  ConfigAppKeyUpdate,
  ConfigKeyRefreshPhaseGet,
  ConfigKeyRefreshPhaseSet,
  ConfigKeyRefreshPhaseStatus,
  ConfigNetKeyAdd,
  ConfigNetKeyStatus,
  ConfigNetKeyUpdate,
  ConfigStatusCode,
  type MessageValues,
  ModelId,
} from '@eavelight/mesh';

import type { NodeConfiguration, StoredKey } from '../node/deviceState';
import { broadcastBeacon } from '../radio/advertisingBearer';
import { defineHandler, type MessageHandler, type ModelRequest } from './messageHandler';

const SERVER = ModelId.configurationServer;

type AppKeyValues = MessageValues<typeof ConfigAppKeyAdd>;
type NetKeyValues = MessageValues<typeof ConfigNetKeyAdd>;

/** A node has room for one key of each kind, so adding succeeds only if it repeats that key. */
function getRepeatedAddStatus(storedKey: StoredKey, index: number, key: Uint8Array): number {
  if (storedKey.index !== index) return ConfigStatusCode.insufficientResources;
  return storedKey.current === bytesToHex(key)
    ? ConfigStatusCode.success
    : ConfigStatusCode.keyIndexAlreadyStored;
}

function addAppKey(
  configuration: NodeConfiguration,
  { netKeyIndex, appKeyIndex, appKey }: AppKeyValues,
): number {
  if (netKeyIndex !== configuration.netKey.index) return ConfigStatusCode.invalidNetKeyIndex;
  configuration.appKey ??= { index: appKeyIndex, current: bytesToHex(appKey), updated: null };
  return getRepeatedAddStatus(configuration.appKey, appKeyIndex, appKey);
}

/** Deleting a key removes its bindings. Deleting an absent key succeeds. */
function deleteAppKey(
  configuration: NodeConfiguration,
  { netKeyIndex, appKeyIndex }: MessageValues<typeof ConfigAppKeyDelete>,
): number {
  if (netKeyIndex !== configuration.netKey.index) return ConfigStatusCode.invalidNetKeyIndex;
  if (configuration.appKey?.index === appKeyIndex) {
    configuration.appKey = null;
    configuration.boundModelKeys = [];
  }
  return ConfigStatusCode.success;
}

function storeUpdatedKey(storedKey: StoredKey, key: Uint8Array): number {
  storedKey.updated ??= bytesToHex(key);
  return storedKey.updated === bytesToHex(key)
    ? ConfigStatusCode.success
    : ConfigStatusCode.cannotUpdate;
}

function updateAppKey(
  configuration: NodeConfiguration,
  { netKeyIndex, appKeyIndex, appKey }: AppKeyValues,
): number {
  if (netKeyIndex !== configuration.netKey.index) return ConfigStatusCode.invalidNetKeyIndex;
  if (configuration.appKey?.index !== appKeyIndex) return ConfigStatusCode.invalidAppKeyIndex;
  if (configuration.keyRefreshPhase !== 1) return ConfigStatusCode.cannotUpdate;
  return storeUpdatedKey(configuration.appKey, appKey);
}

function updateNetKey(
  configuration: NodeConfiguration,
  { netKeyIndex, netKey }: NetKeyValues,
): number {
  if (netKeyIndex !== configuration.netKey.index) return ConfigStatusCode.invalidNetKeyIndex;
  if (configuration.keyRefreshPhase === 2) return ConfigStatusCode.cannotUpdate;
  if (configuration.netKey.current === bytesToHex(netKey))
    return ConfigStatusCode.keyIndexAlreadyStored;
  configuration.keyRefreshPhase = 1;
  return storeUpdatedKey(configuration.netKey, netKey);
}

function getPhaseStatus(
  { configuration }: ModelRequest,
  { netKeyIndex }: { netKeyIndex: number },
): Uint8Array {
  return ConfigKeyRefreshPhaseStatus.encode(
    netKeyIndex === configuration.netKey.index
      ? { status: ConfigStatusCode.success, netKeyIndex, phase: configuration.keyRefreshPhase }
      : { status: ConfigStatusCode.invalidNetKeyIndex, netKeyIndex, phase: 0 },
  );
}

export const keyHandlers: MessageHandler[] = [
  defineHandler(SERVER, ConfigNetKeyAdd, ({ configuration }, { netKeyIndex, netKey }) =>
    ConfigNetKeyStatus.encode({
      netKeyIndex,
      status: getRepeatedAddStatus(configuration.netKey, netKeyIndex, netKey),
    }),
  ),
  defineHandler(SERVER, ConfigNetKeyUpdate, ({ configuration }, values) =>
    ConfigNetKeyStatus.encode({ ...values, status: updateNetKey(configuration, values) }),
  ),
  defineHandler(SERVER, ConfigAppKeyAdd, ({ configuration }, values) =>
    ConfigAppKeyStatus.encode({ ...values, status: addAppKey(configuration, values) }),
  ),
  defineHandler(SERVER, ConfigAppKeyDelete, ({ configuration }, values) =>
    ConfigAppKeyStatus.encode({ ...values, status: deleteAppKey(configuration, values) }),
  ),
  defineHandler(SERVER, ConfigAppKeyUpdate, ({ configuration }, values) =>
    ConfigAppKeyStatus.encode({ ...values, status: updateAppKey(configuration, values) }),
  ),

  defineHandler(SERVER, ConfigKeyRefreshPhaseGet, getPhaseStatus),
  defineHandler(SERVER, ConfigKeyRefreshPhaseSet, (request, values) => {
    const { node, configuration } = request;
    if (values.netKeyIndex === configuration.netKey.index) {
      // Like Zephyr, the node does not respond to an invalid transition.
      if (values.transition === 2 && configuration.keyRefreshPhase === 0) return null;
      if (node.stack?.subnet.applyKeyRefreshTransition(values.transition)) broadcastBeacon(node);
    }
    return getPhaseStatus(request, values);
  }),
];
