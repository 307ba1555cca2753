import {
  type AccessMessage,
  ALL_NODES_ADDRESS,
  hasModel,
  isSameModel,
  ModelId,
} from '@eavelight/mesh';

import type { MeshStack } from '../node/meshStack';
import { getModelKey, getSubscriptionListKey } from '../node/modelKeys';
import { pixelModel } from '../pixel';
import { genericHandlers } from './genericHandlers';
import { healthHandlers } from './healthHandlers';
import { keyHandlers } from './keyHandlers';
import { lightHandlers } from './lightHandlers';
import type { MessageHandler, ModelRequest } from './messageHandler';
import { modelConfigurationHandlers } from './modelConfigurationHandlers';
import { nodeConfigurationHandlers } from './nodeConfigurationHandlers';
import { sceneHandlers } from './sceneHandlers';
import { schedulerHandlers } from './schedulerHandlers';
import { timeHandlers } from './timeHandlers';

export interface ModelResponse {
  src: number;
  payload: Uint8Array;
}

const HANDLERS_BY_OPCODE = new Map(
  [
    ...nodeConfigurationHandlers,
    ...modelConfigurationHandlers,
    ...keyHandlers,
    ...healthHandlers,
    ...genericHandlers,
    ...lightHandlers,
    ...sceneHandlers,
    ...timeHandlers,
    ...schedulerHandlers,
  ].map((handler) => [handler.opcode, handler]),
);

const vendorHandler: Omit<MessageHandler, 'opcode'> = {
  model: pixelModel.model,
  handle({ node, message: { payload, src, dst } }) {
    node.clock.invalidatePlan();
    return node.vendorModel?.handleMessage({ payload, source: src, destination: dst }) ?? null;
  },
};

function isKeyAccepted({ configuration, elementIndex, model, message }: ModelRequest): boolean {
  return message.key.kind === 'device'
    ? isSameModel(model, { modelId: ModelId.configurationServer })
    : configuration.boundModelKeys.includes(getModelKey(elementIndex, model));
}

function isModelAddressed({
  node,
  configuration,
  elementIndex,
  model,
  message,
}: ModelRequest): boolean {
  if (message.dst === configuration.address + elementIndex) return true;
  if (message.dst === ALL_NODES_ADDRESS) return elementIndex === 0;
  const listKey = getSubscriptionListKey(elementIndex, model, node.settings);
  return listKey !== null && (configuration.subscriptionLists[listKey] ?? []).includes(message.dst);
}

/** Passes `message` to its model on every element that it addresses. Returns their responses. */
export function dispatchMessage(
  { node, configuration }: MeshStack,
  message: AccessMessage,
  opcode: number,
): ModelResponse[] {
  const handler = HANDLERS_BY_OPCODE.get(opcode) ?? vendorHandler;
  const responses: ModelResponse[] = [];
  node.elements.forEach((element, elementIndex) => {
    if (!hasModel(element, handler.model)) return;
    const request = { node, configuration, elementIndex, model: handler.model, message };
    const payload = isKeyAccepted(request) && isModelAddressed(request) && handler.handle(request);
    if (payload) responses.push({ src: configuration.address + elementIndex, payload });
  });
  return responses;
}
