import { readAdvertisement } from './readAdvertisement';

function buildPeripheral(serviceUuids, rssi = -60) {
  const serviceData = serviceUuids.map((uuid) => ({ uuid, data: Buffer.of(1) }));
  return { id: 'aabbccddee01', rssi, advertisement: { serviceData } };
}

test.each([
  [['1827'], 'provisioning'],
  [['1827', '1828'], 'proxy'],
  [['180f'], undefined],
])('reads the service data %j as %s', (serviceUuids, expectedService) => {
  expect(readAdvertisement(buildPeripheral(serviceUuids))?.service).toBe(expectedService);
});

test('ranks a cached proxy below every received one', () => {
  expect(readAdvertisement(buildPeripheral(['1828'], 0))?.rssi).toBe(-127);
});

test('ignores a cached unprovisioned device', () => {
  expect(readAdvertisement(buildPeripheral(['1827'], 0))).toBeNull();
});
