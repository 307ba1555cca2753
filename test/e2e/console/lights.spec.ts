import {
  checkRadio,
  clickButton,
  expect,
  getCheckbox,
  getRow,
  getRows,
  selectRows,
  test,
} from '../support/consoleFixtures';

test('a color reaches groups across networks, with a result for each and a retry', async ({
  page,
  plaza,
  cabin,
  simulator,
  startGateway,
  openConsole,
}) => {
  const getColor = async (uuid: string) => (await simulator.getOutput(uuid)).color;
  await startGateway(plaza.id);
  await openConsole('lights');
  await selectRows(page, 'Arches, Plaza', 'Dock, Lake Cabin');

  await page.getByLabel('Hex').fill(' f00 ');
  await clickButton(page, 'Apply to 2 groups');

  await expect(getRow(page, 'Arches, Plaza')).toHaveText(/Color #FF0000 · 100%Sent$/);
  await expect(getRow(page, 'Dock, Lake Cabin')).toContainText('This network has no gateway.');
  await expect.poll(() => getColor(plaza.getGroup('Arches').deviceUuids[11])).toBe('#ff0000');
  expect(await getColor(plaza.getGroup('Paths').deviceUuids[0])).not.toBe('#ff0000');

  await clickButton(page, 'Show unfinished');
  await expect(getRows(page, 'Groups')).toHaveText([/^Dock/]);
  await startGateway(cabin.id);
  await clickButton(page, 'Try again');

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

  await checkRadio(page, 'White');
  await clickButton(page, 'Daylight');
  await clickButton(page, 'Apply to 3 groups');
  await expect(getRow(page, 'Paths, Plaza')).toContainText('Sent with all lights');
  await expect.poll(getOutputs).toMatchObject([
    { isOn: true, kelvin: 5000 },
    { isOn: true, kelvin: 5000 },
  ]);

  await checkRadio(page, 'Off');
  await clickButton(page, 'Apply to 3 groups');
  await expect.poll(getOutputs).toMatchObject([{ isOn: false }, { isOn: false }]);
});

test('a custom effect plays in a network that did not have it', async ({
  page,
  plaza,
  house,
  simulator,
  startGateway,
  openConsole,
}) => {
  await startGateway(plaza.id);
  await openConsole(`networks/${house.id}/effects`);

  await page.getByRole('link', { name: 'Play Pool Party' }).click();
  await selectRows(page, 'Paths, Plaza');
  await clickButton(page, 'Apply to 1 group');

  await expect(getRow(page, 'Paths, Plaza')).toHaveText(/Pool Party · 100%Sent$/);
  await expect
    .poll(() => simulator.getOutput(plaza.getGroup('Paths').deviceUuids[0]))
    .toMatchObject({ mode: 'effect' });
});

test('an incomplete hex color is not applied', async ({ page, plaza, openConsole }) => {
  await openConsole('lights');
  await selectRows(page, `Arches, ${plaza.name}`);
  await page.getByLabel('Hex').fill('#12345');

  await clickButton(page, 'Apply to 1 group');

  await expect(page.getByLabel('Hex')).toBeFocused();
  await expect(getRow(page, 'Arches, Plaza')).toHaveText(/No gateway$/);
});

test('running fans are not shown as lights that are on', async ({ page, terrace, openConsole }) => {
  await openConsole('lights');

  await expect(getRow(page, `Fans, ${terrace.name}`)).toHaveText(/Fans onlyOn · 40% speed/);
  await expect(getRow(page, `Roof, ${terrace.name}`)).toContainText('Not reported yet');
});

test('a group of fans skips a color, a white and an effect, and follows off', async ({
  page,
  terrace,
  simulator,
  startGateway,
  openConsole,
}) => {
  const getFanOutput = () => simulator.getOutput(terrace.getGroup('Fans').deviceUuids[0]);
  await startGateway(terrace.id);
  await openConsole('lights?effect=builtin-aurora');

  for (const actionKind of ['Color', 'White', 'Effect']) {
    // Clears the previous results.
    await page.reload();
    await selectRows(page, 'Fans, Terrace', 'Lanterns, Terrace');
    await checkRadio(page, actionKind);
    await clickButton(page, 'Apply to 2 groups');
    await expect(page.getByText('1 of 2 done · 1 skipped')).toBeVisible();
    await expect(getRow(page, 'Fans, Terrace')).toHaveText(/40% speedSkipped: no lights$/);
  }
  expect(await getFanOutput()).toMatchObject({ isOn: true });

  await checkRadio(page, 'Off');
  await clickButton(page, 'Apply to 2 groups');
  await expect.poll(getFanOutput).toMatchObject({ isOn: false });
});

test('groups are listed only once those of every network have loaded', async ({
  page,
  house,
  plaza,
  openConsole,
}) => {
  let releaseRequest!: () => void;
  const releasePromise = new Promise<void>((resolve) => (releaseRequest = resolve));
  await page.route(`**/${plaza.id}/groups`, (route) => releasePromise.then(() => route.continue()));
  await openConsole('lights?effect=');
  await expect(page.getByRole('radiogroup', { name: 'Effects' })).toContainText(house.name);
  await expect(getRows(page, 'Groups')).toHaveCount(0);

  releaseRequest();

  await expect(getRow(page, 'Paths, Plaza')).toBeVisible();
});
