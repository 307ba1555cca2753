import { planDevices } from '../../../dev/seed/networkPlans';
import { downloadRecords } from '../../support/downloadRecords';
import {
  clickButton,
  expect,
  exportCsv,
  getRows,
  test,
  uploadCsv,
} from '../support/consoleFixtures';
import { openConnectedNetwork } from '../support/navigation';

// The limiter allows about 7 configuration messages a second, and each device needs several.
const RECONCILIATION_TIMEOUT_MS = 600_000;

test('200 devices regrouped from a CSV file obey their new group @acceptance-csv', async ({
  page,
  owner,
  simulator,
  createNetwork,
  openConsole,
  openPhone,
}) => {
  test.setTimeout(RECONCILIATION_TIMEOUT_MS + 240_000);
  const network = await createNetwork({
    name: 'Harbor',
    groups: { Quay: [...planDevices('Lantern', 200, 'dim'), ...planDevices('Beacon', 5, 'dim')] },
  });
  const { deviceUuids } = network.getGroup('Quay');
  const getPoweredOnUuids = async () => {
    const outputs = await Promise.all(deviceUuids.map((uuid) => simulator.getOutput(uuid)));
    return deviceUuids.filter((_uuid, index) => outputs[index].isOn);
  };
  await openConsole(`networks/${network.id}`);

  const csv = await exportCsv(page);
  await clickButton(page, 'Import CSV');
  await uploadCsv(page, csv.replace(/(Lantern \d+),Quay/g, '$1,Promenade'));
  await clickButton(page, 'Change 200 devices');
  await expect(page.getByText(/Applied on 0 of 200.*a phone on site will apply/)).toBeVisible();

  const phone = await openPhone({ email: owner.user.email });
  await openConnectedNetwork(phone, network.name);
  await expect(page.getByText('Applied on 200 of 200 devices')).toBeVisible({
    timeout: RECONCILIATION_TIMEOUT_MS,
  });

  await phone.getByRole('switch', { name: 'Promenade power' }).click();
  await expect.poll(getPoweredOnUuids).toEqual(deviceUuids.slice(0, 200));
  await phone.getByRole('switch', { name: 'Promenade power' }).click();
  await expect.poll(getPoweredOnUuids).toEqual([]);
  await phone.getByRole('switch', { name: 'Quay power' }).click();
  await expect.poll(getPoweredOnUuids).toEqual(deviceUuids.slice(200));
});

test('names that look like formulas are exported as text and import back unchanged', async ({
  page,
  owner,
  plaza,
  openConsole,
}) => {
  const { id: groupId, deviceIds } = plaza.getGroup('Arches');
  await owner.api.updateDevices(plaza.id, {
    devices: [
      { id: deviceIds[0], name: '=1+1' },
      { id: deviceIds[1], name: 'Café "Süd", 2' },
    ],
  });
  await owner.api.updateGroup(plaza.id, groupId, { name: '@Arches' });
  await openConsole(`networks/${plaza.id}`);

  const csv = await exportCsv(page);
  await clickButton(page, 'Import CSV');
  await uploadCsv(page, csv);

  expect(csv).toContain(`${deviceIds[0]},'=1+1,'@Arches,`);
  await expect(page.getByText('The 16 rows in this file already match the network.')).toBeVisible();
});

test('one invalid row blocks the whole file', async ({ page, plaza, openConsole }) => {
  await openConsole(`networks/${plaza.id}`);
  await clickButton(page, 'Import CSV');

  await uploadCsv(
    page,
    `Plaza lights;\r\n\r\nDEVICE ID;NAME\r\n${plaza.getGroup('Arches').deviceIds[0]};Apex\r\n42;Fountain\r\n`,
  );

  await expect(getRows(page, 'Errors')).toHaveText(['5No device in this network has the ID “42”.']);
  await expect(page.getByRole('button', { name: 'Import', exact: true })).toBeDisabled();
});

test('nothing is imported if a device is deleted before the request arrives', async ({
  page,
  owner,
  plaza,
  openConsole,
}) => {
  const [remainingId, deletedId] = plaza.getGroup('Arches').deviceIds;
  await openConsole(`networks/${plaza.id}`);
  await page.route('**/bulk-edit', async (route) => {
    await owner.api.removeDevices(plaza.id, { deviceIds: [deletedId], isForced: true });
    await route.continue();
  });
  await clickButton(page, 'Import CSV');
  await uploadCsv(
    page,
    `Device ID,Name,Groups\n${remainingId},Apex,Market\n${deletedId},Alcove,Market`,
  );

  await clickButton(page, 'Change 2 devices');

  await expect(page.getByText('Someone else deleted it.')).toBeVisible();
  await expect(getRows(page, 'Errors')).toHaveText([/^3No device/]);
  const { devices, groups } = await downloadRecords(owner.api, plaza.id);
  expect([devices[remainingId].name, Object.keys(groups).length]).toEqual(['Arch 1', 2]);
});

test('a file that is too large or not UTF-8 is rejected with the reason', async ({
  page,
  plaza,
  openConsole,
}) => {
  await openConsole(`networks/${plaza.id}`);
  await clickButton(page, 'Import CSV');

  await uploadCsv(page, Buffer.alloc(10 * 1024 * 1024 + 1, 'a'));
  await expect(page.getByRole('alert')).toContainText('larger than 10 MB');
  await uploadCsv(page, Buffer.from('Device ID,Name\n1,Café', 'latin1'));
  await expect(page.getByRole('alert')).toContainText('save it as “CSV UTF-8”');
});
