import { CABIN_PLAN } from '../../../dev/seed/networkPlans';
import { buildScheduleWrite } from '../../factories';
import {
  checkRadio,
  clickButton,
  expect,
  getRow,
  selectRows,
  test,
} from '../support/consoleFixtures';

test('a new seasonal schedule reaches the lights, and deleting it clears them', async ({
  page,
  cabin,
  startGateway,
  openConsole,
}) => {
  await openConsole(`networks/${cabin.id}/schedules`);
  await clickButton(page, 'New schedule');
  await clickButton(page, 'Save schedule');
  await expect(page.getByRole('alert')).toHaveText('Choose at least one group.');

  await selectRows(page, 'Eaves, Lake Cabin');
  await checkRadio(page, 'Effect');
  await checkRadio(page, 'Candy Cane');
  await checkRadio(page, 'Seasonal');
  await page.getByLabel('To: day').selectOption({ label: '31' });
  await page.getByLabel('To: month').selectOption('February');
  await clickButton(page, 'Save schedule');

  await expect(getRow(page, 'Candy Cane')).toHaveText(
    /Eaves.*Nov 15 – Feb 29 · Sunset.*Waiting to send/,
  );
  await expect(page.getByText('a phone on site will apply')).toBeVisible();
  await startGateway(cabin.id);
  await expect(getRow(page, 'Candy Cane')).toContainText('On your lights');

  await clickButton(page, 'Delete Candy Cane');
  await clickButton(page, 'Delete schedule');
  await expect(page.getByText('Set the year once')).toBeVisible();
});

test('the editor warns about an overlap, and merges with an edit made elsewhere', async ({
  page,
  owner,
  plaza,
  openConsole,
}) => {
  const groupIds = [plaza.getGroup('Paths').id];
  const market = buildScheduleWrite({ name: 'Market', groupIds, priority: 2 });
  await owner.api.saveSchedules(plaza.id, {
    schedules: [market, buildScheduleWrite({ name: 'Evening', groupIds, priority: 5 })],
  });
  await openConsole(`networks/${plaza.id}/schedules`);
  await clickButton(page, 'Edit Market');
  await expect(page.getByText(/^Overlaps “Evening” on Paths.*“Evening” runs/)).toBeVisible();

  await page.getByLabel('Priority').selectOption('7');
  await expect(page.getByText('This one runs: it has the higher priority')).toBeVisible();
  await owner.api.updateSchedule(plaza.id, market.id, { name: 'Night market' });
  await clickButton(page, 'Save schedule');

  await expect(
    getRow(page, 'Night market').getByRole('cell', { name: '7', exact: true }),
  ).toBeVisible();
});

test('a schedule that is deleted while it is being edited is saved as a new one', async ({
  page,
  owner,
  plaza,
  openConsole,
}) => {
  const market = buildScheduleWrite({ name: 'Market', groupIds: [plaza.getGroup('Paths').id] });
  await owner.api.saveSchedules(plaza.id, { schedules: [market] });
  await openConsole(`networks/${plaza.id}/schedules`);
  await clickButton(page, 'Edit Market');
  await page.getByLabel('Name', { exact: true }).fill('Night market');

  await owner.api.deleteSchedule(plaza.id, market.id);
  await expect(page.getByLabel('Edit Market')).toBeHidden();
  await clickButton(page, 'Save schedule');

  await expect(page.getByRole('switch', { name: 'Run Night market' })).toBeChecked();
});

test('the switch turns a schedule off', async ({ page, owner, plaza, openConsole }) => {
  await owner.api.saveSchedules(plaza.id, {
    schedules: [buildScheduleWrite({ name: 'Market', groupIds: [plaza.getGroup('Paths').id] })],
  });
  await openConsole(`networks/${plaza.id}/schedules`);

  await page.getByRole('switch', { name: 'Run Market' }).press('Space');

  await expect(getRow(page, 'Market')).toContainText('Turned off');
});

test('schedules are copied to other networks, with a result for each', async ({
  page,
  owner,
  plaza,
  house,
  createNetwork,
  openConsole,
}) => {
  const cabin = await createNetwork({ ...CABIN_PLAN, hasCoordinates: false });
  const groupIds = [plaza.getGroup('Paths').id];
  await owner.api.saveSchedules(plaza.id, {
    schedules: [buildScheduleWrite({ name: 'Market', groupIds })],
  });
  await openConsole(`networks/${house.id}/schedules`);
  await clickButton(page, 'Copy all to…');
  await selectRows(page, 'Paths, Plaza', 'Eaves, Lake Cabin');
  const plazaCard = page.getByRole('region', { name: 'Plaza' });
  await expect(plazaCard).toContainText('Overlaps “Market” on Paths');

  await clickButton(page, 'Copy to 2 groups');

  await expect(plazaCard).toContainText('Copied 5 schedules');
  await expect(page.getByRole('region', { name: 'Lake Cabin' })).toContainText(
    'need this network’s location',
  );
  expect((await owner.api.listSchedules(plaza.id)).schedules).toMatchObject(
    Array(6).fill({ groupIds }),
  );
  expect((await owner.api.listSchedules(cabin.id)).schedules).toEqual([]);
});

test('the calendar explains a night and moves with the arrow keys', async ({
  page,
  house,
  openConsole,
}) => {
  await page.clock.setFixedTime('2027-01-15T19:00:00Z');
  await openConsole(`networks/${house.id}/calendar`);
  await page.getByLabel('Group').selectOption('Roofline');

  await clickButton(page, /^Sunday, October 31: Halloween/);
  await expect(page.getByRole('region', { name: 'Sun, Oct 31' })).toContainText(
    'Runs instead of “Every evening”',
  );
  await page.keyboard.press('ArrowRight');

  await expect(
    page.getByRole('button', { name: 'Monday, November 1: Every evening' }),
  ).toBeFocused();
  await clickButton(page, 'Add a schedule for this date');
  await expect(page.getByRole('region', { name: 'Preview' })).toContainText('Every Nov 1');
});
