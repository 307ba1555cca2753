import { createNumberedNames } from '@eavelight/core';

import type { Candidate } from '../scan/useCandidates';

/** What the user typed for one device. */
export interface DeviceInput {
  name?: string;
  setupCode?: string;
}

export type DeviceInputs = Readonly<Record<string, DeviceInput>>;

export interface DeviceDraft extends DeviceInput {
  uuid: string;
  name: string;
  candidate: Candidate;
}

/**
 * Numbers `candidates` after the devices in `existingNames`. A device that has a record keeps its
 * name, and a typed name leaves the numbers of the other devices unchanged.
 */
export function createDeviceDrafts(
  candidates: readonly Candidate[],
  inputsByUuid: DeviceInputs,
  baseName: string,
  existingNames: readonly string[],
): DeviceDraft[] {
  const numberedNames = createNumberedNames(baseName, candidates.length, existingNames);
  return candidates.map((candidate) => {
    const numberedName = candidate.hasRecord ? undefined : numberedNames.shift();
    return {
      uuid: candidate.uuid,
      name: numberedName ?? candidate.name,
      candidate,
      ...inputsByUuid[candidate.uuid],
    };
  });
}
