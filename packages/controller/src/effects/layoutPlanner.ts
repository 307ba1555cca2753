import type { Device, NetworkRecords } from '@eavelight/api';
import { getDeviceGroups, getGroupDevices, memoizeByIdentity } from '@eavelight/core';

import type { ControllerContext } from '../context';
import type { ReconcilerStep, StepPlanner } from '../reconciler/step';
import {
  computeChecksum,
  encodeLayoutTable,
  type LayoutEntry,
  PixelCountGet,
  PixelCountStatus,
  writeTable,
} from '../vendor';

const LAYOUT_STEP_PREFIX = 'layout:';

const getPixelPositions = memoizeByIdentity((devices: readonly Device[]) => {
  const firstPixelIndexes = new Map<string, number>();
  let totalPixelCount = 0;
  for (const { id, pixelCount } of devices) {
    firstPixelIndexes.set(id, totalPixelCount);
    totalPixelCount += pixelCount ?? 0;
  }
  return { firstPixelIndexes, totalPixelCount };
});

function getLayoutEntries(records: NetworkRecords, deviceId: string): LayoutEntry[] {
  return getDeviceGroups(records, deviceId).map((group) => {
    const { firstPixelIndexes, totalPixelCount } = getPixelPositions(
      getGroupDevices(records, group.id),
    );
    return {
      groupAddress: group.meshGroupAddress,
      firstPixelIndex: firstPixelIndexes.get(deviceId) ?? 0,
      totalPixelCount,
    };
  });
}

function createPixelCountStep(context: ControllerContext, device: Device): ReconcilerStep {
  return {
    key: 'pixelCount',
    async execute({ signal }) {
      const { pixelCount } = await context.link.request(
        device.meshAddress,
        PixelCountGet.encode({}),
        (payload) => PixelCountStatus.decode(payload),
        { priority: 'background', signal },
      );
      await context.host.updateDevices([{ id: device.id, pixelCount }]);
      return {};
    },
  };
}

/** Reads a new pixel light's `pixelCount`, and writes each pixel light's layout table. */
export function createLayoutPlanner(context: ControllerContext): StepPlanner {
  return {
    getSteps(device, { completedSteps }, records) {
      // The server accepts neither `pixelCount` nor `completedSteps` from a member.
      if (records.network.role === 'member') return [];
      const { pixelCount, isReversed } = device;
      if (pixelCount === null) {
        const hasVendorModel = device.scheduleSupport === 'rules';
        return hasVendorModel ? [createPixelCountStep(context, device)] : [];
      }

      const bytes = encodeLayoutTable({
        pixelCount,
        isReversed,
        entries: getLayoutEntries(records, device.id),
      });
      const key = `${LAYOUT_STEP_PREFIX}${computeChecksum(bytes).toString(16)}`;
      if (completedSteps.includes(key)) return [];
      const step: ReconcilerStep = {
        key,
        async execute({ configuration, signal }) {
          await writeTable(context.link, device.meshAddress, { tableId: 'layout', bytes }, signal);
          const otherKeys = configuration.completedSteps.filter(
            (stepKey) => !stepKey.startsWith(LAYOUT_STEP_PREFIX),
          );
          return { completedSteps: [...otherKeys, key] };
        },
      };
      return [step];
    },
  };
}
