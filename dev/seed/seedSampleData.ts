import { readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';

import type { SimulatorControl } from '../simulator/client';
import { type Account, addMember, signIn, TEST_LOGINS } from './accounts';
import { CABIN_PLAN, HOUSE_PLAN, planDistrict, UNPROVISIONED_DEVICES } from './networkPlans';
import { seedHouse } from './seedHouse';
import { seedNetwork } from './seedNetwork';

const DISTRICT_PLAN = planDistrict(5_000);
const SAMPLE_NETWORK_NAMES = [HOUSE_PLAN, CABIN_PLAN, DISTRICT_PLAN].map(({ name }) => name);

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

  const house = await seedHouse(owner.api, simulator);
  const cabin = await seedNetwork(owner.api, simulator, CABIN_PLAN);
  const district = await seedNetwork(owner.api, simulator, DISTRICT_PLAN);
  await simulator.addDevices(UNPROVISIONED_DEVICES);

  const member = await signIn(apiUrl, TEST_LOGINS.member);
  const installer = await signIn(apiUrl, TEST_LOGINS.installer);
  for (const { id } of [house, cabin]) await addMember(owner, id, member, 'member');
  for (const { id } of [house, district]) await addMember(owner, id, installer, 'installer');
  await writeFile(markerFile, owner.user.id);
}
