import { downloadRecords } from '../../support/downloadRecords';
import {
  addNewGroup,
  checkRadio,
  clickButton,
  expect,
  getCheckbox,
  getRow,
  getRows,
  selectRows,
  test,
} from '../support/consoleFixtures';

test('the table searches, filters and sorts', async ({ page, plaza, openConsole }) => {
  await openConsole(`networks/${plaza.id}`);
  const rows = getRows(page, 'Devices');

  await page.getByLabel('Search by name').fill(' 1 ARCH');
  await expect(rows).toHaveText([/^Arch 1\D/, /^Arch 10/, /^Arch 11/, /^Arch 12/]);
  await page.getByLabel('Filter by group').selectOption('Paths');
  await clickButton(page, 'Show all devices');
  await page.getByLabel('Filter by type').selectOption('Pixel light');
  await clickButton(page, 'Name');
  await expect(rows).toHaveText([/^Path 3/, /^Path 2/, /^Path 1/]);
  await page.getByLabel('Filter by type').selectOption('All types');
  await clickButton(page, 'State');
  await expect(rows.first()).toHaveText(/^Gate.*Offline/);
});

test('the keyboard reaches rows far out of view and renames a range', async ({
  page,
  district,
  openConsole,
}) => {
  await openConsole(`networks/${district.id}`);
  const pressKeys = async (...keys: string[]) => {
    for (const key of keys) await page.keyboard.press(key);
  };
  await getCheckbox(page, 'Alder 1 Lamp 1').focus();
  expect(await getRows(page, 'Devices').count()).toBeLessThan(30);

  await pressKeys('End');
  await expect(getCheckbox(page, 'Elm 1 Lamp 20')).toBeFocused();
  await expect(getCheckbox(page, 'Elm 1 Lamp 20')).toBeInViewport();
  await pressKeys(
    'Space',
    'ArrowUp',
    'ArrowUp',
    'Shift+Space',
    'Tab',
    'Tab',
    'Tab',
    'Enter',
    'ControlOrMeta+a',
  );
  await page.keyboard.type('Quay {nn}');
  await pressKeys('Escape');
  await expect(page.getByText('Discard your changes?')).toBeVisible();
  await pressKeys('Escape', 'Enter');

  await expect(getRows(page, 'Devices').filter({ hasText: 'Quay' })).toHaveText([
    /^Quay 01/,
    /^Quay 02/,
    /^Quay 03/,
  ]);
  await expect(page.getByRole('button', { name: 'Rename', exact: true })).toBeFocused();
});

test('a bulk action covers every match and no device that a filter hides', async ({
  page,
  owner,
  district,
  openConsole,
}) => {
  await openConsole(`networks/${district.id}`);
  await getCheckbox(page, 'Select all matches').check();
  await clickButton(page, 'Online 99');
  await expect(page.getByText('99 selected')).toBeVisible();

  await clickButton(page, 'Rename');
  await checkRadio(page, 'Find and replace');
  await page.getByLabel('Find', { exact: true }).fill('lamp');
  await page.getByLabel('Replace with').fill('Post');
  await clickButton(page, 'Rename 99 devices');

  await expect(getRow(page, 'Alder 1 Post 1')).toBeVisible();
  const { devices } = await downloadRecords(owner.api, district.id);
  expect(Object.values(devices).filter(({ name }) => !name.includes('Post'))).toMatchObject([
    { state: 'offline' },
  ]);
});

test('a regroup waits, then shows the result per device once a gateway applies it', async ({
  page,
  plaza,
  startGateway,
  openConsole,
}) => {
  await openConsole(`networks/${plaza.id}/devices?group=${plaza.getGroup('Paths').id}`);
  await clickButton(page, 'Select all 4');
  await clickButton(page, 'Regroup');
  await checkRadio(page, 'Add to');
  await addNewGroup(page, 'Market');
  await clickButton(page, 'Add 4 devices');

  await expect(page.getByText(/Applied on 0 of 4.*a phone on site will apply/)).toBeVisible();
  await expect(getRow(page, 'Path 1')).toHaveText(/Paths · Market.*Waiting/);

  await startGateway(plaza.id);

  await expect(page.getByText(/Applied on 3 of 4.*Your gateway applies/)).toBeVisible();
  await expect(getRows(page, 'Devices')).toHaveText([
    /^Gate.*Waiting/,
    /Applied/,
    /Applied/,
    /Applied/,
  ]);
});

test('a new group cannot take the name of a zone', async ({ page, terrace, openConsole }) => {
  await openConsole(`networks/${terrace.id}`);
  await selectRows(page, 'Fan 1');
  await clickButton(page, 'Regroup');

  await page.getByLabel('Search groups').fill('roof');

  await expect(page.getByRole('alert')).toContainText('“roof” is a zone.');
  await expect(page.getByRole('button', { name: 'Create group' })).toBeDisabled();
});

test('a regroup into a new group uses the one that someone else names first', async ({
  page,
  owner,
  plaza,
  openConsole,
}) => {
  await openConsole(`networks/${plaza.id}`);
  await selectRows(page, 'Arch 1');
  await clickButton(page, 'Regroup');
  await page.keyboard.type('market\n');
  await expect(getRow(page, 'market')).toContainText('New group');

  await owner.api.updateGroup(plaza.id, plaza.getGroup('Paths').id, { name: 'Market' });
  await expect(getCheckbox(page, 'Market')).toBeChecked();
  await clickButton(page, 'Move 1 device');

  await expect(getRow(page, 'Arch 1')).toContainText('Market');
  expect((await owner.api.listGroups(plaza.id)).groups).toHaveLength(2);
});

test('a removed device is listed until it has been reset', async ({
  page,
  plaza,
  startGateway,
  openConsole,
}) => {
  await openConsole(`networks/${plaza.id}`);
  await selectRows(page, 'Arch 2');
  await clickButton(page, 'Remove');
  await clickButton(page, 'Remove 1 device');
  await expect(getRow(page, 'Arch 2')).toContainText('Being removed');

  await startGateway(plaza.id);

  await expect(page.getByText('Applied on 1 of 1 device')).toBeVisible();
  await expect(getRow(page, 'Arch 2')).toBeHidden();
});

test('a broken device is removed at once without a reset', async ({
  page,
  owner,
  plaza,
  openConsole,
}) => {
  await openConsole(`networks/${plaza.id}/devices?status=offline`);
  await clickButton(page, 'Select all 1');
  await clickButton(page, 'Remove');
  await checkRadio(page, 'Remove without a reset');
  await clickButton(page, 'Remove 1 device');

  await expect(page.getByText('No devices match')).toBeVisible();
  expect(Object.keys((await downloadRecords(owner.api, plaza.id)).devices)).toHaveLength(15);
});
