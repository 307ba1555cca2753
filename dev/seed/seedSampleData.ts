import { readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';

import type { SimulatorControl } from '../simulator/client';
import { type Account, addMember, signIn, TEST_LOGINS } from './accounts';
import { seedEveningSchedule } from './eveningSchedule';
import { UNPROVISIONED_DEVICES } from './networkPlans';
import { GATEWAY_NAMES, pairSampleGateway } from './sampleGateways';
import {
  SAMPLE_CABIN_PLAN,
  SAMPLE_DISTRICT_PLAN,
  SAMPLE_HOUSE_PLAN,
  SCHEDULED_DISTRICT_GROUP_NAMES,
} from './samplePlans';
import { seedHouse } from './seedHouse';
import { seedNetwork } from './seedNetwork';

const SAMPLE_NETWORK_NAMES = [SAMPLE_HOUSE_PLAN, SAMPLE_CABIN_PLAN, SAMPLE_DISTRICT_PLAN].map(
  ({ name }) => name,
);

/** Removes what remains of an earlier seed after its database or its state directory was deleted. */
async function removeSampleData(owner: Account, simulator: SimulatorControl): Promise<void> {
  const { networks } = await owner.api.listNetworks();
  for (const { id, name } of networks) {
    if (SAMPLE_NETWORK_NAMES.includes(name)) await owner.api.deleteNetwork(id);
  }
  for (const { id } of await simulator.listDevices()) await simulator.removeDevice(id);
}

/** Seeds the server and the simulator, unless `stateDirectory` holds this database's seed. */
export async function seedSampleData(
  apiUrl: string,
  simulator: SimulatorControl,
  stateDirectory: string,
): Promise<void> {
  const owner = await signIn(apiUrl, TEST_LOGINS.owner);
  const markerFile = join(stateDirectory, 'seeded-owner-id');
  if ((await readFile(markerFile, { encoding: 'utf8', flag: 'a+' })) === owner.user.id) return;
  await removeSampleData(owner, simulator);

  const house = await seedHouse(owner.api, simulator, SAMPLE_HOUSE_PLAN);
  const cabin = await seedNetwork(owner.api, simulator, SAMPLE_CABIN_PLAN);
  const district = await seedNetwork(owner.api, simulator, SAMPLE_DISTRICT_PLAN);
  await simulator.addDevices(UNPROVISIONED_DEVICES);
  await seedEveningSchedule(owner.api, cabin, 'Every evening', ['Eaves']);
  await seedEveningSchedule(owner.api, district, 'Harbor evenings', SCHEDULED_DISTRICT_GROUP_NAMES);

  const pairing = { serverUrl: apiUrl, stateDirectory };
  await pairSampleGateway(owner.api, cabin.id, { ...pairing, name: GATEWAY_NAMES.cabin });
  await pairSampleGateway(owner.api, district.id, { ...pairing, name: GATEWAY_NAMES.district });

  const member = await signIn(apiUrl, TEST_LOGINS.member);
  const installer = await signIn(apiUrl, TEST_LOGINS.installer);
  for (const { id } of [house, cabin]) await addMember(owner, id, member, 'member');
  for (const { id } of [house, district]) await addMember(owner, id, installer, 'installer');
  await writeFile(markerFile, owner.user.id);
}
