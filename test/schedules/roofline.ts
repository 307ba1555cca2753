import { buildDevice, buildGroup, buildRecords, buildSchedule } from '../factories';

const device = buildDevice();
export const roofline = buildGroup({ deviceIds: [device.id] });

/** Wednesday, 10:00 in Denver. */
export const NOW = Date.parse('2027-09-01T10:00-06:00');

/** One light in Denver, with a schedule for each entry. The key is the schedule's ID. */
export function buildRooflineRecords(schedulesById, lists = {}) {
  const schedules = Object.entries(schedulesById).map(([id, fields]) =>
    buildSchedule({ id, groupIds: [roofline.id], ...fields }),
  );
  return buildRecords({ devices: [device], groups: [roofline], schedules, ...lists });
}
