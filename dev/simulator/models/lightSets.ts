import { encodeTransitionTime } from '@eavelight/mesh';

import type { Light, TransitionFields } from '../node/light';
import type { LightState, StandardSetKind } from '../vendorModel';
import type { ModelRequest } from './messageHandler';
import { beginTransaction } from './transactions';

/** Applies `changes` unless the Set repeats a transaction. */
export function applyLightSet(
  request: ModelRequest,
  fields: TransitionFields & { tid: number },
  kind: StandardSetKind,
  changes: Partial<LightState>,
): void {
  if (!beginTransaction(request, fields.tid)) return;
  const isModeChange = kind === 'color' || kind === 'white';
  request.node.light.setState(isModeChange ? { ...changes, mode: kind } : changes, fields);
  request.node.vendorModel?.onStandardSet?.(kind);
}

/** Returns the optional fields of a Status, which are present only during a transition. */
export function getTransitionFields<Targets extends object>(
  light: Light,
  targets: Targets,
): (Targets & { remainingTime: number }) | null {
  const { remainingMs } = light;
  if (remainingMs === 0) return null;
  return { ...targets, remainingTime: encodeTransitionTime(remainingMs) };
}
