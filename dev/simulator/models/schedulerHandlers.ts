import {
  ModelId,
  SchedulerAction,
  SchedulerActionGet,
  SchedulerActionSet,
  SchedulerActionSetUnacknowledged,
  SchedulerActionStatus,
  SchedulerGet,
  type SchedulerRegisterEntry,
  SchedulerStatus,
} from '@eavelight/mesh';

import {
  defineHandler,
  defineSetHandlers,
  type MessageHandler,
  type ModelRequest,
} from './messageHandler';

function getActionStatus({ node }: ModelRequest, { index }: { index: number }): Uint8Array {
  return SchedulerActionStatus.encode(
    node.state.schedulerEntries.find((entry) => entry.index === index) ?? { index },
  );
}

function setEntry({ node }: ModelRequest, entry: SchedulerRegisterEntry): void {
  const entries = node.state.schedulerEntries.filter(({ index }) => index !== entry.index);
  if (entry.action !== SchedulerAction.none) entries.push(entry);
  node.state.schedulerEntries = entries.sort((first, second) => first.index - second.index);
  node.clock.invalidatePlan();
}

export const schedulerHandlers: MessageHandler[] = [
  defineHandler(ModelId.schedulerServer, SchedulerGet, ({ node }) =>
    SchedulerStatus.encode({
      schedules: node.state.schedulerEntries.reduce((mask, { index }) => mask | (1 << index), 0),
    }),
  ),
  defineHandler(ModelId.schedulerServer, SchedulerActionGet, getActionStatus),
  ...defineSetHandlers(
    ModelId.schedulerSetupServer,
    [SchedulerActionSet, SchedulerActionSetUnacknowledged],
    setEntry,
    (_request, entry) => SchedulerActionStatus.encode(entry),
  ),
];
