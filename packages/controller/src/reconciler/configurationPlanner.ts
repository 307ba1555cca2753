import type { Device, DeviceConfiguration } from '@eavelight/api';
import { ALL_LIGHTS_ADDRESS } from '@eavelight/core';
import { union } from 'es-toolkit';

import type { ControllerHost } from '../host';
import type { ConfigurationClient } from './configurationClient';
import {
  type ConfigurationStep,
  getConfigurationSteps,
  getStepKey,
  SETUP_KEY_PREFIX,
} from './configurationPlan';
import { executeKeyStep, replaceKeys } from './keySteps';
import { executeSetupStep, readComposition } from './setupSteps';
import type { ConfigurationChange, StepContext, StepPlanner } from './step';
import { findSubscriptionLists } from './subscriptionLists';
import { executeSubscriptionStep, getPartialSubscriptionChange } from './subscriptionSteps';

async function executeStep(
  step: ConfigurationStep,
  host: ControllerHost,
  client: ConfigurationClient,
  configuration: DeviceConfiguration,
): Promise<ConfigurationChange> {
  const { completedSteps, keyGeneration } = configuration;
  const featureSteps = completedSteps.filter((key) => !key.startsWith(SETUP_KEY_PREFIX));
  const stepsWithSetupKey = [...completedSteps, SETUP_KEY_PREFIX + getStepKey(step)];
  switch (step.kind) {
    case 'readComposition':
      await host.updateDevices([await readComposition(client)]);
      return {};
    case 'findSubscriptionLists': {
      const listKeys = await findSubscriptionLists(client, host.getRecords());
      // The probe can undo a subscription that another controller has recorded meanwhile.
      return { completedSteps: union(stepsWithSetupKey, listKeys), groupAddresses: [] };
    }
    case 'completeSetup':
      return { isSetUp: true, completedSteps: featureSteps };
    case 'replaceKeys':
      await replaceKeys(client, configuration, step.generation);
      return {
        keyGeneration: step.generation,
        keyPhase: 0,
        isSetUp: false,
        completedSteps: featureSteps,
      };
    case 'distributeKeys':
    case 'useNewKeys':
    case 'revokeOldKeys':
      return executeKeyStep(step, client, configuration);
    case 'subscribe':
    case 'unsubscribe':
    case 'rejectAddress':
      return executeSubscriptionStep(step, client, configuration);
    default:
      await executeSetupStep(step, client, keyGeneration);
      return { completedSteps: stepsWithSetupKey };
  }
}

function getInterruptionChange(
  step: ConfigurationStep,
  configuration: DeviceConfiguration,
): ConfigurationChange {
  if (step.kind === 'findSubscriptionLists')
    return getPartialSubscriptionChange(ALL_LIGHTS_ADDRESS, configuration);
  return 'address' in step ? getPartialSubscriptionChange(step.address, configuration) : {};
}

/** Plans setup, keys and subscriptions. Without the device key, as for a Member, it plans nothing. */
export function createConfigurationPlanner(
  host: ControllerHost,
  createClient: (device: Device, context: StepContext) => ConfigurationClient,
): StepPlanner {
  return {
    getSteps(device, configuration, records) {
      if (!host.getKeys()?.deviceKeys[device.id]) return [];
      return getConfigurationSteps(device, configuration, records).map((step) => ({
        key: getStepKey(step),
        getInterruptionChange: () => getInterruptionChange(step, configuration),
        execute: (context) => executeStep(step, host, createClient(device, context), configuration),
      }));
    },
  };
}
