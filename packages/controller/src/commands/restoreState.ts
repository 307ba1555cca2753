import type { Device } from '@eavelight/api';
import { DEFAULT_LIGHT_STATE } from '@eavelight/core';
import { delay } from '@eavelight/mesh';

import type { ControllerContext } from '../context';
import type { StateSender } from './stateSender';

const COMMAND_POLL_INTERVAL_MS = 50;

/** Sends `device` its displayed state, and again if that changes during the transmission. */
export async function restoreState(
  context: ControllerContext,
  sender: StateSender,
  device: Device,
): Promise<void> {
  for (;;) {
    // A command is displayed only after its last message.
    while (sender.isSendingTo(device.id)) await delay(COMMAND_POLL_INTERVAL_MS);
    const displayed = context.status.getDisplayedState(device.id);
    await context.sendState([device], displayed?.state ?? DEFAULT_LIGHT_STATE);
    if (displayed === context.status.getDisplayedState(device.id)) return;
  }
}
