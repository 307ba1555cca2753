import type { ControllerEdit } from '@eavelight/api';

/** A configuration takes up to 10 KB, and a request must finish in 10 s on a slow uplink. */
export const MAX_BATCH_CONFIGURATION_COUNT = 100;

/** Merges consecutive configuration edits, so that a long queue takes few requests. */
export function batchEdits(edits: readonly ControllerEdit[]): ControllerEdit[] {
  const batches: ControllerEdit[] = [];
  for (const edit of edits) {
    const lastBatch = batches.at(-1);
    const configurations =
      lastBatch?.kind === 'saveConfigurations' && edit.kind === 'saveConfigurations'
        ? [...lastBatch.configurations, ...edit.configurations]
        : null;
    if (configurations && configurations.length <= MAX_BATCH_CONFIGURATION_COUNT) {
      batches[batches.length - 1] = { kind: 'saveConfigurations', configurations };
    } else {
      batches.push(edit);
    }
  }
  return batches;
}
