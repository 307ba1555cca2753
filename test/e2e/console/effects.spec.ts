import { buildSceneCreate } from '../../factories';
import { downloadRecords } from '../../support/downloadRecords';
import { clickButton, expect, getRow, selectRows, test } from '../support/consoleFixtures';

test('copying effects to a network twice adds them once', async ({
  page,
  owner,
  plaza,
  house,
  openConsole,
}) => {
  await openConsole(`networks/${house.id}/effects`);
  await clickButton(page, 'Copy all to other networks');
  await selectRows(page, 'Plaza');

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
  house,
  openConsole,
}) => {
  for (const name of ['Fourth', 'Fifth'])
    await owner.api.createScene(plaza.id, plaza.getGroup('Arches').id, buildSceneCreate({ name }));
  await openConsole(`networks/${house.id}/effects`);
  await clickButton(page, 'Copy to groups: Pool Party');
  await selectRows(page, 'Arches, Plaza', 'Paths, Plaza');

  await clickButton(page, 'Copy to 2 groups');

  await expect(getRow(page, 'Arches, Plaza')).toContainText('The group already holds 5 scenes.');
  await expect(getRow(page, 'Paths, Plaza')).toContainText('Saved as a scene');
  const { scenes, effects } = await downloadRecords(owner.api, plaza.id);
  expect(Object.values(scenes).filter(({ name }) => name === 'Pool Party')).toMatchObject([
    { groupId: plaza.getGroup('Paths').id, state: { effectId: Object.keys(effects)[0] } },
  ]);
});

test('the copy button counts only the matches of a search', async ({
  page,
  house,
  openConsole,
}) => {
  await openConsole(`networks/${house.id}/effects`);

  await page.getByLabel('Search effects').fill('pool');

  await expect(page.getByRole('button', { name: 'Copy 1 to other networks' })).toBeVisible();
});
