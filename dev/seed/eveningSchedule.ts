import { randomUUID } from 'node:crypto';

import { type ApiClient, createEmptyRecords } from '@eavelight/api';
import { buildEveryEveningSchedule } from '@eavelight/core';

import type { SeededNetwork } from './seedNetwork';

export async function seedEveningSchedule(
  api: ApiClient,
  network: SeededNetwork,
  scheduleName: string,
  groupNames: string[],
): Promise<void> {
  const records = createEmptyRecords(await api.getNetwork(network.id));
  const schedule = buildEveryEveningSchedule(records, scheduleName, {
    createId: randomUUID,
    now: Date.now(),
    groupIds: groupNames.map((name) => network.getGroup(name).id),
  });
  await api.saveSchedules(network.id, { schedules: [schedule] });
}
