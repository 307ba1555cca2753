import type { DeviceCreate } from '@eavelight/api';
import { bytesToHex, provisionDevice } from '@eavelight/mesh';

import { getKeySet } from '../link/keyGenerations';
import { CommissioningError } from './commissioningError';
import { parseSetupCode } from './setupCode';
import type { CommissioningDependencies, CommissioningRequest } from './types';

function getStaticOob(setupCode: string | undefined): Uint8Array | undefined {
  if (!setupCode?.trim()) return undefined;
  const staticOob = parseSetupCode(setupCode);
  if (!staticOob) throw new CommissioningError('wrongSetupCode', 'setupCode is not hexadecimal.');
  return staticOob;
}

/** A record with the same UUID is left from an interrupted attempt or a manual reset. */
async function saveDevice(
  { host, commissioningHost }: CommissioningDependencies,
  device: DeviceCreate,
): Promise<void> {
  const previous = Object.values(host.getRecords().devices).find(
    ({ uuid }) => uuid === device.uuid,
  );
  await commissioningHost.addDevice({
    ...device,
    replacesDeviceId: previous?.id ?? device.replacesDeviceId,
  });
  if (previous && !device.replacesDeviceId && previous.name !== device.name) {
    await host.updateDevices([{ id: device.id, name: device.name }]);
  }
}

/** Provisions a device. Its record, as `deviceId`, and its key are persisted before it can join. */
export async function provisionNode(
  dependencies: CommissioningDependencies,
  { uuid, name, groupIds, setupCode, replacesDeviceId }: CommissioningRequest,
  { deviceId, peripheralId }: { deviceId: string; peripheralId: string },
  signal: AbortSignal,
): Promise<void> {
  const { host, commissioningHost, credentials, scanner, getRandomBytes } = dependencies;
  const localNode = await credentials.loadLocalNode();
  const keys = credentials.getKeySelection()?.transmit;
  if (!localNode || !keys) {
    throw new CommissioningError('noAddresses', 'This controller has no keys or no address.');
  }
  const { network } = host.getRecords();
  const isKeyRefreshActive =
    keys.generation === network.keyGeneration && (network.keyRefresh?.phase ?? 3) < 3;
  await provisionDevice(scanner.central, peripheralId, {
    netKey: getKeySet(keys).netKey,
    ivIndex: localNode.ivState.ivIndex,
    isIvUpdateActive: localNode.ivState.isUpdateActive,
    isKeyRefreshActive,
    staticOob: getStaticOob(setupCode),
    refreshGatt: scanner.staleGattPeripheralIds.has(peripheralId),
    getRandomBytes,
    signal,
    allocateAddress: (elementCount) =>
      commissioningHost.allocateUnicastAddress(elementCount).catch((cause: unknown) => {
        throw new CommissioningError('noAddresses', `${elementCount} addresses are not free.`, {
          cause,
        });
      }),
    persistDeviceKey: ({ address, elementCount, deviceKey }) =>
      saveDevice(dependencies, {
        id: deviceId,
        uuid,
        name,
        groupIds,
        replacesDeviceId,
        meshAddress: address,
        elementCount,
        deviceKey: bytesToHex(deviceKey),
        keyGeneration: keys.generation,
        keyPhase: isKeyRefreshActive ? 2 : 0,
      }),
  }).finally(() => scanner.staleGattPeripheralIds.add(peripheralId));
}
