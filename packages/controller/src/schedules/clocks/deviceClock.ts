import { getOffsetChanges, getZoneRules, SEARCH_DAY_COUNT, type ZoneRules } from '@eavelight/core';
import {
  convertTaiToUnixTime,
  convertUnixToTaiSeconds,
  createTimeState,
  encodeTimeZoneOffset,
  type MessageValues,
  TimeGet,
  TimeSet,
  TimeStatus,
  TimeZoneSet,
  TimeZoneStatus,
} from '@eavelight/mesh';

import type { ControllerContext } from '../../context';
import { type DeviceSession, requestFromDevice } from '../requestFromDevice';
import { MINUTE_MS } from '../timers';

const MAX_CLOCK_ERROR_MS = 5_000;
/** A Time Set that waited for the limiter or was retried carries an old time, and is repeated. */
const MAX_SET_ERROR_MS = 1_500;
const MAX_SET_COUNT = 6;
const OFFSET_SEARCH_MS = SEARCH_DAY_COUNT * 24 * 60 * MINUTE_MS;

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

/** Whether the light has the right time and UTC offset. */
export async function checkClock(session: DeviceSession): Promise<boolean> {
  const status = await requestFromDevice(session, TimeGet.encode({}), TimeStatus);
  return isAccurate(session, status, MAX_CLOCK_ERROR_MS);
}

/** Gives the light the zone's next offset change, or cancels the one that it holds. */
export async function writeOffsetChange(session: DeviceSession): Promise<void> {
  const zone = getNetworkZone(session.context);
  const now = session.context.clock.getTime();
  const [change] = getOffsetChanges(zone, now, now + OFFSET_SEARCH_MS);
  const payload = TimeZoneSet.encode({
    newTimeZoneOffset: encodeTimeZoneOffset(change?.offset ?? zone.getOffset(now)),
    taiOfZoneChange: change ? convertUnixToTaiSeconds(change.time) : 0,
  });
  await requestFromDevice(session, payload, TimeZoneStatus);
}

export async function setClock(session: DeviceSession): Promise<void> {
  const { context, device } = session;
  // The time goes last: after an interruption, the clock must still fail its check.
  if (device.scheduleSupport === 'scheduler') await writeOffsetChange(session);
  for (let setCount = 0; setCount < MAX_SET_COUNT; setCount++) {
    const now = context.clock.getTime();
    const payload = TimeSet.encode(createTimeState(now, getNetworkZone(context).getOffset(now)));
    if (
      isAccurate(session, await requestFromDevice(session, payload, TimeStatus), MAX_SET_ERROR_MS)
    )
      return;
  }
  throw new Error(
    `The clock of device ${device.id} is wrong after ${MAX_SET_COUNT} Time Set messages`,
  );
}
