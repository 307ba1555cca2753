import { type Advertisement, MESH_SERVICE_UUIDS, type MeshService } from '@eavelight/mesh';
import type { Peripheral } from '@stoprocent/noble';

/** noble's value for a peripheral that BlueZ has cached but not received in this scan. */
const UNKNOWN_RSSI = 0;
const MIN_RSSI = -127;

/** Returns null unless `peripheral` advertises a mesh service. */
export function readAdvertisement({ id, advertisement, rssi }: Peripheral): Advertisement | null {
  const isCached = rssi === UNKNOWN_RSSI;
  // BlueZ keeps service data that is no longer advertised, and outdated provisioning data would
  // count as proof of a reset. A cached proxy is usable: a crash leaves it connected and silent.
  const services: MeshService[] = isCached ? ['proxy'] : ['proxy', 'provisioning'];
  for (const service of services) {
    const serviceUuid = MESH_SERVICE_UUIDS[service].service;
    const entry = advertisement.serviceData.find(({ uuid }) => uuid === serviceUuid);
    if (!entry) continue;
    return {
      peripheralId: id,
      localName: advertisement.localName ?? null,
      rssi: isCached ? MIN_RSSI : rssi,
      service,
      serviceData: new Uint8Array(entry.data),
    };
  }
  return null;
}
