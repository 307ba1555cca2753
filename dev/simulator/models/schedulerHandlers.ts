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
import { findEntry, findNextRunTime } from './schedulerActions';

function getActionStatus({ node }: ModelRequest, { index }: { index: number }): Uint8Array {
  return SchedulerActionStatus.encode(findEntry(node, index) ?? { index });
}

function replaceEntry({ node }: ModelRequest, entry: SchedulerRegisterEntry): void {
  const entries = node.state.schedulerEntries.filter(({ index }) => index !== entry.index);
  if (entry.action !== SchedulerAction.none) entries.push(entry);
  node.state.schedulerEntries = entries.sort((first, second) => first.index - second.index);
  node.clock.invalidatePlan();
}

function setEntry(request: ModelRequest, entry: SchedulerRegisterEntry): void {
  const { node } = request;
  if (!node.settings.keepsSchedulerTimers) return replaceEntry(request, entry);
  const previousRunTime = findNextRunTime(node, entry.index);
  replaceEntry(request, entry);
  if (findNextRunTime(node, entry.index)) node.clock.staleTimers.delete(entry.index);
  else if (previousRunTime) node.clock.staleTimers.set(entry.index, previousRunTime);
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
