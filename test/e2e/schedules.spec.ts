import { randomUUID } from 'node:crypto';

import { DEFAULT_LIGHT_STATE } from '@eavelight/core';

import { type NetworkPlan, seedNetwork } from '../../dev/seed/seedNetwork';
import { createNetwork, selectAllLights } from './support/commissioningPage';
import { createEmail, expect, test } from './support/fixtures';
import { getTopButton, openConnectedNetwork } from './support/navigation';
import {
  closeSheet,
  getScheduleCard,
  openSchedulesTab,
  parseDenverWinterTime,
  selectDate,
  selectOption,
} from './support/schedulesPage';

const PLAN: NetworkPlan = {
  name: 'Front House',
  groups: {
    Roofline: [
      { name: 'Pixel light', type: 'pixel' },
      { name: 'Standard light', type: 'colorWhite' },
    ],
  },
};

test.beforeEach(({ simulator }) => simulator.setTime(parseDenverWinterTime('2027-01-15T12:00')));

test('a season created offline runs in December with the app closed @acceptance-5', async ({
  createInternetLink,
  openPhone,
  owner,
  simulator,
}) => {
  const network = await seedNetwork(owner.api, simulator, PLAN);
  const roofline = network.getGroup('Roofline');
  await owner.api.createScene(network.id, roofline.id, {
    id: randomUUID(),
    name: 'Pine',
    builtIn: false,
    randomized: false,
    state: { ...DEFAULT_LIGHT_STATE, on: true, mode: 'color', r: 0, g: 255, b: 0 },
  });
  const internet = await createInternetLink();
  const page = await openPhone({ email: owner.user.email, internet });
  await openConnectedNetwork(page, PLAN.name);
  internet.setOnline(false);
  await page.reload();
  await expect(page.getByLabel('Switch network: Front House, Local')).toBeVisible();

  await openSchedulesTab(page);
  await getTopButton(page, /^New schedule/).click();
  await page.getByRole('textbox', { name: 'Name' }).fill('Holiday season');
  await getTopButton(page, /^Show: /).click();
  await page.getByRole('radio', { name: 'Scene' }).click();
  await getTopButton(page, 'Pine').click();
  await closeSheet(page, 'Done');
  await page.getByRole('radio', { name: 'Sunset' }).click();
  await expect(page.getByText('+0 min')).toBeVisible();
  await selectOption(page, 'Repeats', 'Seasonal');
  await selectDate(page, 'From', 'November', '15');
  await selectDate(page, 'To', 'January', '10');
  await getTopButton(page, 'Save schedule').click();

  const card = getScheduleCard(page, 'Holiday season');
  await expect(card).toContainText('Nov 15 – Jan 10 · Sunset');
  await expect(card).toContainText('On your lights');
  await page.close();
  expect((await owner.api.getChanges(network.id, {})).schedules).toEqual([]);

  const getOutputsAt = async (localTime: string) => {
    await simulator.setTime(parseDenverWinterTime(localTime));
    return Promise.all(roofline.deviceUuids.map((uuid) => simulator.getOutput(uuid)));
  };
  const [off, pine] = [{ isOn: false }, { isOn: true, color: '#00ff00' }];
  expect(await getOutputsAt('2027-12-15T15:00')).toMatchObject([off, off]);
  expect(await getOutputsAt('2027-12-15T18:00')).toMatchObject([pine, pine]);
  expect(await getOutputsAt('2027-12-15T23:30')).toMatchObject([off, off]);
});

test('an Independence Day schedule lists its next run @acceptance-6', async ({
  openPhone,
  owner,
  simulator,
}) => {
  const network = await seedNetwork(owner.api, simulator, PLAN);
  const page = await openPhone({ email: owner.user.email });
  await openConnectedNetwork(page, PLAN.name);

  await openSchedulesTab(page);
  await getTopButton(page, /^New schedule/).click();
  await selectOption(page, 'Repeats', 'Holiday');
  await selectOption(page, 'Holiday', 'Independence Day');
  await getTopButton(page, 'Use its colors').click();
  await getTopButton(page, 'Save schedule').click();

  const card = getScheduleCard(page, 'Independence Day');
  await expect(card).toContainText('Next: Sun, Jul 4, 8:31 PM');
  await expect(card).toContainText('On your lights');
  await page.close();
  await simulator.setTime(Date.parse('2027-07-04T21:30:00-06:00'));
  const [pixelUuid, standardUuid] = network.getGroup('Roofline').deviceUuids;
  expect(await simulator.getOutput(pixelUuid)).toMatchObject({ isOn: true, mode: 'effect' });
  expect(await simulator.getOutput(standardUuid)).toMatchObject({ isOn: true, mode: 'color' });
});

test('a new account reaches a year of holidays, which resumes after a manual change', async ({
  openPhone,
  simulator,
}) => {
  const lightIds = await simulator.addDevices([{ type: 'pixel' }, { type: 'colorWhite' }]);
  const getPowerStates = () =>
    Promise.all(lightIds.map(async (id) => (await simulator.getOutput(id)).isOn));
  const page = await openPhone({ email: createEmail() });
  await page.context().grantPermissions(['geolocation']);
  await page.context().setGeolocation({ latitude: 39.7392, longitude: -104.9903 });
  await simulator.setTime(parseDenverWinterTime('2027-01-15T19:00'));
  await createNetwork(page, 'Front House');
  await getTopButton(page, 'Add your first light').click();
  await selectAllLights(page, 2);
  await getTopButton(page, 'Add 2 lights').click();
  await expect(page.getByText('Your 2 lights are ready')).toBeVisible();

  await getTopButton(page, 'Put your lights on a schedule').click();
  await getTopButton(page, /^Holidays all year/).click();
  await getTopButton(page, 'Use my location').click();
  await page.getByRole('switch', { name: 'All other evenings too' }).click();
  await expect(page.getByText('First run: now, until 11:00 PM')).toBeVisible();
  await getTopButton(page, 'Schedule 8 holidays').click();
  await expect(getScheduleCard(page, 'Every evening')).toContainText('On your lights');
  await expect.poll(getPowerStates).toEqual([true, true]);

  await page.getByRole('tab', { name: 'Home' }).click();
  await page.getByRole('switch', { name: /Roofline/ }).click();
  await expect.poll(getPowerStates).toEqual([false, false]);
  await getTopButton(page, 'Resume schedule').click();
  await expect.poll(getPowerStates).toEqual([true, true]);
  await expect(getTopButton(page, 'Resume schedule')).toBeHidden();
  await expect(getTopButton(page, 'Every evening until 11:00 PM')).toBeVisible();
});
