import type { ControllerLease } from '@eavelight/api';
import { LocalNode, type MeshKeys } from '@eavelight/mesh';
import { z } from 'zod';

import type { ControllerHost } from '../host';

const sequenceStateSchema = z.object({
  reservation: z.object({ address: z.int(), ivIndex: z.int(), reservedUntil: z.int() }).nullable(),
  ivState: z
    .object({ ivIndex: z.int(), isUpdateActive: z.boolean(), changedAt: z.number().nullable() })
    .nullable(),
});

type SequenceState = z.infer<typeof sequenceStateSchema>;

function parseSequenceState(text: string | null, lease: ControllerLease): SequenceState {
  if (text === null) return { reservation: null, ivState: null };
  try {
    return sequenceStateSchema.parse(JSON.parse(text));
  } catch {
    // Any number of the lease may have been used, so only a renewal is safe.
    const { address, ivIndex, sequenceEnd } = lease;
    return { reservation: { address, ivIndex, reservedUntil: sequenceEnd }, ivState: null };
  }
}

/** Creates this controller's node, with its sequence and IV state persisted through `host`. */
export async function createLocalNode(
  host: ControllerHost,
  options: { keys: MeshKeys; lease: ControllerLease; onLeaseNeeded: () => void },
): Promise<LocalNode> {
  let state = parseSequenceState(await host.loadSequenceState(), options.lease);
  const saveState = (change: Partial<SequenceState>): Promise<void> => {
    state = { ...state, ...change };
    return host.saveSequenceState(JSON.stringify(state));
  };
  return new LocalNode({
    ...options,
    ...state,
    persistReservation: (reservation) => saveState({ reservation }),
    persistIvState: (ivState) => saveState({ ivState }),
  });
}
