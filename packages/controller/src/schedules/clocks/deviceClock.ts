import { getOffsetChanges, getZoneRules, SEARCH_DAY_COUNT, type ZoneRules } from '@eavelight/core';
import {
  convertTaiToUnixTime,
  convertUnixToTaiSeconds,
  createTimeState,
  encodeTimeZoneOffset,
  MeshError,
  type MessageValues,
  TimeGet,
  TimeSet,
  TimeStatus,
  TimeZoneSet,
  TimeZoneStatus,
} from '@eavelight/mesh';

import type { ControllerContext } from '../../context';
import { type DeviceSession, requestFromDevice } from '../requestFromDevice';
import { DAY_MS, MINUTE_MS } from '../timers';

const MAX_CLOCK_ERROR_MS = 5_000;
/** A 50 ppm crystal drifts by 26 minutes in a year. */
const MAX_DRIFT_MS = 30 * MINUTE_MS;
/** A Time Set that waited for the limiter or was retried carries an old time, and is repeated. */
const MAX_SET_ERROR_MS = 1_500;
const MAX_SET_COUNT = 6;
const OFFSET_SEARCH_MS = SEARCH_DAY_COUNT * DAY_MS;

function getNetworkZone({ host }: ControllerContext): ZoneRules {
  return getZoneRules(host.getRecords().network.timezone);
}

function isAccurate(
  { context, device }: DeviceSession,
  status: MessageValues<typeof TimeStatus>,
  maxErrorMs: number,
): boolean {
  const now = context.clock.getTime();
  if (Math.abs(convertTaiToUnixTime(status) - now) > maxErrorMs) return false;
  // A pixel light takes its UTC offsets from its rules table.
  if (device.scheduleSupport === 'rules') return true;
  return status.timeZoneOffset === encodeTimeZoneOffset(getNetworkZone(context).getOffset(now));
}

/** `drifted`: wrong by so little that the light has run its schedules. `lost`: as after a power cut. */
export type ClockReading =
  { condition: 'accurate' | 'lost' | 'wrong' } | { condition: 'drifted'; time: number };

export async function readClock(session: DeviceSession): Promise<ClockReading> {
  const status = await requestFromDevice(session, TimeGet.encode({}), TimeStatus);
  if (status.taiSeconds === 0) return { condition: 'lost' };
  if (isAccurate(session, status, MAX_CLOCK_ERROR_MS)) return { condition: 'accurate' };
  return isAccurate(session, status, MAX_DRIFT_MS)
    ? { condition: 'drifted', time: convertTaiToUnixTime(status) }
    : { condition: 'wrong' };
}

/** Sends the zone's next offset change, or none. Returns whether the light's present offset is right. */
async function sendOffsetChange(session: DeviceSession): Promise<boolean> {
  const zone = getNetworkZone(session.context);
  const now = session.context.clock.getTime();
  const [change] = getOffsetChanges(zone, now, now + OFFSET_SEARCH_MS);
  const payload = TimeZoneSet.encode({
    newTimeZoneOffset: encodeTimeZoneOffset(change?.offset ?? zone.getOffset(now)),
    taiOfZoneChange: change ? convertUnixToTaiSeconds(change.time) : 0,
  });
  const { currentTimeZoneOffset } = await requestFromDevice(session, payload, TimeZoneStatus);
  return currentTimeZoneOffset === encodeTimeZoneOffset(zone.getOffset(now));
}

/** Replacing a change that has happened returns some lights to the offset of their last Time Set. */
export async function writeOffsetChange(session: DeviceSession): Promise<void> {
  if (!(await sendOffsetChange(session))) await setClock(session);
}

export async function setClock(session: DeviceSession): Promise<void> {
  const { context, device } = session;
  // The time goes last: after an interruption, the clock must still fail its check.
  if (device.scheduleSupport === 'scheduler') await sendOffsetChange(session);
  for (let setCount = 0; setCount < MAX_SET_COUNT; setCount++) {
    const now = context.clock.getTime();
    const payload = TimeSet.encode(createTimeState(now, getNetworkZone(context).getOffset(now)));
    if (
      isAccurate(session, await requestFromDevice(session, payload, TimeStatus), MAX_SET_ERROR_MS)
    )
      return;
  }
  throw new MeshError(
    'responseTimeout',
    `The clock of device ${device.id} is wrong after ${MAX_SET_COUNT} Time Set messages`,
  );
}
