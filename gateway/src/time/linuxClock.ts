import { existsSync } from 'node:fs';
import { readFile } from 'node:fs/promises';
import { uptime } from 'node:os';
import { join } from 'node:path';

import { z } from 'zod';

import { parseVersioned, replaceFile, serializeVersioned } from '../state/privateFiles';
import { createUptimeClock, type GatewayClock } from './gatewayClock';

const CLOCK_FILE_NAME = 'clock.json';
const BOOT_ID_PATH = '/proc/sys/kernel/random/boot_id';
/** systemd-timesyncd creates this file when NTP first sets the clock after a boot. */
const NTP_MARKER_PATH = '/run/systemd/timesync/synchronized';

const bootSchema = z.object({ bootId: z.string(), bootTime: z.number() });

interface LinuxClockOptions {
  stateDirectory: string;
  /** Whether a battery keeps the system clock running without power. */
  hasRealTimeClock: boolean;
  onError: (error: unknown) => void;
}

/** A clock that stays reliable across restarts of the daemon, until the computer reboots. */
export async function createLinuxClock(options: LinuxClockOptions): Promise<GatewayClock> {
  const path = join(options.stateDirectory, CLOCK_FILE_NAME);
  const bootId = (await readFile(BOOT_ID_PATH, 'utf8')).trim();
  // Without a readable file, the clock waits for one of its other sources.
  const savedBoot = await readFile(path, 'utf8')
    .then((text) => parseVersioned(text, bootSchema, path))
    .catch(() => null);
  const uptimeOffsetMs = uptime() * 1_000 - performance.now();
  return createUptimeClock({
    getUptimeMs: () => performance.now() + uptimeOffsetMs,
    bootTime: savedBoot?.bootId === bootId ? savedBoot.bootTime : null,
    onBootTime(bootTime) {
      replaceFile(path, serializeVersioned({ bootId, bootTime })).catch(options.onError);
    },
    isSystemClockReliable: () => options.hasRealTimeClock || existsSync(NTP_MARKER_PATH),
  });
}
