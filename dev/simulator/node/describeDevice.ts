import { bytesToHex } from '@eavelight/mesh';

import type { DeviceInfo, DeviceSummary } from '../types';
import { listPrimaryModels } from './compositions';
import { getNetworkKey } from './keys';
import { renderOutput } from './lightOutput';
import { getModelKey, ON_OFF_LIST_KEY } from './modelKeys';
import type { SimulatedNode } from './simulatedNode';

export function summarizeDevice(node: SimulatedNode): DeviceSummary {
  const { configuration } = node.state;
  return {
    ...node.settings,
    id: node.id,
    address: configuration?.address ?? null,
    networkId: configuration && bytesToHex(getNetworkKey(configuration.netKey.current).networkId),
    networkName: configuration?.networkName ?? null,
    output: renderOutput(node),
  };
}

export function describeDevice(node: SimulatedNode): DeviceInfo {
  const { configuration, scenes, schedulerEntries, onPowerUp } = node.state;
  return {
    ...summarizeDevice(node),
    isProvisioned: configuration !== null,
    subscriptions: [...(configuration?.subscriptionLists[ON_OFF_LIST_KEY] ?? [])],
    boundModels: listPrimaryModels(node.settings.type).filter((model) =>
      configuration?.boundModelKeys.includes(getModelKey(0, model)),
    ),
    sceneNumbers: Object.keys(scenes).map(Number),
    schedulerEntries: [...schedulerEntries],
    time: node.clock.getTime(),
    utcOffsetMinutes: node.clock.getUtcOffsetMinutes(),
    keyRefreshPhase: configuration?.keyRefreshPhase ?? 0,
    ivIndex: configuration?.ivState.ivIndex ?? 0,
    onPowerUp,
    defaultTtl: configuration?.defaultTtl ?? null,
    isRelayEnabled: configuration?.isRelayEnabled ?? false,
    connectionCount: node.links.length,
  };
}
