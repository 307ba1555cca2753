import { booleanField, type LayoutValues, uint8, unsignedField } from './fields';
import { defineMessage } from './messageType';

const TAI_EPOCH_UNIX_SECONDS = 946_684_800;
const TAI_UTC_DELTA_SECONDS = 37;
const TAI_UTC_DELTA_BIAS = 255;
const ZONE_OFFSET_BIAS = 64;
const ZONE_OFFSET_STEP_MINUTES = 15;

/** The wire value of `taiUtcDelta` since the leap second of 2016. */
const CURRENT_TAI_UTC_DELTA = TAI_UTC_DELTA_SECONDS + TAI_UTC_DELTA_BIAS;

const taiSeconds = unsignedField(40);
const timeDetails = {
  subsecond: uint8,
  uncertainty: uint8,
  timeAuthority: booleanField(1),
  taiUtcDelta: unsignedField(15),
  timeZoneOffset: uint8,
};
const time = { taiSeconds, ...timeDetails };

export type TimeState = LayoutValues<typeof time>;

export const TimeGet = defineMessage(0x8237);
export const TimeSet = defineMessage(0x5c, time);
/** A node that does not know the time sends `taiSeconds` 0 alone. */
export const TimeStatus = defineMessage(0x5d, { taiSeconds }, timeDetails);

const zoneChange = { newTimeZoneOffset: uint8, taiOfZoneChange: taiSeconds };
export const TimeZoneGet = defineMessage(0x823b);
export const TimeZoneSet = defineMessage(0x823c, zoneChange);
export const TimeZoneStatus = defineMessage(0x823d, {
  currentTimeZoneOffset: uint8,
  ...zoneChange,
});

export function convertUnixToTaiSeconds(unixTimeMs: number): number {
  return Math.floor(unixTimeMs / 1000) - TAI_EPOCH_UNIX_SECONDS + TAI_UTC_DELTA_SECONDS;
}

/** Returns milliseconds since the Unix epoch for the wire values of a time message. */
export function convertTaiToUnixTime({
  taiSeconds,
  subsecond = 0,
  taiUtcDelta = CURRENT_TAI_UTC_DELTA,
}: Pick<TimeState, 'taiSeconds'> & Partial<TimeState>): number {
  const unixSeconds = taiSeconds + TAI_EPOCH_UNIX_SECONDS - (taiUtcDelta - TAI_UTC_DELTA_BIAS);
  return unixSeconds * 1000 + Math.round((subsecond * 1000) / 256);
}

export function encodeTimeZoneOffset(utcOffsetMinutes: number): number {
  return Math.round(utcOffsetMinutes / ZONE_OFFSET_STEP_MINUTES) + ZONE_OFFSET_BIAS;
}

/** Returns minutes east of UTC. */
export function decodeTimeZoneOffset(timeZoneOffset: number): number {
  return (timeZoneOffset - ZONE_OFFSET_BIAS) * ZONE_OFFSET_STEP_MINUTES;
}

/** Returns the values of a Time Set from a time authority. */
export function createTimeState(unixTimeMs: number, utcOffsetMinutes: number): TimeState {
  return {
    taiSeconds: convertUnixToTaiSeconds(unixTimeMs),
    subsecond: Math.floor(((unixTimeMs % 1000) * 256) / 1000),
    uncertainty: 0,
    timeAuthority: true,
    taiUtcDelta: CURRENT_TAI_UTC_DELTA,
    timeZoneOffset: encodeTimeZoneOffset(utcOffsetMinutes),
  };
}
