import type { Network } from '@eavelight/api';
import { isGatewayReady } from '@eavelight/core';

import { formatCount } from '../../components';

/** Such as "Move 20 devices", or only `verb` if `deviceCount` is 0. */
export function formatActionLabel(verb: string, deviceCount: number): string {
  return deviceCount > 0 ? `${verb} ${formatCount(deviceCount, 'device')}` : verb;
}

/** Names the controller that will send group changes and removals to the devices. */
export function describeDelivery(network: Network): string {
  if (isGatewayReady(network))
    return 'Your gateway applies the changes one device at a time. Offline devices get theirs when they’re back.';
  if (network.gateway)
    return 'Your gateway can’t apply the changes right now. It will when it’s back, or a phone on site will apply them.';
  return 'This network has no gateway, so a phone on site will apply the changes: an owner or an installer opens the app near the lights.';
}
