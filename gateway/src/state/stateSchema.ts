import {
  changePageSchema,
  controllerEditSchema,
  leaseSchema,
  networkKeysSchema,
  networkRecordsSchema,
  networkStatusSchema,
} from '@eavelight/api';
import { z } from 'zod';

export const pairingSchema = z.object({
  serverUrl: z.url(),
  gatewayId: z.string(),
  networkId: z.string(),
  token: z.string(),
});

export const stateSchema = z.object({
  /** How many changes this state includes, which is also the index of the next one. */
  changeCount: z.int(),
  pairing: pairingSchema,
  /** The server's data. Null until the first pull. */
  replica: z
    .object({ records: networkRecordsSchema, keys: networkKeysSchema, cursor: z.string() })
    .nullable(),
  lease: leaseSchema.nullable(),
  sequenceState: z.string().nullable(),
  editQueue: z.array(z.object({ changeIndex: z.int(), edit: controllerEditSchema })),
  status: networkStatusSchema,
  isStatusUploaded: z.boolean(),
});

const stateChangeSchema = z.discriminatedUnion('kind', [
  z.object({
    kind: z.literal('applyPages'),
    pages: z.array(changePageSchema),
    /** Null if the keys are unchanged. */
    keys: networkKeysSchema.nullable(),
    isFullLoad: z.boolean(),
  }),
  z.object({ kind: z.literal('setLease'), lease: leaseSchema }),
  z.object({ kind: z.literal('setSequenceState'), sequenceState: z.string() }),
  z.object({ kind: z.literal('enqueueEdit'), edit: controllerEditSchema }),
  z.object({ kind: z.literal('dequeueEdits'), lastChangeIndex: z.int() }),
  z.object({
    kind: z.literal('updateStatus'),
    status: networkStatusSchema,
    isStatusUploaded: z.boolean(),
  }),
]);

export const journalEntrySchema = z.object({ changeIndex: z.int(), change: stateChangeSchema });

export type Pairing = z.infer<typeof pairingSchema>;
export type GatewayState = z.infer<typeof stateSchema>;
export type StateChange = z.infer<typeof stateChangeSchema>;
