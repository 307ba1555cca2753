import type { Device } from '@eavelight/api';
import { GenericOnOffGet, GenericOnOffStatus } from '@eavelight/mesh';

import type { MeshLink } from '../link/meshLink';

/** Whether `device` is on, or is turning on. */
export async function readPower(
  link: MeshLink,
  device: Device,
  signal?: AbortSignal,
): Promise<boolean> {
  const { presentOnOff, targetOnOff } = await link.request(
    device.meshAddress,
    GenericOnOffGet.encode({}),
    (payload) => GenericOnOffStatus.decode(payload),
    { priority: 'background', signal },
  );
  return targetOnOff ?? presentOnOff;
}
