import { planDevices } from '../../dev/seed/networkPlans';
import { seedNetwork } from '../../dev/seed/seedNetwork';
import { openEffectsTab, saveCurrentScene } from './support/effectsPage';
import { expect, test } from './support/fixtures';
import { getTopButton, openConnectedNetwork } from './support/navigation';

const PLAN = { name: 'Front House', groups: { Roofline: planDevices('Eave', 2, 'pixel') } };

test('a sixth scene shows the replace prompt @acceptance-4', async ({
  owner,
  simulator,
  openPhone,
}) => {
  const network = await seedNetwork(owner.api, simulator, PLAN);
  const [lightId] = network.getGroup('Roofline').deviceUuids;
  const getSceneCount = async () => (await owner.api.getChanges(network.id, {})).scenes.length;
  const page = await openPhone({ email: owner.user.email });
  await openConnectedNetwork(page, PLAN.name);
  await page.getByText('Roofline', { exact: true }).last().click();
  await getTopButton(page, 'Warm White').click();
  await expect.poll(() => simulator.getOutput(lightId)).toMatchObject({ isOn: true, kelvin: 2400 });
  await saveCurrentScene(page, 'Fourth');
  await saveCurrentScene(page, 'Fifth');

  await getTopButton(page, 'Save as scene').click();

  await expect(page.getByText('Groups hold up to 5 scenes; replace one?')).toBeVisible();
  await getTopButton(page, 'Cancel').click();
  await expect(page.getByText('5 of 5')).toBeVisible();
  await expect.poll(getSceneCount).toBe(5);
});

test('a custom effect reaches a second phone @acceptance-9', async ({
  owner,
  simulator,
  openPhone,
}) => {
  const network = await seedNetwork(owner.api, simulator, PLAN);
  const [lightId] = network.getGroup('Roofline').deviceUuids;
  const phoneA = await openPhone({ email: owner.user.email, phoneName: 'Phone A' });
  const phoneB = await openPhone({ email: owner.user.email, phoneName: 'Phone B' });
  for (const page of [phoneA, phoneB]) {
    await openConnectedNetwork(page, PLAN.name);
    await openEffectsTab(page);
  }

  await getTopButton(phoneA, 'New effect').click();
  await phoneA.getByRole('textbox', { name: 'Name' }).fill('Pool Party');
  await getTopButton(phoneA, 'Save effect').click();

  await getTopButton(phoneB, 'Pool Party').click();
  await expect
    .poll(async () => new Set((await simulator.getOutput(lightId)).pixels))
    .toEqual(new Set(['#22c3ee', '#ec4899']));
});

test('Randomize gives two palettes, and one becomes a scene @acceptance-10', async ({
  owner,
  simulator,
  openPhone,
}) => {
  const network = await seedNetwork(owner.api, simulator, PLAN);
  const [lightId] = network.getGroup('Roofline').deviceUuids;
  const page = await openPhone({ email: owner.user.email });
  await openConnectedNetwork(page, PLAN.name);
  await openEffectsTab(page);
  const palette = page.getByRole('img', { name: /^Palette: / });

  await getTopButton(page, 'Randomize').click();
  const firstPalette = await palette.getAttribute('aria-label');
  await getTopButton(page, 'Randomize').click();
  await expect(palette).not.toHaveAttribute('aria-label', firstPalette!);
  await expect
    .poll(() => simulator.getOutput(lightId))
    .toMatchObject({ isOn: true, mode: 'effect' });

  await getTopButton(page, 'Save').click();
  await page.getByRole('textbox', { name: 'Scene name' }).fill('Lucky');
  await getTopButton(page, 'Save scene').click();
  await page.getByRole('tab', { name: 'Home' }).click();
  await page.getByText('Roofline', { exact: true }).first().click();
  await expect(page.getByText('4 of 5')).toBeVisible();
  await expect(getTopButton(page, 'Lucky')).toBeVisible();
});

test('a chase moves over standard lights while the app is open', async ({
  owner,
  simulator,
  openPhone,
}) => {
  const network = await seedNetwork(owner.api, simulator, {
    ...PLAN,
    groups: { Path: planDevices('Path', 2, 'rgb') },
  });
  const getColors = () =>
    Promise.all(
      network.getGroup('Path').deviceUuids.map(async (id) => (await simulator.getOutput(id)).color),
    );
  const page = await openPhone({ email: owner.user.email });
  await openConnectedNetwork(page, PLAN.name);

  await getTopButton(page, 'Voice control').click();
  await page.getByRole('textbox', { name: 'Type a command' }).fill('Play candy cane on the path');
  await page.keyboard.press('Enter');

  await expect.poll(getColors, { intervals: [100] }).toEqual(['#ff1424', '#fff4e8']);
  await expect.poll(getColors, { intervals: [100] }).toEqual(['#fff4e8', '#ff1424']);
});

test('dragging a color reorders the palette', async ({ owner, simulator, openPhone }) => {
  await seedNetwork(owner.api, simulator, PLAN);
  const page = await openPhone({ email: owner.user.email });
  await openConnectedNetwork(page, PLAN.name);
  await openEffectsTab(page);
  await getTopButton(page, 'New effect').click();
  const firstColor = getTopButton(page, 'Color 1, #22C3EE');

  await firstColor.hover();
  const { x, y, width, height } = (await firstColor.boundingBox())!;
  await page.mouse.down();
  await expect.poll(async () => (await firstColor.boundingBox())!.width).toBeGreaterThan(width);
  await page.mouse.move(x + 1.6 * width, y + height / 2, { steps: 5 });
  await page.mouse.up();

  await expect(getTopButton(page, 'Color 2, #22C3EE')).toBeVisible();
  await expect(getTopButton(page, 'Done')).toBeHidden();
});
