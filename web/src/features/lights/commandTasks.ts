import type { Effect, LightStateChange } from '@eavelight/api';
import { createEffectChange, getGroupTarget } from '@eavelight/core';

import { api, createId } from '../../data';
import type { ActionValues } from '../actions/ActionFields';
import { createEffectResolver } from '../effects/copyEffects';
import type { Task } from '../targets/runBatch';
import type { LightRow } from './lightRows';

const senderId = createId();
let sequence = 0;

/** Returns null while the kind is `effect` and none is chosen. */
export function getStateChange(
  { actionKind, color, kelvin, brightness }: ActionValues,
  effect: Effect | null,
): LightStateChange | null {
  if (actionKind === 'off') return { on: false };
  if (actionKind === 'color') return { on: true, mode: 'color', ...color, brightness };
  if (actionKind === 'white') return { on: true, mode: 'white', kelvin, brightness };
  return effect && { ...createEffectChange(effect.id, effect), brightness };
}

/**
 * One task for each row. Once a network's "All lights" command has succeeded, its groups need none
 * of their own, which saves minutes of radio time on a large site.
 */
export function createCommandTasks(
  rows: readonly LightRow[],
  change: LightStateChange,
  effect: Effect | null,
): Task[] {
  const resolveEffectId = effect && createEffectResolver(effect);
  const completedNetworkIds = new Set<string>();

  async function sendChange({ network, group }: LightRow): Promise<string> {
    if (completedNetworkIds.has(network.id)) return 'Sent with all lights';
    const target = getGroupTarget(group?.id ?? null);
    const networkChange = resolveEffectId
      ? { ...change, effectId: await resolveEffectId(network.id) }
      : change;
    await api.sendCommand(network.id, {
      senderId,
      sequence: ++sequence,
      command: { kind: 'setState', target, change: networkChange, isFinal: true },
    });
    if (!group) completedNetworkIds.add(network.id);
    return 'Sent';
  }

  return rows.map((row) => ({
    id: row.id,
    networkId: row.network.id,
    // Fans follow only `{ on: false }`.
    skipReason: change.on && !row.hasLights ? 'Skipped: no lights' : undefined,
    run: () => sendChange(row),
  }));
}
