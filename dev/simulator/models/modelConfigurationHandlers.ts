import {
  ConfigModelAppBind,
  ConfigModelAppStatus,
  ConfigModelAppUnbind,
  ConfigModelSubscriptionAdd,
  ConfigModelSubscriptionDelete,
  ConfigModelSubscriptionDeleteAll,
  ConfigModelSubscriptionOverwrite,
  ConfigModelSubscriptionStatus,
  ConfigSigModelSubscriptionGet,
  ConfigSigModelSubscriptionList,
  ConfigStatusCode,
  ConfigVendorModelSubscriptionGet,
  ConfigVendorModelSubscriptionList,
  hasModel,
  isGroupAddress,
  isSameModel,
  ModelId,
  type ModelIdentifier,
  UNASSIGNED_ADDRESS,
} from '@eavelight/mesh';

import { getModelKey, getSubscriptionListKey } from '../node/modelKeys';
import { defineHandler, type MessageHandler, type ModelRequest } from './messageHandler';

const SERVER = ModelId.configurationServer;

interface ModelTarget {
  elementAddress: number;
  model: ModelIdentifier;
}

function locateModel(
  { node, configuration }: ModelRequest,
  target: ModelTarget,
): { status: number; elementIndex: number } {
  const elementIndex = target.elementAddress - configuration.address;
  const element = node.elements[elementIndex];
  if (!element) return { status: ConfigStatusCode.invalidAddress, elementIndex };
  const status = hasModel(element, target.model)
    ? ConfigStatusCode.success
    : ConfigStatusCode.invalidModel;
  return { status, elementIndex };
}

function setBinding(
  request: ModelRequest,
  target: ModelTarget & { appKeyIndex: number },
  isBound: boolean,
): number {
  const { configuration } = request;
  const { status, elementIndex } = locateModel(request, target);
  if (status !== ConfigStatusCode.success) return status;
  if (configuration.appKey?.index !== target.appKeyIndex)
    return ConfigStatusCode.invalidAppKeyIndex;
  if (isSameModel(target.model, { modelId: SERVER })) return ConfigStatusCode.cannotBind;
  const modelKey = getModelKey(elementIndex, target.model);
  const otherKeys = configuration.boundModelKeys.filter((key) => key !== modelKey);
  configuration.boundModelKeys = isBound ? [...otherKeys, modelKey] : otherKeys;
  return status;
}

/** Replaces the subscription list of `target` with the result of `updateList`, if that fits. */
function updateSubscriptions(
  request: ModelRequest,
  target: ModelTarget,
  updateList: (addresses: number[]) => number[],
): { status: number; addresses: number[] } {
  const { status, elementIndex } = locateModel(request, target);
  if (status !== ConfigStatusCode.success) return { status, addresses: [] };
  const listKey = getSubscriptionListKey(elementIndex, target.model, request.node.settings);
  if (listKey === null) return { status: ConfigStatusCode.notASubscribeModel, addresses: [] };
  const { subscriptionLists } = request.configuration;
  const previousAddresses = subscriptionLists[listKey] ?? [];
  const addresses = updateList(previousAddresses);
  if (
    addresses.length >
    Math.max(previousAddresses.length, request.node.settings.subscriptionCapacity)
  ) {
    return { status: ConfigStatusCode.insufficientResources, addresses: previousAddresses };
  }
  subscriptionLists[listKey] = addresses;
  return { status, addresses };
}

function readSubscriptions(request: ModelRequest, target: ModelTarget) {
  return updateSubscriptions(request, target, (addresses) => addresses);
}

function defineSubscriptionHandler(
  type: typeof ConfigModelSubscriptionAdd,
  updateList: (addresses: number[], address: number) => number[],
): MessageHandler {
  return defineHandler(SERVER, type, (request, values) => {
    if (!isGroupAddress(values.address)) return null;
    const { status } = updateSubscriptions(request, values, (addresses) =>
      updateList(addresses, values.address),
    );
    return ConfigModelSubscriptionStatus.encode({ ...values, status });
  });
}

export const modelConfigurationHandlers: MessageHandler[] = [
  defineHandler(SERVER, ConfigModelAppBind, (request, values) =>
    ConfigModelAppStatus.encode({ ...values, status: setBinding(request, values, true) }),
  ),
  defineHandler(SERVER, ConfigModelAppUnbind, (request, values) =>
    ConfigModelAppStatus.encode({ ...values, status: setBinding(request, values, false) }),
  ),

  defineSubscriptionHandler(ConfigModelSubscriptionAdd, (addresses, address) => [
    ...new Set([...addresses, address]),
  ]),
  defineSubscriptionHandler(ConfigModelSubscriptionDelete, (addresses, address) =>
    addresses.filter((other) => other !== address),
  ),
  defineSubscriptionHandler(ConfigModelSubscriptionOverwrite, (_addresses, address) => [address]),
  defineHandler(SERVER, ConfigModelSubscriptionDeleteAll, (request, values) => {
    const { status } = updateSubscriptions(request, values, () => []);
    return ConfigModelSubscriptionStatus.encode({ ...values, status, address: UNASSIGNED_ADDRESS });
  }),
  defineHandler(SERVER, ConfigSigModelSubscriptionGet, (request, values) =>
    ConfigSigModelSubscriptionList.encode({ ...values, ...readSubscriptions(request, values) }),
  ),
  defineHandler(SERVER, ConfigVendorModelSubscriptionGet, (request, values) =>
    ConfigVendorModelSubscriptionList.encode({ ...values, ...readSubscriptions(request, values) }),
  ),
];
