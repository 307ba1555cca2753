import type { Device, Group, NetworkRecords, Schedule, ScheduleWrite } from '@eavelight/api';

import {
  getDeviceGroups,
  getGroupMemberships,
  groupByMembership,
  memoizeByIdentity,
  memoizeByKey,
} from '../records';
import { getAppearanceKey, resolveAction, type ResolvedAction } from './actions';
import {
  createTimeline,
  getScheduleCalendar,
  type ScheduleCalendar,
  type Timeline,
} from './evaluator';
import { computeDigest, computeFingerprint } from './fingerprints';

export type ScheduleRecords = Pick<
  NetworkRecords,
  'network' | 'groups' | 'scenes' | 'effects' | 'schedules'
>;

export interface ResolvedSchedule extends Schedule, ResolvedAction {
  fingerprint: string;
  /** Equal for schedules that give each device the same state, and null for off. */
  actionKey: string | null;
}

/** Schedules that are evaluated together. All devices with the same schedules share one object. */
export interface ScheduleSet {
  /** In ID order. */
  schedules: readonly ResolvedSchedule[];
  timeline: Timeline<ResolvedSchedule>;
}

/** The enabled schedules of a network, assigned to its devices and groups. */
export interface SchedulePlan {
  calendar: ScheduleCalendar;
  getDeviceSet: (deviceId: string) => ScheduleSet;
  /** The distinct sets of `devices`. */
  getDeviceSets: (devices: readonly Device[]) => readonly ScheduleSet[];
  /** The distinct sets of the devices in a group or zone. */
  getMemberSets: (groupId: string) => readonly ScheduleSet[];
  /** The schedules that name the group or its zone, or that reach every one of its devices. */
  getGroupSet: (groupId: string) => ScheduleSet;
  /** The set of exactly these schedules, which must be in ID order. */
  getSharedSet: (schedules: readonly ResolvedSchedule[]) => ScheduleSet;
}

export function isScheduleActive({ enabled, isRemovalPending }: Schedule): boolean {
  return enabled && !isRemovalPending;
}

const getResolutionCache = memoizeByIdentity(
  (_calendar: ScheduleCalendar) => new WeakMap<Schedule, ResolvedSchedule>(),
);

/** Keeps its identity until the schedule, its scene, its effect or the location changes. */
function resolveSchedule(
  records: ScheduleRecords,
  calendar: ScheduleCalendar,
  schedule: Schedule,
): ResolvedSchedule {
  const action = resolveAction(records, schedule.action);
  const cache = getResolutionCache(calendar);
  const cached = cache.get(schedule);
  if (cached?.scene === action.scene && cached.effect === action.effect) return cached;
  const appearanceKey = getAppearanceKey(action);
  const resolved = {
    ...schedule,
    ...action,
    fingerprint: computeFingerprint(schedule, appearanceKey, records.network),
    // An effect's palette is spread by position in the schedule's groups.
    actionKey: action.effect
      ? `${appearanceKey},${computeDigest(schedule.groupIds)}`
      : appearanceKey,
  };
  cache.set(schedule, resolved);
  return resolved;
}

/** A node of a trie whose edges are schedules. */
interface SetNode {
  set?: ScheduleSet;
  getChild: (schedule: ResolvedSchedule) => SetNode;
}

function createSetNode(): SetNode {
  return { getChild: memoizeByIdentity(createSetNode) };
}

/** Plans share their sets, so an edit discards only the timelines and tables that it affects. */
const getRootSetNode = memoizeByIdentity<ScheduleCalendar, SetNode>(createSetNode);

/** Maps each group and zone to the indexes of the schedules that name it or a zone containing it. */
function indexByGroup(
  { groups }: ScheduleRecords,
  schedules: readonly Schedule[],
): Map<string, number[]> {
  const indexesByGroupId = new Map<string, number[]>();
  schedules.forEach(({ groupIds }, index) => {
    for (const groupId of groupIds.flatMap((id) => [id, ...(groups[id]?.groupIds ?? [])])) {
      const indexes = indexesByGroupId.get(groupId);
      if (indexes) indexes.push(index);
      else indexesByGroupId.set(groupId, [index]);
    }
  });
  return indexesByGroupId;
}

function createPlan(records: ScheduleRecords, calendar: ScheduleCalendar): SchedulePlan {
  const schedules = Object.values(records.schedules)
    .filter(isScheduleActive)
    .sort((first, second) => (first.id < second.id ? -1 : 1))
    .map((schedule) => resolveSchedule(records, calendar, schedule));
  const indexesByGroupId = indexByGroup(records, schedules);

  function getSharedSet(members: readonly ResolvedSchedule[]): ScheduleSet {
    const node = members.reduce(
      (parent, member) => parent.getChild(member),
      getRootSetNode(calendar),
    );
    return (node.set ??= { schedules: members, timeline: createTimeline(members, calendar) });
  }

  const getUnionSet = memoizeByIdentity((unitedGroups: readonly Pick<Group, 'id'>[]) => {
    const indexes = new Set(unitedGroups.flatMap(({ id }) => indexesByGroupId.get(id) ?? []));
    return getSharedSet(
      [...indexes]
        .sort((first, second) => first - second)
        .flatMap((index) => schedules[index] ?? []),
    );
  });

  const getDeviceSet = (deviceId: string): ScheduleSet =>
    getUnionSet(getDeviceGroups(records, deviceId));

  const getDeviceSets = memoizeByIdentity((devices: readonly Device[]) => [
    ...new Set(Array.from(groupByMembership(records, devices).keys(), getUnionSet)),
  ]);

  const getMemberSets = memoizeByKey((groupId: string) => [
    ...new Set(getGroupMemberships(records, groupId).map(getUnionSet)),
  ]);

  const getGroupSet = memoizeByKey((groupId: string) => {
    const [firstSet, ...otherSets] = getMemberSets(groupId);
    if (!firstSet) return getUnionSet([{ id: groupId }]);
    if (otherSets.length === 0) return firstSet;
    return getSharedSet(
      firstSet.schedules.filter((schedule) =>
        otherSets.every((set) => set.schedules.includes(schedule)),
      ),
    );
  });

  return { calendar, getDeviceSet, getDeviceSets, getMemberSets, getGroupSet, getSharedSet };
}

interface PlanCache {
  inputs: readonly object[];
  plan: SchedulePlan | null;
}

const getPlanCache = memoizeByIdentity((_schedules: ScheduleRecords['schedules']): PlanCache => ({
  inputs: [],
  plan: null,
}));

/** Keeps its identity until the schedules, groups, scenes, effects or location change. */
export function getSchedulePlan(records: ScheduleRecords): SchedulePlan {
  const calendar = getScheduleCalendar(records.network);
  const inputs = [calendar, records.groups, records.scenes, records.effects];
  const cache = getPlanCache(records.schedules);
  if (!cache.plan || inputs.some((input, index) => input !== cache.inputs[index])) {
    cache.inputs = inputs;
    cache.plan = createPlan(records, calendar);
  }
  return cache.plan;
}

const convertDraft = memoizeByIdentity((draft: ScheduleWrite) =>
  memoizeByKey((networkId: string): Schedule => ({
    ...draft,
    networkId,
    syncState: 'pending',
    isRemovalPending: false,
  })),
);

/** The records as they would be after saving `drafts`, for the editor's previews. */
export function applyScheduleDrafts<R extends ScheduleRecords>(
  records: R,
  drafts: readonly ScheduleWrite[],
): R {
  const schedules = { ...records.schedules };
  for (const draft of drafts) schedules[draft.id] = convertDraft(draft)(records.network.id);
  return { ...records, schedules };
}
