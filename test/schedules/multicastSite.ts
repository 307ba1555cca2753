import { buildRooflineLayout } from '../controller';
import { buildEffect, buildLightState } from '../factories';
import { createScheduledNetwork } from './scheduledNetwork';

/** Lights whose clocks are set. `layout` may replace the groups. */
export function createSite(lightCount, { type = 'colorWhite', ...layout } = {}) {
  const names = buildRooflineLayout(lightCount).groups.Roofline;
  const spec = { type, utcOffsetMinutes: -420 };
  const devices = Object.fromEntries(names.map((name) => [name, spec]));
  const network = createScheduledNetwork(devices, layout);
  const getColors = () => [...new Set(names.map(network.getColor))];
  return Object.assign(network, {
    getColors,
    getEveningColors() {
      network.setTime('2027-01-15T19:00');
      return getColors();
    },
    dropRequests(deviceName, { opcode }, count) {
      const { uuid: deviceId } = network.getDevice(deviceName);
      network.simulator.injectFault({ deviceId, step: { opcode }, effect: 'dropRequest', count });
    },
    updateRoofline(changes) {
      const groupId = network.getGroup('Roofline').id;
      network.backend.applyEdit({ kind: 'updateGroup', groupId, changes });
    },
    /** Schedules an effect that alternates red and blue lights. Returns the ID. */
    addEffectSchedule(fields = {}) {
      const effect = buildEffect({ pattern: 'static', colors: ['#ff0000', '#0000ff'] });
      network.backend.applyEdit({ kind: 'saveEffect', effect });
      const action = buildLightState({ mode: 'effect', effectId: effect.id });
      return network.addSchedule({ action, ...fields });
    },
    /** Whether `message` was sent, and only to the group. */
    wasMulticast(message) {
      const destinations = new Set(network.getMessages(message).map((each) => each.destination));
      return (
        destinations.size === 1 && destinations.has(network.getGroup('Roofline').meshGroupAddress)
      );
    },
  });
}
