import { getTargetDevices, groupBy } from '@eavelight/core';

import type { ControllerContext } from '../context';
import { getEffectChecksum } from '../vendor';

/**
 * Sends an edited effect to the lights that a command set to play it. The reconciler updates
 * scheduled effects. Returns the stop function.
 */
export function startEffectUpdates(context: ControllerContext): () => void {
  const { host, link, status } = context;
  let knownEffects = host.getRecords().effects;

  return host.subscribe(() => {
    const records = host.getRecords();
    const previousEffects = knownEffects;
    knownEffects = records.effects;
    if (
      records.effects === previousEffects ||
      !link.isConnected() ||
      context.isDeferringToGateway()
    )
      return;

    const devicesByState = groupBy(getTargetDevices(records, { kind: 'network' }), ({ id }) =>
      status.getDisplayedState(id),
    );
    for (const [displayed, devices] of devicesByState) {
      if (!displayed?.isManual || !displayed.state.on || displayed.state.effectId === null)
        continue;
      const previous = previousEffects[displayed.state.effectId];
      const current = records.effects[displayed.state.effectId];
      if (previous && current && getEffectChecksum(previous) !== getEffectChecksum(current)) {
        context
          .sendState(devices, displayed.state)
          .catch((error: unknown) => context.reportError(error));
      }
    }
  });
}
