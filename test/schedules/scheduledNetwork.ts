import { getScheduleSyncStatus } from '@eavelight/core';

import { createTestNetwork, type NetworkLayout } from '../controller';
import { buildLightState, buildSchedule } from '../factories';

export const RED = buildLightState({ mode: 'color', r: 255, g: 0, b: 0 });
export const GREEN = buildLightState({ mode: 'color', r: 0, g: 255, b: 0 });
export const BLUE = buildLightState({ mode: 'color', r: 0, g: 0, b: 255 });

/** The device types that store schedules. */
export const STORING_TYPES = ['colorWhite', 'pixel'];

/** Parses a date and time in Denver's standard time. */
export function parseWinterTime(dateTime: string): number {
  return Date.parse(`${dateTime}-07:00`);
}

/** A network in Denver at noon on 2027-01-15, whose devices are all in the group "Roofline". */
export function createScheduledNetwork(
  devices: NetworkLayout['devices'],
  layout: NetworkLayout = {},
) {
  const network = createTestNetwork({
    devices,
    groups: { Roofline: Object.keys(devices) },
    ...layout,
  });
  const { backend, simulator } = network;
  return Object.assign(network, {
    /** By default, red from 18:00 to 23:00 every day. Returns the ID. */
    addSchedule(fields = {}) {
      const schedule = buildSchedule({
        groupIds: [network.getGroup('Roofline').id],
        action: RED,
        ...fields,
      });
      backend.applyEdit({ kind: 'saveSchedules', schedules: [schedule] });
      return schedule.id;
    },
    updateSchedule(scheduleId, changes) {
      backend.applyEdit({ kind: 'updateSchedule', scheduleId, changes });
    },
    getSyncStatus(scheduleId) {
      return getScheduleSyncStatus(
        backend.records,
        backend.records.schedules[scheduleId],
        simulator.clock.getTime(),
      );
    },
    /** Opens the app within range, lets it sync, and closes it. */
    async syncOnce(installation?) {
      const phone = await network.connectController(installation);
      await jest.advanceTimersByTimeAsync(2_000);
      await phone.dispose();
    },
    setTime(dateTime) {
      simulator.setTime(parseWinterTime(dateTime));
    },
    setPower(deviceName, isPowered) {
      simulator.updateDevice(network.getDevice(deviceName).uuid, { isPowered });
    },
    /** The visible color, or "off". */
    getColor(deviceName) {
      const { isOn, color } = network.getOutput(deviceName);
      return isOn ? color : 'off';
    },
    getColorAt(deviceName, dateTime) {
      this.setTime(dateTime);
      return this.getColor(deviceName);
    },
    /** The messages of one type since `simulator.resetStatistics`. */
    getMessages({ opcode }) {
      return simulator.getMessages().filter((message) => message.opcode === opcode);
    },
  });
}
