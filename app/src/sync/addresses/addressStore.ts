import {
  type AddressBlock,
  type AddressKind,
  type ApiClient,
  ApiError,
  type ControllerLease,
  isApiError,
  type LeaseRequest,
  leaseSchema,
} from '@eavelight/api';
import { SerialQueue } from '@eavelight/mesh';
import { isEqual, sumBy } from 'es-toolkit';
import { z } from 'zod';

import type { SecureItem } from '../storage/secureItem';

const ADDRESS_KINDS = ['unicast', 'group'] as const;
export const BLOCK_SIZES: Record<AddressKind, number> = { unicast: 512, group: 32 };

/** The server assigns these to the creator of a network, who may use them before the upload. */
export const CREATOR_LEASE: ControllerLease = {
  address: 0x7fff,
  ivIndex: 0,
  sequenceStart: 0,
  sequenceEnd: 2 ** 18,
};
const CREATOR_BLOCKS: AddressBlock[] = [
  { kind: 'unicast', start: 0x0001, end: 0x0001 + BLOCK_SIZES.unicast },
  { kind: 'group', start: 0xc001, end: 0xc001 + BLOCK_SIZES.group },
];

const controllerSchema = z.object({
  controllerId: z.string(),
  lease: leaseSchema.nullable(),
  isRemoteOnly: z.boolean(),
  sequenceState: z.string().nullable(),
  /** The unused part of each leased block. */
  blocks: z.array(z.object({ kind: z.enum(ADDRESS_KINDS), start: z.number(), end: z.number() })),
  /** The `Idempotency-Key` of the next request, so that a lost response wastes no block. */
  blockRequestIds: z.record(z.enum(ADDRESS_KINDS), z.string()),
});

type ControllerRecord = z.infer<typeof controllerSchema>;

/** This phone has no leased address of `kind` left, and the server gave it none. */
export class AllocationError extends Error {
  constructor(
    readonly kind: AddressKind,
    cause: ApiError,
  ) {
    super(`No ${kind} address is left, and leasing a block failed with ${cause.code}.`, { cause });
    this.name = 'AllocationError';
  }
}

interface AddressStoreOptions {
  api: Pick<ApiClient, 'leaseAddressBlock' | 'leaseController'>;
  createId: () => string;
  item: SecureItem;
  networkId: string;
}

/**
 * This phone's controller ID, lease, sequence state and address blocks in one network. They form
 * one secure storage item, which backups do not copy to another phone. A phone that loses its
 * counters therefore also loses its controller ID, and cannot repeat a number or an address.
 */
export class AddressStore {
  record: Readonly<ControllerRecord>;
  private readonly writes = new SerialQueue();
  private readonly requests = new SerialQueue();
  /** The kinds that the network has no block of. That is final, as addresses are never reused. */
  private readonly exhaustedKinds = new Set<AddressKind>();

  constructor(private readonly options: AddressStoreOptions) {
    this.record = {
      controllerId: options.createId(),
      lease: null,
      isRemoteOnly: false,
      sequenceState: null,
      blocks: [],
      blockRequestIds: { unicast: options.createId(), group: options.createId() },
    };
  }

  async load(): Promise<void> {
    const storedRecord = await this.options.item.read(controllerSchema);
    if (storedRecord) this.record = storedRecord;
    else await this.options.item.write(this.record);
  }

  assignCreatorAddresses(): Promise<void> {
    return this.updateRecord(() => ({ lease: CREATOR_LEASE, blocks: CREATOR_BLOCKS }));
  }

  saveSequenceState(sequenceState: string): Promise<void> {
    return this.updateRecord(() => ({ sequenceState }));
  }

  requestLease(getRequest: () => LeaseRequest): Promise<void> {
    const { api, networkId } = this.options;
    return this.requests.run(async () => {
      const lease = await api
        .leaseController(networkId, this.record.controllerId, getRequest())
        .catch((error: unknown) => {
          if (isApiError(error, 'no_controller_address')) return null;
          throw error;
        });
      if (lease && isEqual(lease, this.record.lease)) return;
      await this.updateRecord(() => ({ lease, isRemoteOnly: lease === null }));
    });
  }

  /** Leases the next block of each kind of which at most half a block is left. */
  replenishBlocks(): Promise<void> {
    return this.requests.run(async () => {
      for (const kind of ADDRESS_KINDS) {
        if (this.exhaustedKinds.has(kind)) continue;
        const blocks = this.record.blocks.filter((block) => block.kind === kind);
        if (sumBy(blocks, ({ start, end }) => end - start) > BLOCK_SIZES[kind] / 2) continue;
        await this.leaseBlock(kind).catch((error: unknown) => {
          // In a full network the remaining addresses are still usable.
          if (!isApiError(error, 'limit_exceeded')) throw error;
          this.exhaustedKinds.add(kind);
        });
      }
    });
  }

  /** Persistently takes `addressCount` consecutive addresses and returns the first. */
  async allocateAddresses(kind: AddressKind, addressCount: number): Promise<number> {
    for (;;) {
      const address = await this.allocateFromBlocks(kind, addressCount);
      if (address !== null) return address;
      await this.requests
        .run(() => this.leaseBlock(kind))
        .catch((error: unknown) => {
          throw error instanceof ApiError ? new AllocationError(kind, error) : error;
        });
    }
  }

  waitUntilIdle(): Promise<void> {
    return this.writes.run(() => Promise.resolve());
  }

  private allocateFromBlocks(kind: AddressKind, addressCount: number): Promise<number | null> {
    return this.writes.run(async () => {
      const isTooSmall = (block: AddressBlock): boolean =>
        block.kind === kind && block.end - block.start < addressCount;
      const blocks = this.record.blocks.filter((block) => !isTooSmall(block));
      const source = blocks.find((block) => block.kind === kind);
      if (!source) return null;
      const remainder = { ...source, start: source.start + addressCount };
      await this.writeRecord({
        blocks: blocks.map((block) => (block === source ? remainder : block)),
      });
      return source.start;
    });
  }

  private async leaseBlock(kind: AddressKind): Promise<void> {
    const { api, createId, networkId } = this.options;
    const block = await api.leaseAddressBlock(
      networkId,
      { kind, controllerId: this.record.controllerId },
      { idempotencyKey: this.record.blockRequestIds[kind] },
    );
    await this.updateRecord(({ blocks, blockRequestIds }) => ({
      blocks: [...blocks, block],
      blockRequestIds: { ...blockRequestIds, [kind]: createId() },
    }));
  }

  private updateRecord(
    getChanges: (record: ControllerRecord) => Partial<ControllerRecord>,
  ): Promise<void> {
    return this.writes.run(() => this.writeRecord(getChanges(this.record)));
  }

  private async writeRecord(changes: Partial<ControllerRecord>): Promise<void> {
    const record = { ...this.record, ...changes };
    await this.options.item.write(record);
    this.record = record;
  }
}
