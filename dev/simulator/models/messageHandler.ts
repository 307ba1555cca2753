import type { AccessMessage, MessageType, ModelIdentifier } from '@eavelight/mesh';

import type { NodeConfiguration } from '../node/deviceState';
import type { SimulatedNode } from '../node/simulatedNode';

/** A message that passed the binding and address checks of one model. */
export interface ModelRequest {
  node: SimulatedNode;
  configuration: NodeConfiguration;
  elementIndex: number;
  model: ModelIdentifier;
  message: AccessMessage;
}

export interface MessageHandler {
  model: ModelIdentifier;
  opcode: number;
  /** Returns the access payload of the response, if there is one. */
  handle(request: ModelRequest): Uint8Array | null;
}

type HandleValues<Values> = (request: ModelRequest, values: Values) => Uint8Array | null;

/** A malformed message gets no response. */
export function defineHandler<Values>(
  modelId: number,
  type: MessageType<Values>,
  handleValues: HandleValues<NoInfer<Values>>,
): MessageHandler {
  return {
    model: { modelId },
    opcode: type.opcode,
    handle(request) {
      const values = type.decode(request.message.payload);
      return values === null ? null : handleValues(request, values);
    },
  };
}

/** Declares the acknowledged and the unacknowledged form of a Set. */
export function defineSetHandlers<Values>(
  modelId: number,
  [acknowledgedType, unacknowledgedType]: [MessageType<Values>, MessageType<Values>],
  applyValues: (request: ModelRequest, values: NoInfer<Values>) => void,
  getStatus: HandleValues<NoInfer<Values>>,
): MessageHandler[] {
  return [acknowledgedType, unacknowledgedType].map((type) =>
    defineHandler(modelId, type, (request, values) => {
      applyValues(request, values);
      return type === acknowledgedType ? getStatus(request, values) : null;
    }),
  );
}
