import { SchedulerAction, type SchedulerRegisterEntry, SchedulerWildcard } from '@eavelight/mesh';
import { millisecondsInDay } from 'date-fns/constants';

import type { SeededRandom } from '../environment/seededRandom';
import type { SimulatedNode } from '../node/simulatedNode';
import type { TimedAction } from '../vendorModel';

const SEARCH_DAY_COUNT = 400;

/** The interval of each repeating value of the minute and second fields. */
const SEXAGESIMAL_STEPS: Record<number, number> = { 0x3c: 1, 0x3d: 15, 0x3e: 20 };
const HOUR_STEPS: Record<number, number> = { [SchedulerWildcard.hour]: 1 };

/** A `value` of `valueCount` or more repeats at its entry in `steps`, or else is random. */
function expandField(
  value: number,
  valueCount: number,
  steps: Record<number, number>,
  random: SeededRandom,
): number[] {
  if (value < valueCount) return [value];
  const step = steps[value];
  if (step === undefined) return [random.getInteger(0, valueCount - 1)];
  return Array.from({ length: valueCount / step }, (_, index) => index * step);
}

function listSecondsOfDay(entry: SchedulerRegisterEntry, random: SeededRandom): number[] {
  return expandField(entry.hour, 24, HOUR_STEPS, random)
    .flatMap((hour) =>
      expandField(entry.minute, 60, SEXAGESIMAL_STEPS, random).map((minute) => hour * 60 + minute),
    )
    .flatMap((minute) =>
      expandField(entry.second, 60, SEXAGESIMAL_STEPS, random).map(
        (second) => minute * 60 + second,
      ),
    );
}

/** The UTC fields of `date` hold the local date. */
function matchesDate(entry: SchedulerRegisterEntry, date: Date): boolean {
  const weekdayIndex = (date.getUTCDay() + 6) % 7;
  return (
    (entry.year === SchedulerWildcard.year || entry.year === date.getUTCFullYear() % 100) &&
    (entry.month & (1 << date.getUTCMonth())) !== 0 &&
    (entry.day === SchedulerWildcard.day || entry.day === date.getUTCDate()) &&
    (entry.dayOfWeek & (1 << weekdayIndex)) !== 0
  );
}

function runEntry({ light }: SimulatedNode, entry: SchedulerRegisterEntry): void {
  if (entry.action === SchedulerAction.recallScene) light.recallScene(entry.sceneNumber, entry);
  if (entry.action === SchedulerAction.turnOn) light.setOn(true, entry);
  if (entry.action === SchedulerAction.turnOff) light.setOn(false, entry);
}

function getActionsAtOffset(
  node: SimulatedNode,
  entries: readonly SchedulerRegisterEntry[],
  startTime: number,
  endTime: number,
  utcOffsetMinutes: number,
): TimedAction[] {
  const offsetMs = utcOffsetMinutes * 60_000;
  const actions: TimedAction[] = [];
  const firstDay = Math.floor((startTime + offsetMs) / millisecondsInDay) * millisecondsInDay;
  for (let day = firstDay; day <= endTime + offsetMs; day += millisecondsInDay) {
    const date = new Date(day);
    for (const entry of entries.filter((entry) => matchesDate(entry, date))) {
      for (const second of listSecondsOfDay(entry, node.environment.random)) {
        actions.push({ time: day + second * 1000 - offsetMs, run: () => runEntry(node, entry) });
      }
    }
  }
  return actions.filter(({ time }) => time > startTime && time <= endTime);
}

function getEntryActions(
  node: SimulatedNode,
  entries: readonly SchedulerRegisterEntry[],
  startTime: number,
  endTime: number,
): TimedAction[] {
  if (entries.length === 0) return [];
  const { utcOffsetMinutes, zoneChange } = node.state.time;
  if (!zoneChange) return getActionsAtOffset(node, entries, startTime, endTime, utcOffsetMinutes);
  const boundary = Math.min(endTime, Math.max(startTime, zoneChange.time - 1));
  return [
    ...getActionsAtOffset(node, entries, startTime, boundary, utcOffsetMinutes),
    ...getActionsAtOffset(node, entries, boundary, endTime, zoneChange.utcOffsetMinutes),
  ];
}

export function findEntry(node: SimulatedNode, index: number): SchedulerRegisterEntry | undefined {
  return node.state.schedulerEntries.find((entry) => entry.index === index);
}

/** Returns undefined if the entry at `index` does not run within `SEARCH_DAY_COUNT` days. */
export function findNextRunTime(node: SimulatedNode, index: number): number | undefined {
  const entry = findEntry(node, index);
  const now = node.clock.getTime();
  for (let dayCount = 0; entry && now !== null && dayCount < SEARCH_DAY_COUNT; dayCount++) {
    const startTime = now + dayCount * millisecondsInDay;
    const [action] = getEntryActions(node, [entry], startTime, startTime + millisecondsInDay);
    if (action) return action.time;
  }
  return undefined;
}

/** The firmware reads the action when the timer expires, and takes `none` for On. */
function runStaleTimer(node: SimulatedNode, index: number): void {
  const entry = findEntry(node, index);
  if (entry) runEntry(node, entry);
  else node.light.setOn(true);
}

/** Returns the actions of the Scheduler Server in (`startTime`, `endTime`], in order. */
export function getSchedulerActions(
  node: SimulatedNode,
  startTime: number,
  endTime: number,
): TimedAction[] {
  const staleActions = [...node.clock.staleTimers]
    .map(([index, time]) => ({ time, run: () => runStaleTimer(node, index) }))
    .filter(({ time }) => time > startTime && time <= endTime);
  return [
    ...getEntryActions(node, node.state.schedulerEntries, startTime, endTime),
    ...staleActions,
  ].sort((first, second) => first.time - second.time);
}
