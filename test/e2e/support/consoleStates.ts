import type { Page } from '@playwright/test';

import { addMember } from '../../../dev/seed/accounts';
import { planDistrict } from '../../../dev/seed/networkPlans';
import {
  addNewGroup,
  checkRadio,
  clickButton,
  expect,
  exportCsv,
  getCheckbox,
  openPage,
  selectRows,
  test as baseTest,
  uploadCsv,
} from './consoleFixtures';

/** Declares tests that reach every page, dialog and state of the console and `inspect` each. */
export function defineConsoleStateTests(inspect: (page: Page, name: string) => Promise<void>) {
  const test = baseTest.extend<{
    inspectWhenVisible: (name: string, text: string | RegExp) => Promise<void>;
  }>({
    inspectWhenVisible: ({ page }, provide) =>
      provide(async (name, text) => {
        await expect(page.getByText(text).first()).toBeVisible();
        await inspect(page, name);
      }),
  });

  test('sign-in, and the empty and error states', async ({
    page,
    apiUrl,
    owner,
    createNetwork,
    openConsole,
    inspectWhenVisible,
  }) => {
    await page.goto(`${apiUrl}/console/`);
    await inspectWhenVisible('sign-in', 'Sign in to the console');
    await page.getByLabel('E-mail').fill(`new.${owner.user.email}`);
    await clickButton(page, 'Send me a code');
    await page.getByLabel('Code').fill('00000000');
    await inspectWhenVisible('wrong-code', 'That code is wrong');
    await openConsole();
    await inspectWhenVisible('no-networks', 'No networks yet');
    await createNetwork({ name: 'New Site', groups: {} });
    await openPage(page, 'New Site');
    await inspectWhenVisible('no-devices', 'No devices yet');
    await page.goto(`${apiUrl}/console/networks/unknown`);
    await inspectWhenVisible('not-found', 'There’s nothing here');
    await page.route('**/overview', (route) => route.abort());
    await page.routeWebSocket(/socket\.io/, (socket) => socket.close());
    await page.goto(`${apiUrl}/console/`);
    await expect(page.getByText('Reconnecting…')).toBeVisible();
    await inspectWhenVisible('offline', 'This didn’t load');
  });

  test('overview and lights', async ({
    page,
    plaza,
    cabin,
    house,
    createNetwork,
    startGateway,
    openConsole,
    inspectWhenVisible,
  }) => {
    await createNetwork({
      ...planDistrict(280),
      name: 'Riverside District and the Old Harbor Promenade',
    });
    await startGateway(cabin.id);
    await (await startGateway(plaza.id)).stop();
    await openConsole();
    await inspectWhenVisible('overview', 'Gateway offline');
    await openPage(page, 'Lights');
    await inspectWhenVisible('lights', 'All lights in Plaza');
    await selectRows(page, 'Dock, Lake Cabin', 'Eaves, Lake Cabin', `Patio, ${house.name}`);
    await checkRadio(page, 'Effect');
    await checkRadio(page, 'Aurora');
    await clickButton(page, 'Apply to 3 groups');
    await inspectWhenVisible('lights-results', 'Try again');
  });

  test('fans', async ({ page, terrace, startGateway, openConsole, inspectWhenVisible }) => {
    await startGateway(terrace.id);
    await openConsole('lights');
    await selectRows(page, 'Fans, Terrace');
    await clickButton(page, 'Apply to 1 group');
    await inspectWhenVisible('lights-fans', 'Nothing was sent.');
  });

  test('devices', async ({ page, createNetwork, openConsole, inspectWhenVisible }) => {
    const { id } = await createNetwork(planDistrict(280));
    await openConsole(`networks/${id}`);
    await inspectWhenVisible('devices', 'Select all 280');
    await page.getByLabel('Search by name').fill('elm');
    await clickButton(page, 'Select all 20');
    await clickButton(page, 'Rename');
    await page.getByLabel('Pattern', { exact: true }).fill('Elm Lantern {nn}');
    await inspectWhenVisible('rename', 'Elm Lantern 01');
    await page.keyboard.press('Escape');
    await inspectWhenVisible('discard', 'Discard your changes?');
    await clickButton(page, 'Discard changes');
    await clickButton(page, 'Remove');
    await inspectWhenVisible('remove', 'Remove 20 devices?');
    await clickButton(page, 'Cancel');
    await clickButton(page, 'Regroup');
    await addNewGroup(page, 'Parade Route');
    await inspectWhenVisible('regroup', 'New group');
    await clickButton(page, 'Move 20 devices');
    await inspectWhenVisible('devices-waiting', 'Applied on 0 of 20');
  });

  test('CSV import, and a member’s view', async ({
    page,
    owner,
    plaza,
    createAccount,
    openConsole,
    inspectWhenVisible,
  }) => {
    await openConsole(`networks/${plaza.id}`);
    const csv = await exportCsv(page);
    await clickButton(page, 'Import CSV');
    await inspectWhenVisible('import', 'Drop a CSV file');
    await uploadCsv(page, `${csv.replace('Arch 2,', ',')}1234,Fountain,Paths`);
    await inspectWhenVisible('import-errors', '2 rows need fixing');
    await uploadCsv(page, csv.replace(/Arch (\d),Arches/g, 'North Arch $1,North Side'));
    await inspectWhenVisible('import-preview', 'This creates');
    await clickButton(page, 'Cancel');
    await clickButton(page, 'Sign out');
    await expect(page.getByLabel('E-mail')).toBeVisible();
    const member = await createAccount('Sam Rivera');
    await addMember(owner, plaza.id, member, 'member');
    await openConsole(`networks/${plaza.id}`, { account: member });
    await inspectWhenVisible('devices-member', 'Only owners and installers');
  });

  test('schedules', async ({ page, plaza, house, openConsole, inspectWhenVisible }) => {
    await openConsole(`networks/${plaza.id}/schedules`);
    await inspectWhenVisible('no-schedules', 'Set the year once');
    await openPage(page, house.name);
    await expect(page.getByRole('heading', { name: house.name })).toBeVisible();
    await openPage(page, 'Schedules');
    await inspectWhenVisible('schedules', 'Every evening');
    await clickButton(page, 'Edit Holiday season');
    await inspectWhenVisible('schedule-editor', /^Overlaps/);
    await checkRadio(page, 'White');
    await page.getByLabel('Days of the week').scrollIntoViewIfNeeded();
    await inspectWhenVisible('schedule-editor-times', 'White temperature');
    await clickButton(page, 'Save schedule');
    await clickButton(page, 'Delete Halloween');
    await inspectWhenVisible('schedule-delete', 'Your lights will stop');
    await clickButton(page, 'Cancel');
    await selectRows(page, 'Halloween');
    await clickButton(page, 'Copy 1 to…');
    await selectRows(page, 'Front Path, Maple House', 'Paths, Plaza');
    await inspectWhenVisible('schedule-copy', /^Overlaps/);
  });

  test('calendar, effects and activity', async ({
    page,
    plaza,
    house,
    openConsole,
    inspectWhenVisible,
  }) => {
    await openConsole(`networks/${house.id}/calendar`);
    await inspectWhenVisible('calendar', 'Your year');
    await openPage(page, 'Effects');
    await inspectWhenVisible('effects', 'Pool Party');
    await clickButton(page, 'Copy all to other networks');
    await getCheckbox(page, plaza.name).check();
    await clickButton(page, 'Copy to 1 network');
    await inspectWhenVisible('effects-copy', 'Copied 2 effects');
    await clickButton(page, 'Done');
    await clickButton(page, 'Copy to groups: Game Day');
    await selectRows(page, 'Paths, Plaza');
    await clickButton(page, 'Copy to 1 group');
    await inspectWhenVisible('effects-scenes', 'Saved as a scene');
    await clickButton(page, 'Done');
    await openPage(page, 'Activity');
    await inspectWhenVisible('activity', 'created the network');
  });
}
