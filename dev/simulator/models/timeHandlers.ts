import {
  convertTaiToUnixTime,
  convertUnixToTaiSeconds,
  createTimeState,
  decodeTimeZoneOffset,
  encodeTimeZoneOffset,
  ModelId,
  TimeGet,
  TimeSet,
  TimeStatus,
  TimeZoneGet,
  TimeZoneSet,
  TimeZoneStatus,
} from '@eavelight/mesh';

import { defineHandler, type MessageHandler, type ModelRequest } from './messageHandler';

function getTimeStatus({ node: { clock } }: ModelRequest): Uint8Array {
  const time = clock.getTime();
  if (time === null || convertUnixToTaiSeconds(time) <= 0)
    return TimeStatus.encode({ taiSeconds: 0 });
  return TimeStatus.encode({
    ...createTimeState(time, clock.getUtcOffsetMinutes()),
    timeAuthority: false,
  });
}

function getZoneStatus({ node }: ModelRequest): Uint8Array {
  const { zoneChange } = node.state.time;
  const utcOffsetMinutes = node.clock.getUtcOffsetMinutes();
  return TimeZoneStatus.encode({
    currentTimeZoneOffset: encodeTimeZoneOffset(utcOffsetMinutes),
    newTimeZoneOffset: encodeTimeZoneOffset(zoneChange?.utcOffsetMinutes ?? utcOffsetMinutes),
    taiOfZoneChange: zoneChange ? convertUnixToTaiSeconds(zoneChange.time) : 0,
  });
}

export const timeHandlers: MessageHandler[] = [
  defineHandler(ModelId.timeServer, TimeGet, getTimeStatus),
  defineHandler(ModelId.timeSetupServer, TimeSet, (request, values) => {
    const time = values.taiSeconds === 0 ? null : convertTaiToUnixTime(values);
    request.node.clock.setTime(time, decodeTimeZoneOffset(values.timeZoneOffset));
    return getTimeStatus(request);
  }),

  defineHandler(ModelId.timeServer, TimeZoneGet, getZoneStatus),
  defineHandler(ModelId.timeSetupServer, TimeZoneSet, (request, values) => {
    const time = convertTaiToUnixTime({ taiSeconds: values.taiOfZoneChange });
    const utcOffsetMinutes = decodeTimeZoneOffset(values.newTimeZoneOffset);
    request.node.clock.setZoneChange(
      values.taiOfZoneChange === 0 ? null : { time, utcOffsetMinutes },
    );
    return getZoneStatus(request);
  }),
];
