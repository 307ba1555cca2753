import type { DeviceUpdate } from '@eavelight/api';
import {
  bytesToHex,
  ConfigAppKeyAdd,
  ConfigAppKeyStatus,
  ConfigCompositionDataGet,
  ConfigCompositionDataStatus,
  ConfigDefaultTtlSet,
  ConfigDefaultTtlStatus,
  ConfigModelAppBind,
  ConfigModelAppStatus,
  ConfigRelaySet,
  ConfigRelayStatus,
  decodeCompositionData,
  DEFAULT_TTL,
  GenericOnPowerUpSet,
  GenericOnPowerUpStatus,
  isSameModel,
  OnPowerUp,
} from '@eavelight/mesh';

import {
  assertSuccess,
  type ConfigurationClient,
  ConfigurationError,
  KEY_INDEXES,
} from './configurationClient';
import type { SetupStep } from './configurationPlan';
import { getDeviceProfile } from './deviceProfile';

/** Three transmissions, 20 ms apart. */
const RELAY_SETTINGS = { relay: 1, count: 2, intervalSteps: 1 };

/** Reads Composition Data page 0 and returns the fields that follow from it. */
export async function readComposition(client: ConfigurationClient): Promise<DeviceUpdate> {
  const { id } = client.device;
  const request = ConfigCompositionDataGet.encode({ page: 0 });
  const { data } = await client.request(request, ConfigCompositionDataStatus);
  const composition = decodeCompositionData(data);
  if (!composition) throw new ConfigurationError(`Device ${id} has malformed Composition Data.`);
  return { id, ...getDeviceProfile(composition), compositionData: bytesToHex(data) };
}

export async function executeSetupStep(
  step: SetupStep,
  client: ConfigurationClient,
  keyGeneration: number,
): Promise<void> {
  switch (step.kind) {
    case 'addAppKey': {
      const { appKey } = client.getKeySet(keyGeneration);
      const request = ConfigAppKeyAdd.encode({ ...KEY_INDEXES, appKey });
      assertSuccess(await client.request(request, ConfigAppKeyStatus), 'AppKey Add');
      return;
    }
    case 'setTtl':
      await client.request(
        ConfigDefaultTtlSet.encode({ ttl: DEFAULT_TTL }),
        ConfigDefaultTtlStatus,
      );
      return;
    case 'enableRelay':
      await client.request(ConfigRelaySet.encode(RELAY_SETTINGS), ConfigRelayStatus);
      return;
    case 'bindModel': {
      const request = ConfigModelAppBind.encode({
        elementAddress: client.device.meshAddress,
        appKeyIndex: KEY_INDEXES.appKeyIndex,
        model: step.model,
      });
      const response = await client.request(request, ConfigModelAppStatus, ({ model }) =>
        isSameModel(model, step.model),
      );
      assertSuccess(response, 'Model App Bind');
      return;
    }
    case 'setOnPowerUp': {
      const request = GenericOnPowerUpSet.encode({ onPowerUp: OnPowerUp.restore });
      await client.requestWithAppKey(request, GenericOnPowerUpStatus);
    }
  }
}
