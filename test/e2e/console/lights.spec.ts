import { CABIN_PLAN } from '../../../dev/seed/networkPlans';
import { seedHouse } from '../../../dev/seed/seedHouse';
import { seedNetwork } from '../../../dev/seed/seedNetwork';
import { buildSceneCreate } from '../../factories';
import { downloadRecords } from '../../support/downloadRecords';
import {
  chooseOption,
  clickButton,
  expect,
  getCheckbox,
  getRow,
  getRows,
  test,
} from '../support/consoleFixtures';

test('a color reaches groups across networks, with a result for each and a retry', async ({
  page,
  owner,
  plaza,
  simulator,
  startGateway,
  openConsole,
}) => {
  const cabin = await seedNetwork(owner.api, simulator, CABIN_PLAN);
  const getColor = async (uuid: string) => (await simulator.getOutput(uuid)).color;
  await startGateway(plaza.id);
  await openConsole('lights');
  await getCheckbox(page, 'Arches, Plaza').check();
  await getCheckbox(page, 'Dock, Lake Cabin').check();

  await page.getByLabel('Hex').fill(' f00 ');
  await clickButton(page, 'Apply to 2 groups');

  await expect(getRow(page, 'Arches, Plaza')).toHaveText(/Color #FF0000 · 100%Sent$/);
  await expect(getRow(page, 'Dock, Lake Cabin')).toContainText('This network has no gateway.');
  await expect.poll(() => getColor(plaza.getGroup('Arches').deviceUuids[11])).toBe('#ff0000');
  expect(await getColor(plaza.getGroup('Paths').deviceUuids[0])).not.toBe('#ff0000');

  await clickButton(page, 'Show only those');
  await expect(getRows(page, 'Groups')).toHaveText([/^Dock/]);
  await startGateway(cabin.id);
  await clickButton(page, 'Try those again');

  await expect(page.getByText('2 of 2 done')).toBeVisible();
  await expect.poll(() => getColor(cabin.getGroup('Dock').deviceUuids[0])).toBe('#ff0000');
});

test('white and off reach every light of a network', async ({
  page,
  plaza,
  simulator,
  startGateway,
  openConsole,
}) => {
  const getOutputs = () =>
    Promise.all(
      ['Arches', 'Paths'].map((name) => simulator.getOutput(plaza.getGroup(name).deviceUuids[0])),
    );
  await startGateway(plaza.id);
  await openConsole('lights');
  await expect(getRow(page, 'Paths, Plaza')).toBeVisible();
  await getCheckbox(page, 'Select all matches').check();

  await chooseOption(page, 'White');
  await clickButton(page, 'Daylight');
  await clickButton(page, 'Apply to 3 groups');
  await expect(getRow(page, 'Paths, Plaza')).toContainText('Sent with all lights');
  await expect.poll(getOutputs).toMatchObject([
    { isOn: true, kelvin: 5000 },
    { isOn: true, kelvin: 5000 },
  ]);

  await chooseOption(page, 'Off');
  await clickButton(page, 'Apply to 3 groups');
  await expect.poll(getOutputs).toMatchObject([{ isOn: false }, { isOn: false }]);
});

test('a custom effect plays in a network that did not have it', async ({
  page,
  owner,
  plaza,
  simulator,
  startGateway,
  openConsole,
}) => {
  const house = await seedHouse(owner.api, simulator);
  await startGateway(plaza.id);
  await openConsole(`networks/${house.id}/effects`);

  await page.getByRole('link', { name: 'Play Pool Party' }).click();
  await getCheckbox(page, 'Paths, Plaza').check();
  await clickButton(page, 'Apply to 1 group');

  await expect(getRow(page, 'Paths, Plaza')).toHaveText(/Pool Party · 100%Sent$/);
  await expect
    .poll(() => simulator.getOutput(plaza.getGroup('Paths').deviceUuids[0]))
    .toMatchObject({ mode: 'effect' });
});

test('copying effects to a network twice adds them once', async ({
  page,
  owner,
  plaza,
  simulator,
  openConsole,
}) => {
  const house = await seedHouse(owner.api, simulator);
  await openConsole(`networks/${house.id}/effects`);
  await clickButton(page, 'Copy all to other networks');
  await getCheckbox(page, 'Plaza').check();

  await clickButton(page, 'Copy to 1 network');
  await expect(getRow(page, 'Plaza')).toContainText('Copied 2 effects');
  await clickButton(page, 'Copy to 1 network');

  await expect(getRow(page, 'Plaza')).toContainText('Already there');
  expect((await owner.api.listEffects(plaza.id)).effects).toHaveLength(2);
});

test('an effect becomes a scene of each group that has room', async ({
  page,
  owner,
  plaza,
  simulator,
  openConsole,
}) => {
  const house = await seedHouse(owner.api, simulator);
  for (const name of ['Fourth', 'Fifth'])
    await owner.api.createScene(plaza.id, plaza.getGroup('Arches').id, buildSceneCreate({ name }));
  await openConsole(`networks/${house.id}/effects`);
  await clickButton(page, 'Copy to groups: Pool Party');
  await getCheckbox(page, 'Arches, Plaza').check();
  await getCheckbox(page, 'Paths, Plaza').check();

  await clickButton(page, 'Copy to 2 groups');

  await expect(getRow(page, 'Arches, Plaza')).toContainText('The group already holds 5 scenes.');
  await expect(getRow(page, 'Paths, Plaza')).toContainText('Saved as a scene');
  const { scenes, effects } = await downloadRecords(owner.api, plaza.id);
  expect(Object.values(scenes).filter(({ name }) => name === 'Pool Party')).toMatchObject([
    { groupId: plaza.getGroup('Paths').id, state: { effectId: Object.keys(effects)[0] } },
  ]);
});
