import { type Advertisement, MESH_SERVICE_UUIDS, type MeshService } from '@eavelight/mesh';
import { toByteArray } from 'base64-js';
import { type BleManager, type Device, fullUUID, ScanMode } from 'react-native-ble-plx';

/** Core Bluetooth's value for an RSSI that is not available. */
const UNAVAILABLE_RSSI = 127;
const MESH_SERVICES: readonly MeshService[] = ['provisioning', 'proxy'];

/** The library keys service data by lowercase 128-bit UUID. */
function getServiceUuid(service: MeshService): string {
  return fullUUID(MESH_SERVICE_UUIDS[service].service);
}

function getAdvertisements({ id, localName, name, rssi, serviceData }: Device): Advertisement[] {
  if (rssi === null || rssi === UNAVAILABLE_RSSI) return [];
  return MESH_SERVICES.flatMap((service) => {
    const base64Data = serviceData?.[getServiceUuid(service)];
    if (!base64Data) return [];
    return {
      peripheralId: id,
      localName: localName ?? name,
      rssi,
      service,
      serviceData: toByteArray(base64Data),
    };
  });
}

/** Starts the library's single scan. The controller's `Scanner` shares it and limits its starts. */
export function startScan(
  manager: BleManager,
  onAdvertisement: (advertisement: Advertisement) => void,
  onError: (error: Error) => void,
): () => void {
  let isActive = true;

  function stopScan(): void {
    if (!isActive) return;
    isActive = false;
    // This fails only if the manager was destroyed, which also ends the scan.
    manager.stopDeviceScan().catch(() => undefined);
  }

  /** The native scan has ended, but only `stopDeviceScan` removes the library's event listener. */
  function handleError(error: Error): void {
    if (!isActive) return;
    stopScan();
    onError(error);
  }

  const options = { allowDuplicates: true, scanMode: ScanMode.LowLatency };
  manager
    .startDeviceScan(MESH_SERVICES.map(getServiceUuid), options, (error, device) => {
      if (error) handleError(error);
      else if (device) getAdvertisements(device).forEach((each) => onAdvertisement(each));
    })
    .catch(handleError);
  return stopScan;
}
