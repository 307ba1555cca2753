import {
  buildConfiguration,
  buildDevice,
  buildGateway,
  buildGroup,
  buildNetwork,
  buildRecords,
  buildSchedule,
} from '../../../../test/factories';
import { NOW } from '../../../../test/schedules/roofline';
import { markFingerprint } from './fingerprints';
import { getSchedulePlan } from './plan';
import { getScheduleSyncStatus } from './syncStatus';

const group = buildGroup();
const schedule = buildSchedule({ groupIds: [group.id], startKind: 'sunset' });
const [{ fingerprint }] = getSchedulePlan(
  buildRecords({ groups: [group], schedules: [schedule] }),
).getGroupSet(group.id).schedules;
const STORED = { scheduleFingerprints: [fingerprint] };
const ATTEMPTED = { scheduleFingerprints: [markFingerprint(fingerprint, 'pending')] };

function getStatus(lights, scheduleChanges = {}, network = buildNetwork()) {
  const devices = lights.map(({ scheduleSupport = 'scheduler' }) =>
    buildDevice({ scheduleSupport }),
  );
  const records = buildRecords({
    network,
    devices,
    configurations: devices.map(({ id }, index) => buildConfiguration({ id, ...lights[index] })),
    groups: [{ ...group, deviceIds: devices.map(({ id }) => id) }],
    schedules: [{ ...schedule, ...scheduleChanges }],
  });
  return getScheduleSyncStatus(records, records.schedules[schedule.id], NOW);
}

test('counts the lights that acknowledged the schedule', () => {
  expect(getStatus([...Array(28).fill(STORED), {}, {}])).toMatchObject({
    kind: 'pending',
    runningDeviceCount: 28,
    deviceCount: 30,
    hasApproximateSunTimes: true,
  });
});

test.each([
  ['stored on every light', [STORED], {}, 'synced', 'synced'],
  ['edited since', [STORED], { endTime: '22:00' }, 'pending', 'pending'],
  ['attempted twice', [{ ...ATTEMPTED, scheduleFailureCount: 2 }], {}, 'pending', 'pending'],
  [
    'attempted three times',
    [STORED, { ...ATTEMPTED, scheduleFailureCount: 3 }],
    {},
    'failed',
    'failed',
  ],
  [
    'edited after failing',
    [{ ...ATTEMPTED, scheduleFailureCount: 3 }],
    { priority: 1 },
    'pending',
    'pending',
  ],
  ['deleted but still stored', [STORED], { isRemovalPending: true }, 'removing', 'pending'],
  ['disabled but still stored', [STORED], { enabled: false }, 'pending', 'pending'],
  ['disabled and erased', [{}], { enabled: false }, 'disabled', 'synced'],
  ['on a light without a scheduler', [{ scheduleSupport: 'none' }], {}, 'needsGateway', 'pending'],
  [
    'on a light that is not set up',
    [{ scheduleSupport: 'none', isSetUp: false }],
    {},
    'pending',
    'pending',
  ],
  [
    'past validUntil',
    [{ ...STORED, scheduleValidUntil: '2027-08-01T00:00:00Z' }],
    {},
    'expired',
    'synced',
  ],
  ['on an empty group', [], {}, 'noLights', 'synced'],
])('a schedule that is %s', (_name, lights, changes, kind, syncState) => {
  expect(getStatus(lights, changes)).toMatchObject({ kind, syncState });
});

test('a gateway runs the schedule on lights that cannot store it', () => {
  const lights = [
    { scheduleSupport: 'none' },
    { scheduleFingerprints: [markFingerprint(fingerprint, 'gateway')] },
  ];
  expect(getStatus(lights, {}, buildNetwork({ gateway: buildGateway() }))).toMatchObject({
    kind: 'synced',
    runningDeviceCount: 2,
  });
});
