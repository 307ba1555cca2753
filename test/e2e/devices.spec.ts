import { randomUUID } from 'node:crypto';

import { buildEveryEveningSchedule } from '@eavelight/core';

import { planDevices, planDistrict } from '../../dev/seed/networkPlans';
import { seedNetwork } from '../../dev/seed/seedNetwork';
import { downloadRecords } from '../support/downloadRecords';
import { expect, test } from './support/fixtures';
import { getTopButton, openConnectedNetwork } from './support/navigation';
import { parseDenverWinterTime } from './support/schedulesPage';

test('a replacement takes the name, groups, position and schedule of a failed light', async ({
  owner,
  simulator,
  openPhone,
}) => {
  await simulator.setTime(parseDenverWinterTime('2027-01-15T12:00'));
  const [first, second, third] = planDevices('Roofline', 3, 'pixel');
  const network = await seedNetwork(owner.api, simulator, {
    name: 'Front House',
    groups: { Roofline: [first, { ...second, state: 'offline' }, third] },
  });
  const roofline = network.getGroup('Roofline');
  const getRecords = () => downloadRecords(owner.api, network.id);
  const schedule = buildEveryEveningSchedule(await getRecords(), 'Every evening', {
    createId: randomUUID,
    now: Date.now(),
    groupIds: [roofline.id],
  });
  await owner.api.saveSchedules(network.id, { schedules: [schedule] });
  const replacementUuid = await simulator.addDevice({ type: 'pixel', name: 'Spare' });
  const phone = await openPhone({ email: owner.user.email });
  await openConnectedNetwork(phone, network.name);

  await getTopButton(phone, 'Review').click();
  await getTopButton(phone, /^Roofline 2/).click();
  await getTopButton(phone, /^Replace device/).click();
  await phone.getByRole('radio', { name: 'Spare' }).click();
  await getTopButton(phone, 'Replace').click();
  await getTopButton(phone, 'Remove anyway').click();
  await getTopButton(phone, 'Remove without a reset').click();
  await getTopButton(phone, 'Done').click();

  await expect(phone.getByRole('heading', { name: 'Roofline 2' })).toBeVisible();
  await expect(phone.getByText('Position 2 of 3')).toBeVisible();
  await expect
    .poll(async () => Object.keys((await getRecords()).devices))
    .not.toContain(roofline.deviceIds[1]);
  const { devices, groups } = await getRecords();
  const replacement = devices[groups[roofline.id].deviceIds[1]];
  expect(replacement).toMatchObject({ uuid: replacementUuid, name: 'Roofline 2' });

  await expect
    .poll(async () => (await getRecords()).configurations[replacement.id].scheduleValidUntil)
    .not.toBeNull();
  await phone.close();
  expect(await simulator.getOutput(replacementUuid)).toMatchObject({ isOn: false });
  await simulator.setTime(parseDenverWinterTime('2027-01-15T19:00'));
  expect(await simulator.getOutput(replacementUuid)).toMatchObject({ isOn: true });
});

test('a site manager regroups the failed devices among 5,000', async ({
  owner,
  simulator,
  openPhone,
}) => {
  const plan = planDistrict(5_000);
  const failedNames = Object.values(plan.groups)
    .flat()
    .filter(({ state }) => state === 'failed')
    .map(({ name }) => name);
  const network = await seedNetwork(owner.api, simulator, plan);
  await simulator.updateCentral('Phone', { isInRange: false });
  const phone = await openPhone({ email: owner.user.email });
  await phone.getByRole('button', { name: network.name }).click();

  await getTopButton(phone, 'Review').click();
  await getTopButton(phone, `Setup failed · ${failedNames.length}`).click();
  await getTopButton(phone, 'Select').click();
  await getTopButton(phone, `Select all ${failedNames.length}`).click();
  await getTopButton(phone, 'Move to a group').click();
  await phone.getByRole('textbox', { name: 'Group' }).fill('To repair');
  await getTopButton(phone, 'Move').click();

  await expect(phone.getByText('Setup failed · To repair').first()).toBeVisible();
  await expect
    .poll(async () => {
      const { devices, groups } = await downloadRecords(owner.api, network.id);
      return Object.values(groups).flatMap(({ name, deviceIds }) =>
        deviceIds.filter((id) => failedNames.includes(devices[id].name)).map(() => name),
      );
    })
    .toEqual(failedNames.map(() => 'To repair'));
});
