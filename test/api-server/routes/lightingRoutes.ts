import type { EffectWrite } from '@eavelight/api';
import { getGroupScenes, LIMITS } from '@eavelight/core';

import { isEffectNewer } from '../../../app/src/sync/edits/apply/effectEdits';
import { RouteError } from '../errors';
import type { HostedNetwork } from '../hostedNetwork';
import { foldName } from '../names';
import type { RouteTable } from '../routeTable';
import { recordActivity } from './activityRoutes';

function checkEffectPrecedence(hosted: HostedNetwork, effect: EffectWrite): void {
  hosted.checkNotDeleted('effects', effect.id);
  const currentEffect = hosted.records.effects[effect.id];
  if (currentEffect && isEffectNewer(currentEffect, effect)) {
    throw new RouteError('effect_conflict', { currentEffect });
  }
}

function checkScheduleNotDeleted(hosted: HostedNetwork, scheduleId: string): void {
  hosted.checkNotDeleted('schedules', scheduleId);
  if (hosted.records.schedules[scheduleId]?.isRemovalPending)
    throw new RouteError('record_deleted');
}

/** Returns `requestedName`, with the lowest unused number from 2 if another group has that name. */
function chooseDistinctName(hosted: HostedNetwork, groupId: string, requestedName: string): string {
  const otherGroups = Object.values(hosted.records.groups).filter(({ id }) => id !== groupId);
  const usedKeys = new Set(otherGroups.map(({ name }) => foldName(name)));
  let name = requestedName;
  for (let number = 2; usedKeys.has(foldName(name)); number++) {
    const suffix = ` ${number}`;
    name = requestedName.slice(0, LIMITS.nameLength - suffix.length).trimEnd() + suffix;
  }
  return name;
}

function addGroupRoutes(table: RouteTable): void {
  table.addNetworkRoute('get', '/groups', 'control', ({ hosted }) => ({
    groups: Object.values(hosted.records.groups),
    fanIds: Object.values(hosted.records.devices)
      .filter(({ kind }) => kind === 'fan')
      .map(({ id }) => id),
  }));
  table.addNetworkRoute('post', '/groups', 'commission', ({ hosted, readBody, user }) => {
    const { meshGroupAddress = hosted.nextAddresses.group++, ...group } = readBody('GroupCreate');
    hosted.checkNotDeleted('groups', group.id);
    const isAddressUsed = Object.values(hosted.records.groups).some(
      (other) => other.id !== group.id && other.meshGroupAddress === meshGroupAddress,
    );
    if (isAddressUsed) throw new RouteError('address_conflict');
    const name = chooseDistinctName(hosted, group.id, group.name);
    hosted.applyEdit({ kind: 'createGroup', group: { ...group, name, meshGroupAddress } });
    recordActivity({ hosted, user }, 'groupCreated', name);
  });
  table.addNetworkRoute(
    'patch',
    '/groups/:id',
    'commission',
    ({ getParameter, hosted, readBody }) => {
      const groupId = getParameter('id');
      hosted.checkExists('groups', groupId);
      const changes = readBody('GroupUpdate');
      changes.name &&= chooseDistinctName(hosted, groupId, changes.name);
      hosted.applyEdit({ kind: 'updateGroup', groupId, changes });
    },
  );
  table.addNetworkRoute('patch', '/groups', 'commission', ({ hosted, readBody }) => {
    const { groups } = readBody('GroupMembershipUpdate');
    for (const { id } of groups) hosted.checkKnown('groups', id);
    hosted.applyEdit({ kind: 'updateGroups', groups });
  });
  table.addNetworkRoute('delete', '/groups/:id', 'commission', ({ getParameter, hosted }) => {
    hosted.checkKnown('groups', getParameter('id'));
    hosted.applyEdit({ kind: 'deleteGroup', groupId: getParameter('id') });
  });
}

function addSceneRoutes(table: RouteTable): void {
  table.addNetworkRoute(
    'post',
    '/groups/:id/scenes',
    'control',
    ({ getParameter, hosted, readBody }) => {
      const groupId = getParameter('id');
      const scene = readBody('SceneCreate');
      hosted.checkExists('groups', groupId);
      hosted.checkNotDeleted('scenes', scene.id);
      const others = getGroupScenes(hosted.records.scenes, groupId).filter(
        ({ id }) => id !== scene.id,
      );
      if (others.length >= LIMITS.scenesPerGroup) throw new RouteError('scene_limit');
      hosted.applyEdit({ kind: 'createScene', groupId, scene });
    },
  );
  table.addNetworkRoute(
    'put',
    '/groups/:id/scene-order',
    'control',
    ({ getParameter, hosted, readBody }) => {
      const groupId = getParameter('id');
      hosted.checkExists('groups', groupId);
      hosted.applyEdit({ kind: 'reorderScenes', groupId, ...readBody('SceneOrder') });
    },
  );
  table.addNetworkRoute('patch', '/scenes/:id', 'control', ({ getParameter, hosted, readBody }) => {
    const sceneId = getParameter('id');
    hosted.checkExists('scenes', sceneId);
    hosted.applyEdit({ kind: 'updateScene', sceneId, changes: readBody('SceneUpdate') });
  });
  table.addNetworkRoute('delete', '/scenes/:id', 'control', ({ getParameter, hosted }) => {
    hosted.checkKnown('scenes', getParameter('id'));
    hosted.applyEdit({ kind: 'deleteScene', sceneId: getParameter('id') });
  });
}

function addEffectRoutes(table: RouteTable): void {
  table.addNetworkRoute('get', '/effects', 'control', ({ hosted }) => ({
    effects: Object.values(hosted.records.effects),
  }));
  table.addNetworkRoute('put', '/effects', 'control', ({ hosted, readBody }) => {
    const { effects } = readBody('EffectWriteBatch');
    for (const effect of effects) checkEffectPrecedence(hosted, effect);
    for (const effect of effects) hosted.applyEdit({ kind: 'saveEffect', effect });
  });
  table.addNetworkRoute('delete', '/effects/:id', 'control', ({ getParameter, hosted }) => {
    hosted.checkKnown('effects', getParameter('id'));
    hosted.applyEdit({ kind: 'deleteEffect', effectId: getParameter('id') });
  });
}

function addScheduleRoutes(table: RouteTable): void {
  table.addNetworkRoute('get', '/schedules', 'control', ({ hosted }) => ({
    schedules: Object.values(hosted.records.schedules),
  }));
  table.addNetworkRoute('put', '/schedules', 'control', ({ hosted, readBody }) => {
    const { schedules } = readBody('ScheduleWriteBatch');
    for (const { id, groupIds } of schedules) {
      checkScheduleNotDeleted(hosted, id);
      for (const groupId of groupIds) hosted.checkKnown('groups', groupId);
    }
    hosted.applyEdit({ kind: 'saveSchedules', schedules });
  });
  table.addNetworkRoute(
    'patch',
    '/schedules/:id',
    'control',
    ({ getParameter, hosted, readBody }) => {
      const scheduleId = getParameter('id');
      hosted.checkKnown('schedules', scheduleId);
      checkScheduleNotDeleted(hosted, scheduleId);
      hosted.applyEdit({ kind: 'updateSchedule', scheduleId, changes: readBody('ScheduleUpdate') });
    },
  );
  table.addNetworkRoute('delete', '/schedules/:id', 'control', ({ getParameter, hosted }) => {
    hosted.checkKnown('schedules', getParameter('id'));
    hosted.applyEdit({ kind: 'deleteSchedule', scheduleId: getParameter('id') });
  });
  table.addNetworkRoute('post', '/schedules/sync-states', 'control', ({ hosted, readBody }) =>
    hosted.applyEdit({ kind: 'reportScheduleSync', report: readBody('ScheduleSyncReport') }),
  );
}

export function addLightingRoutes(table: RouteTable): void {
  addGroupRoutes(table);
  addSceneRoutes(table);
  addEffectRoutes(table);
  addScheduleRoutes(table);
}
