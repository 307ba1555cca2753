import fc from 'fast-check';

import { LEASE } from '../../../../test/mesh/fakeProxy';
import { SequenceAllocator } from './sequenceAllocator';

let reservation, ivIndex, persistReservation, onLeaseNeeded;

function createAllocator(lease = LEASE) {
  return new SequenceAllocator(
    { lease, reservation, persistReservation, onLeaseNeeded },
    () => ivIndex,
  );
}

function resetStorage() {
  reservation = null;
  ivIndex = 0;
  onLeaseNeeded = jest.fn();
  persistReservation = jest.fn(async (value) => {
    reservation = value;
  });
}

beforeEach(resetStorage);

it('persists one block for 256 ascending numbers', async () => {
  const allocator = createAllocator();
  const sequences = await Promise.all(Array.from({ length: 257 }, () => allocator.allocate()));
  expect(sequences.map(({ seq }) => seq)).toEqual([...Array(257).keys()]);
  expect(persistReservation.mock.calls.map(([value]) => value.reservedUntil)).toEqual([256, 512]);
});

it('uses no number from a block that was not persisted', async () => {
  persistReservation.mockRejectedValueOnce(new Error('Storage is full'));
  const allocator = createAllocator();
  await expect(allocator.allocate()).rejects.toThrow('Storage is full');
  await allocator.allocate();
  expect(reservation.reservedUntil).toBe(256);
});

it('stops at the end of the lease and continues after a renewal', async () => {
  const allocator = createAllocator({ ...LEASE, sequenceStart: 500, sequenceEnd: 501 });
  expect((await allocator.allocate()).seq).toBe(500);
  await expect(allocator.allocate()).rejects.toMatchObject({ code: 'sequenceExhausted' });
  allocator.setLease({ ...LEASE, sequenceStart: 500 });
  expect((await allocator.allocate()).seq).toBe(501);
});

it('asks once for a renewal when half of the lease is used', async () => {
  reservation = { address: LEASE.address, ivIndex, reservedUntil: 2 ** 17 - 1 };
  const allocator = createAllocator();
  await allocator.allocate();
  expect(onLeaseNeeded).not.toHaveBeenCalled();
  await Promise.all([allocator.allocate(), allocator.allocate()]);
  expect(onLeaseNeeded.mock.calls).toEqual([[{ ivIndex: 0, isRenewal: true }]]);
});

it('restarts its own range under a higher IV index, and asks for a new lease', async () => {
  const allocator = createAllocator({ ...LEASE, sequenceStart: 1000 });
  await allocator.allocate();
  ivIndex = 3;
  expect(await allocator.allocate()).toEqual({ src: LEASE.address, ivIndex: 3, seq: 1000 });
  expect(onLeaseNeeded.mock.calls).toEqual([[{ ivIndex: 3, isRenewal: false }]]);
});

it('always ascends through restarts, storage failures, IV updates and new leases', async () => {
  const events = fc.constantFrom('none', 'restart', 'storageFailure', 'ivUpdate', 'newLease');
  const property = fc.asyncProperty(fc.array(events, { minLength: 30 }), async (history) => {
    resetStorage();
    let lease = { ...LEASE, sequenceStart: 300 };
    let allocator = createAllocator(lease);
    let lastPosition = -1;
    for (const event of history) {
      if (event === 'restart') allocator = createAllocator(lease);
      if (event === 'storageFailure')
        persistReservation.mockRejectedValueOnce(new Error('Storage is full'));
      if (event === 'ivUpdate') ivIndex++;
      if (event === 'newLease') lease = { ...LEASE, ivIndex };
      allocator.setLease(lease);
      const sequence = await allocator.allocate().catch(() => null);
      if (!sequence) continue;
      const position = sequence.ivIndex * 2 ** 24 + sequence.seq;
      expect(position).toBeGreaterThan(lastPosition);
      lastPosition = position;
    }
  });
  await fc.assert(property, { seed: 1 });
});
