import type { NetworkRecords, Schedule, ScheduleWrite } from '@eavelight/api';

import { memoizeByKey } from '../location/memoizeByKey';
import { getDeviceGroups, getGroupDeviceIds, memoizeByIdentity } from '../records';
import { getAppearanceKey, resolveAction, type ResolvedAction } from './actions';
import {
  createTimeline,
  getScheduleCalendar,
  type ScheduleCalendar,
  type Timeline,
} from './evaluator';
import { computeFingerprint } from './fingerprints';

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
  /** The schedules that name the group or its zone, or that reach every one of its devices. */
  getGroupSet: (groupId: string) => ScheduleSet;
  /** The set of exactly these schedules, which must be in ID order. */
  getSharedSet: (schedules: readonly ResolvedSchedule[]) => ScheduleSet;
}

export function isScheduleActive({ enabled, isRemovalPending }: Schedule): boolean {
  return enabled && !isRemovalPending;
}

function resolveSchedule(records: ScheduleRecords, schedule: Schedule): ResolvedSchedule {
  const action = resolveAction(records, schedule.action);
  const appearanceKey = getAppearanceKey(action);
  return {
    ...schedule,
    ...action,
    fingerprint: computeFingerprint(schedule, appearanceKey, records.network),
    // An effect's palette is spread by position in the schedule's groups.
    actionKey: action.effect ? [appearanceKey, ...schedule.groupIds].join() : appearanceKey,
  };
}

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
  const { groups } = records;
  const schedules = Object.values(records.schedules)
    .filter(isScheduleActive)
    .sort((first, second) => (first.id < second.id ? -1 : 1))
    .map((schedule) => resolveSchedule(records, schedule));
  const indexesByGroupId = indexByGroup(records, schedules);
  const setsByKey = new Map<string, ScheduleSet>();

  function getSharedSet(members: readonly ResolvedSchedule[]): ScheduleSet {
    const key = members.map(({ fingerprint }) => fingerprint).join();
    const set = setsByKey.get(key) ?? {
      schedules: members,
      timeline: createTimeline(members, calendar),
    };
    setsByKey.set(key, set);
    return set;
  }

  const getUnionSet = memoizeByKey((joinedGroupIds: string) => {
    const indexes = new Set(
      joinedGroupIds.split(',').flatMap((id) => indexesByGroupId.get(id) ?? []),
    );
    return getSharedSet(
      [...indexes]
        .sort((first, second) => first - second)
        .flatMap((index) => schedules[index] ?? []),
    );
  });

  const getDeviceSet = memoizeByKey((deviceId: string) =>
    getUnionSet(
      getDeviceGroups({ groups }, deviceId)
        .map(({ id }) => id)
        .join(),
    ),
  );

  const getGroupSet = memoizeByKey((groupId: string) => {
    const group = groups[groupId];
    const [firstSet, ...otherSets] = new Set(
      group ? getGroupDeviceIds({ groups }, group).map(getDeviceSet) : [],
    );
    if (!firstSet) return getUnionSet(groupId);
    return getSharedSet(
      firstSet.schedules.filter((schedule) =>
        otherSets.every((set) => set.schedules.includes(schedule)),
      ),
    );
  });

  return { calendar, getDeviceSet, getGroupSet, getSharedSet };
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

/** The records as they would be after saving `drafts`, for the editor's previews. */
export function applyScheduleDrafts<R extends ScheduleRecords>(
  records: R,
  drafts: readonly ScheduleWrite[],
): R {
  const schedules = { ...records.schedules };
  for (const draft of drafts) {
    schedules[draft.id] = {
      ...draft,
      networkId: records.network.id,
      syncState: 'pending',
      isRemovalPending: false,
    };
  }
  return { ...records, schedules };
}
