import { SchedulerActionSet } from '@eavelight/mesh';
import type { Page } from '@playwright/test';

import { HOUSE_PLAN } from '../../dev/seed/networkPlans';
import { seedHouse } from '../../dev/seed/seedHouse';
import { seedNetwork } from '../../dev/seed/seedNetwork';
import { getTopButton, openConnectedNetwork } from '../e2e/support/navigation';
import {
  closeSheet,
  getScheduleCard,
  openSchedulesTab,
  parseDenverWinterTime,
  selectOption,
} from '../e2e/support/schedulesPage';
import { buildLightState, buildScheduleWrite } from '../factories';
import { captureScreen } from './captureScreen';
import { expect, test } from './fixtures';
import { clickRow, scrollToRow } from './scrollToRow';

const LONG_GROUP_NAME = 'Second-floor roofline, dormers and the garage gable';
const LONG_SCHEDULE_NAME = 'Grandma and Grandpa’s fiftieth wedding anniversary garden party';

async function scrollToEnd(page: Page) {
  await page.mouse.move(8, 300);
  await page.mouse.wheel(0, 10_000);
}

test.beforeEach(({ simulator }) => simulator.setTime(parseDenverWinterTime('2027-02-10T19:42')));

test('schedule list and calendar', async ({ openPhone, owner, simulator }) => {
  const house = await seedHouse(owner.api, simulator);
  const nightGlow = buildScheduleWrite({
    name: 'Night glow',
    groupIds: [house.getGroup('Roofline').id],
    action: buildLightState({ mode: 'white', kelvin: 2200, brightness: 15 }),
    startKind: 'sunset',
    endKind: 'sunrise',
    endTime: null,
    priority: 1,
  });
  await owner.api.saveSchedules(house.id, { schedules: [nightGlow] });
  const page = await openPhone({ email: owner.user.email });
  await openConnectedNetwork(page, house.name);
  await scrollToRow(page.getByRole('switch', { name: /Front Path/ }));
  await expect(page.getByRole('switch', { name: /Front Path/ })).toBeChecked();
  await captureScreen(page, 'schedules-home');
  await page.getByRole('switch', { name: /Front Path/ }).click();
  await getTopButton(page, 'Resume schedule').scrollIntoViewIfNeeded();
  await captureScreen(page, 'schedules-home-manual');

  await openSchedulesTab(page);
  await scrollToRow(getScheduleCard(page, 'Every evening'));
  await expect(getScheduleCard(page, 'Every evening')).toContainText('On your lights');
  await captureScreen(page, 'schedules-list');
  await page.getByText('Sat 13').click();
  await expect(page.getByRole('heading', { name: 'Saturday, February 13' })).toBeVisible();
  await captureScreen(page, 'schedules-night');
  await closeSheet(page, 'Close');
  await clickRow(getScheduleCard(page, 'Every evening'));
  await captureScreen(page, 'schedules-details');
  await closeSheet(page, 'Close');
  await getTopButton(page, 'Add a schedule').click();
  await captureScreen(page, 'schedules-add');
  await closeSheet(page, 'Close');

  await getTopButton(page, 'See the whole year').click();
  await captureScreen(page, 'schedules-year');
  await page.getByText('Oct', { exact: true }).click();
  await expect(page.getByRole('heading', { name: 'October 2027' })).toBeInViewport();
  await captureScreen(page, 'schedules-year-october');
});

test('schedule editor', async ({ openPhone, owner, simulator }) => {
  const house = await seedHouse(owner.api, simulator);
  const page = await openPhone({ email: owner.user.email });
  await openConnectedNetwork(page, house.name);
  await openSchedulesTab(page);
  await getTopButton(page, 'Add a schedule').click();
  await getTopButton(page, /^New schedule/).click();
  await getTopButton(page, /^Groups: /).click();
  await page.getByRole('checkbox', { name: /^Garden/ }).click();
  await captureScreen(page, 'schedules-editor-groups');
  await closeSheet(page, 'Done');

  await getTopButton(page, /^Show: /).click();
  for (const actionKind of ['White', 'Color', 'Off', 'Scene', 'Effect']) {
    await page.getByRole('radio', { name: actionKind }).click();
    await captureScreen(page, `schedules-editor-${actionKind.toLowerCase()}`);
  }
  await getTopButton(page, 'Candy Cane').click();
  await closeSheet(page, 'Done');
  await selectOption(page, 'Repeats', 'Seasonal');
  await getTopButton(page, 'Start earlier').click({ clickCount: 6 });
  await captureScreen(page, 'schedules-editor');

  await selectOption(page, 'Repeats', 'Holiday');
  await selectOption(page, 'Holiday', 'Christmas');
  await selectOption(page, 'Days before', '3');
  await expect(page.getByText('Next: Dec 22 – 25')).toBeVisible();
  await scrollToEnd(page);
  await captureScreen(page, 'schedules-editor-holiday');
  await getTopButton(page, /^First run/).click();
  await captureScreen(page, 'schedules-editor-notices');
});

test('first schedules and location', async ({ openPhone, owner, simulator }) => {
  await seedNetwork(owner.api, simulator, { ...HOUSE_PLAN, hasCoordinates: false });
  const page = await openPhone({ email: owner.user.email });
  await openConnectedNetwork(page, HOUSE_PLAN.name);
  await openSchedulesTab(page);
  await captureScreen(page, 'schedules-empty');
  await getTopButton(page, /^New schedule/).click();
  await captureScreen(page, 'schedules-editor-no-location');
  await getTopButton(page, 'Back').click();

  await getTopButton(page, /^Every evening/).click();
  await captureScreen(page, 'schedules-evening-no-location');
  await getTopButton(page, 'Type coordinates').click();
  await captureScreen(page, 'location-empty');
  await page.getByRole('textbox', { name: 'Latitude' }).fill('139.74');
  await getTopButton(page, 'Save location').click();
  await captureScreen(page, 'location-errors');
  await page.getByRole('textbox', { name: 'Latitude' }).fill('39.74, 104.99');
  await getTopButton(page, /^Time zone: /).click();
  await captureScreen(page, 'location-timezones');
  await closeSheet(page, 'Close');
  await captureScreen(page, 'location-mismatch');
  await page.getByRole('textbox', { name: 'Longitude' }).fill('104.99 W');
  await getTopButton(page, 'Save location').click();
  await expect(page.getByText('First run: now, until 11:00 PM')).toBeVisible();
  await captureScreen(page, 'schedules-evening');
  await getTopButton(page, 'Back').click();

  await getTopButton(page, /^Holidays all year/).click();
  await captureScreen(page, 'schedules-holidays');
  await getTopButton(page, 'Select all: More holidays').click();
  await getTopButton(page, /Lights flash during the year/).click();
  await captureScreen(page, 'schedules-holidays-notices');
  await closeSheet(page, 'Close');
  await getTopButton(page, 'Clear: More holidays').click();
  await page.getByRole('switch', { name: 'All other evenings too' }).click();
  await getTopButton(page, 'Schedule 8 holidays').click();
  await captureScreen(page, 'schedules-list-year');
  await page.getByRole('tab', { name: 'Settings' }).click();
  await page.getByText('Today’s sunset').scrollIntoViewIfNeeded();
  await captureScreen(page, 'location-settings');
});

test('schedule sync states with long names', async ({ openPhone, owner, simulator }) => {
  const network = await seedNetwork(owner.api, simulator, {
    name: 'Front House',
    groups: {
      [LONG_GROUP_NAME]: [
        { name: 'Eave', type: 'pixel' },
        { name: 'Lantern', type: 'colorWhite' },
      ],
    },
  });
  const { id: groupId, deviceUuids } = network.getGroup(LONG_GROUP_NAME);
  const action = buildLightState({ mode: 'effect', effectId: 'builtin-aurora' });
  await owner.api.saveSchedules(network.id, {
    schedules: [
      { name: LONG_SCHEDULE_NAME, action, startTime: '10:30', weekdays: 0b1010101 },
      { name: 'Vacation', enabled: false, action: buildLightState({ on: false }) },
    ].map((fields) => buildScheduleWrite({ ...fields, groupIds: [groupId] })),
  });
  await simulator.injectFault({
    deviceId: deviceUuids[1],
    step: { opcode: SchedulerActionSet.opcode },
    effect: 'dropRequest',
    count: 1_000,
  });
  const page = await openPhone({ email: owner.user.email });
  await openConnectedNetwork(page, network.name);
  await captureScreen(page, 'schedules-home-long-name');
  await openSchedulesTab(page);
  await captureScreen(page, 'schedules-partial');
  await expect(getTopButton(page, 'Retry')).toBeVisible({ timeout: 120_000 });
  await captureScreen(page, 'schedules-failed');
  await getScheduleCard(page, LONG_SCHEDULE_NAME).click();
  await captureScreen(page, 'schedules-failed-details');

  await simulator.updateCentral('Phone', { isInRange: false });
  await getTopButton(page, 'Delete').click();
  await expect(getTopButton(page, 'Delete schedule')).toBeVisible();
  await captureScreen(page, 'schedules-delete');
  await getTopButton(page, 'Delete schedule').click();
  await expect(page.getByText('Being removed')).toBeVisible();
  await captureScreen(page, 'schedules-removing');
});
