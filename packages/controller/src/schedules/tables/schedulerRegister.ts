import {
  SchedulerActionGet,
  SchedulerActionSet,
  SchedulerActionStatus,
  SchedulerGet,
  SchedulerStatus,
} from '@eavelight/mesh';

import { type DeviceSession, requestFromDevice } from '../requestFromDevice';
import {
  type EncodedEntry,
  encodeStatus,
  ENTRY_INDEXES,
  getEntryWrites,
  type SchedulerRegister,
} from './schedulerEntries';

/** Each entry that the light defines is taken from `assumed`, or read if `assumed` lacks it. */
export async function readRegister(
  session: DeviceSession,
  assumed: SchedulerRegister,
): Promise<SchedulerRegister> {
  const { schedules: definedMask } = await requestFromDevice(
    session,
    SchedulerGet.encode({}),
    SchedulerStatus,
  );
  const readEntry = async (index: number): Promise<EncodedEntry | null> =>
    encodeStatus(
      await requestFromDevice(
        session,
        SchedulerActionGet.encode({ index }),
        SchedulerActionStatus,
        (status) => status.index === index,
      ),
    );
  const register: SchedulerRegister = [];
  for (const index of ENTRY_INDEXES) {
    register.push(definedMask & (1 << index) ? (assumed[index] ?? (await readEntry(index))) : null);
  }
  return register;
}

export async function writeChangedEntries(
  session: DeviceSession,
  current: SchedulerRegister,
  target: SchedulerRegister,
): Promise<void> {
  for (const { values, isAcknowledgment } of getEntryWrites(current, target)) {
    const payload = SchedulerActionSet.encode(values);
    await requestFromDevice(session, payload, SchedulerActionStatus, isAcknowledgment);
  }
}
