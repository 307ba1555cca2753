import type { DeviceConfiguration } from '@eavelight/api';
import {
  ConfigAppKeyStatus,
  ConfigAppKeyUpdate,
  ConfigKeyRefreshPhaseSet,
  ConfigKeyRefreshPhaseStatus,
  ConfigNetKeyStatus,
  ConfigNetKeyUpdate,
} from '@eavelight/mesh';

import { assertSuccess, type ConfigurationClient, KEY_INDEXES } from './configurationClient';
import type { KeyStep } from './configurationPlan';
import type { ConfigurationChange } from './step';

const { netKeyIndex } = KEY_INDEXES;

const PHASE_TRANSITIONS = {
  useNewKeys: { transition: 2, keyPhase: 2 },
  revokeOldKeys: { transition: 3, keyPhase: 0 },
} as const;

async function distributeKeys(
  client: ConfigurationClient,
  keyGeneration: number,
): Promise<ConfigurationChange> {
  const { netKey, appKey } = client.getKeySet(keyGeneration);
  const netKeyUpdate = ConfigNetKeyUpdate.encode({ netKeyIndex, netKey });
  assertSuccess(await client.request(netKeyUpdate, ConfigNetKeyStatus), 'NetKey Update');
  const appKeyUpdate = ConfigAppKeyUpdate.encode({ ...KEY_INDEXES, appKey });
  assertSuccess(await client.request(appKeyUpdate, ConfigAppKeyStatus), 'AppKey Update');
  return { keyGeneration, keyPhase: 1 };
}

export async function executeKeyStep(
  { kind }: KeyStep,
  client: ConfigurationClient,
  configuration: DeviceConfiguration,
): Promise<ConfigurationChange> {
  if (kind === 'distributeKeys') return distributeKeys(client, configuration.keyGeneration + 1);
  const { transition, keyPhase } = PHASE_TRANSITIONS[kind];
  const request = ConfigKeyRefreshPhaseSet.encode({ netKeyIndex, transition });
  const response = await client.request(
    request,
    ConfigKeyRefreshPhaseStatus,
    ({ phase }) => phase === keyPhase,
  );
  assertSuccess(response, 'Key Refresh Phase Set');
  return { keyPhase };
}
