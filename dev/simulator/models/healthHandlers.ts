import {
  HealthAttentionGet,
  HealthAttentionSet,
  HealthAttentionSetUnacknowledged,
  HealthAttentionStatus,
  ModelId,
} from '@eavelight/mesh';

import {
  defineHandler,
  defineSetHandlers,
  type MessageHandler,
  type ModelRequest,
} from './messageHandler';

function getAttentionStatus({ node }: ModelRequest): Uint8Array {
  return HealthAttentionStatus.encode({ attention: node.attentionSeconds });
}

export const healthHandlers: MessageHandler[] = [
  defineHandler(ModelId.healthServer, HealthAttentionGet, getAttentionStatus),
  ...defineSetHandlers(
    ModelId.healthServer,
    [HealthAttentionSet, HealthAttentionSetUnacknowledged],
    ({ node }, { attention }) => node.setAttention(attention),
    getAttentionStatus,
  ),
];
