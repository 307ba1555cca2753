import type { DeviceConfiguration } from '@eavelight/api';
import {
  ConfigAppKeyDelete,
  ConfigAppKeyStatus,
  ConfigAppKeyUpdate,
  ConfigKeyRefreshPhaseGet,
  ConfigKeyRefreshPhaseSet,
  ConfigKeyRefreshPhaseStatus,
  ConfigNetKeyStatus,
  ConfigNetKeyUpdate,
  isMeshError,
} from '@eavelight/mesh';

import { assertSuccess, type ConfigurationClient, KEY_INDEXES } from './configurationClient';
import type { KeyStep } from './configurationPlan';
import type { ConfigurationChange } from './step';

const { netKeyIndex } = KEY_INDEXES;

async function updateNetKey(client: ConfigurationClient, generation: number): Promise<void> {
  const { netKey } = client.getKeySet(generation);
  const request = ConfigNetKeyUpdate.encode({ netKeyIndex, netKey });
  assertSuccess(await client.request(request, ConfigNetKeyStatus), 'NetKey Update');
}

async function updateAppKey(client: ConfigurationClient, generation: number): Promise<void> {
  const { appKey } = client.getKeySet(generation);
  const request = ConfigAppKeyUpdate.encode({ ...KEY_INDEXES, appKey });
  assertSuccess(await client.request(request, ConfigAppKeyStatus), 'AppKey Update');
}

/** Transition 3 revokes the old keys and returns to phase 0. */
async function setPhase(client: ConfigurationClient, keyPhase: 0 | 2): Promise<void> {
  const response = await client.request(
    ConfigKeyRefreshPhaseSet.encode({ netKeyIndex, transition: keyPhase === 0 ? 3 : 2 }),
    ConfigKeyRefreshPhaseStatus,
    ({ phase }) => phase === keyPhase,
  );
  assertSuccess(response, 'Key Refresh Phase Set');
}

/**
 * Returns the device's phase. It ignores transition 2 if it has already revoked the old keys, as
 * after a late transition 3 from a controller that was still finishing the previous Key Refresh.
 */
async function switchToNewKeys(client: ConfigurationClient): Promise<0 | 2> {
  try {
    await setPhase(client, 2);
    return 2;
  } catch (error) {
    if (!isMeshError(error, 'responseTimeout')) throw error;
    const request = ConfigKeyRefreshPhaseGet.encode({ netKeyIndex });
    const response = await client.request(request, ConfigKeyRefreshPhaseStatus);
    assertSuccess(response, 'Key Refresh Phase Get');
    if (response.phase !== 0) throw error;
    return 0;
  }
}

export async function executeKeyStep(
  { kind }: KeyStep,
  client: ConfigurationClient,
  configuration: DeviceConfiguration,
): Promise<ConfigurationChange> {
  if (kind === 'distributeKeys') {
    const keyGeneration = configuration.keyGeneration + 1;
    await updateNetKey(client, keyGeneration);
    await updateAppKey(client, keyGeneration);
    return { keyGeneration, keyPhase: 1 };
  }
  if (kind === 'useNewKeys') return { keyPhase: await switchToNewKeys(client) };
  await setPhase(client, 0);
  return { keyPhase: 0 };
}

/**
 * Brings a device that missed a Key Refresh to the network key of `targetGeneration`, and deletes
 * its application key, so that setup adds the new one. AppKey Update would not work: it needs
 * phase 1, which the first beacon from another node ends.
 */
export async function replaceKeys(
  client: ConfigurationClient,
  { keyGeneration, keyPhase }: DeviceConfiguration,
  targetGeneration: number,
): Promise<void> {
  let generation = client.getProxyGeneration();
  if (keyPhase === 2 && generation === keyGeneration) await setPhase(client, 0);
  // An interrupted attempt leaves the next generation's key, and a device accepts only that again.
  for (; generation < targetGeneration; generation++) {
    await updateNetKey(client.withGeneration(generation), generation + 1);
    await setPhase(client.withGeneration(generation + 1), 0);
  }
  const request = ConfigAppKeyDelete.encode(KEY_INDEXES);
  const response = await client
    .withGeneration(targetGeneration)
    .request(request, ConfigAppKeyStatus);
  assertSuccess(response, 'AppKey Delete');
}
