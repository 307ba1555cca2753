/** Limits that the server enforces, repeated here so that forms refuse before an edit is queued. */
export const LIMITS = {
  nameLength: 80,
  unicastAddressCount: 32_000,
  groupCount: 2_000,
  effectCount: 1_000,
  scheduleCount: 500,
  memberCount: 200,
  scenesPerGroup: 5,
  pixelCount: 1_000,
  bodyByteCount: 10 * 1024 * 1024,
  photoByteCount: 15 * 1024 * 1024,
} as const;

/** Above this device count, the app recommends the web console for bulk edits. */
export const LARGE_NETWORK_DEVICE_COUNT = 500;
